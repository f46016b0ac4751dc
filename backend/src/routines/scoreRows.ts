import type {RoutineScore} from '@chalkmark/contract';
import {eq, inArray} from 'drizzle-orm';
import type {Database} from '../database/database';
import {collectRows} from '../database/forEachRow';
import {defineRowWriter} from '../database/rowWriter';
import {selectGymnastIds} from '../gymnasts/selectGymnastIds';
import {scores} from './tables';

const writeScoreRows = defineRowWriter(scores, [
  scores.gymnastId,
  scores.apparatusId,
  scores.attempt,
]);

export function upsertScores(
  database: Database,
  competitionId: string,
  routines: readonly RoutineScore[],
): Promise<void> {
  return writeScoreRows(
    database,
    routines.map(routine => ({
      ...routine,
      ...routine.score,
      competitionId,
      updatedAt: new Date(routine.updatedAt),
    })),
  );
}

export function toRoutineScore(row: typeof scores.$inferSelect): RoutineScore {
  const {
    gymnastId,
    apparatusId,
    attempt,
    version,
    status,
    outcome,
    isUnderReview,
    eDeduction,
    eScore,
    dScore,
    nsPenalty,
    total,
  } = row;
  return {
    gymnastId,
    apparatusId,
    attempt,
    version,
    status,
    outcome,
    isUnderReview,
    score:
      total === null ? null : {eDeduction, eScore, dScore, nsPenalty, total},
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function loadScores(
  database: Database,
  competitionId: string,
): Promise<RoutineScore[]> {
  const query = database
    .select()
    .from(scores)
    .where(eq(scores.competitionId, competitionId));
  return collectRows(database, query, toRoutineScore);
}

export function loadCategoryScores(
  database: Database,
  categoryIds: string[],
): Promise<RoutineScore[]> {
  const query = database
    .select()
    .from(scores)
    .where(inArray(scores.gymnastId, selectGymnastIds(database, categoryIds)));
  return collectRows(database, query, toRoutineScore);
}
