import type {RoutineScore} from '@chalkmark/contract';
import {eq, inArray, sql} from 'drizzle-orm';
import {mapValues} from 'es-toolkit';
import type {Database} from '../database/database';
import {
  createPlaceholders,
  definePreparedQuery,
} from '../database/preparedQuery';
import {gymnasts} from '../gymnasts/tables';
import {ROUTINE_PLACEHOLDERS} from './routineRows';
import {scores} from './tables';

const NO_SCORE = {
  eDeduction: null,
  eScore: null,
  dScore: null,
  nsPenalty: null,
  total: null,
};

const upsertByKey = definePreparedQuery(database => {
  const values = createPlaceholders(
    'version',
    'status',
    'outcome',
    'isUnderReview',
    'eDeduction',
    'eScore',
    'dScore',
    'nsPenalty',
    'total',
    'updatedAt',
  );
  return database
    .insert(scores)
    .values({...ROUTINE_PLACEHOLDERS, ...values})
    .onConflictDoUpdate({
      target: [scores.gymnastId, scores.apparatusId, scores.attempt],
      set: mapValues(
        values,
        (placeholder, name) => sql`${sql.param(placeholder, scores[name])}`,
      ),
    })
    .prepare('upsert_score');
});

export async function upsertScore(
  database: Database,
  competitionId: string,
  routine: RoutineScore,
): Promise<void> {
  await upsertByKey(database).execute({
    ...routine,
    ...(routine.score ?? NO_SCORE),
    competitionId,
    updatedAt: new Date(routine.updatedAt),
  });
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
