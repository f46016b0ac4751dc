import type {RoutineScore} from '@chalkmark/contract';
import {eq, inArray} from 'drizzle-orm';
import type {Database} from '../database/database';
import {defineRowWriter} from '../database/rowWriter';
import {gymnasts} from '../gymnasts/tables';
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

export async function loadScores(
  database: Database,
  competitionId: string,
): Promise<RoutineScore[]> {
  const rows = await database
    .select()
    .from(scores)
    .where(eq(scores.competitionId, competitionId));
  return rows.map(toRoutineScore);
}

export async function loadCategoryScores(
  database: Database,
  categoryIds: string[],
): Promise<RoutineScore[]> {
  const gymnastIds = database
    .select({id: gymnasts.id})
    .from(gymnasts)
    .where(inArray(gymnasts.categoryId, categoryIds));
  const rows = await database
    .select()
    .from(scores)
    .where(inArray(scores.gymnastId, gymnastIds));
  return rows.map(toRoutineScore);
}
