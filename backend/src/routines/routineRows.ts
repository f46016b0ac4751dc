import type {Routine} from '@chalkmark/contract';
import {
  deriveRoutineResult,
  pickRoutineKey,
  type RoutineKey,
  type RuleSet,
} from '@chalkmark/scoring';
import {
  and,
  eq,
  inArray,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import {getSingleRow, type Database} from '../database/database';
import {
  createPlaceholders,
  definePreparedQuery,
} from '../database/preparedQuery';
import {routines} from './tables';

export type RoutineRow = typeof routines.$inferSelect;

export const ROUTINE_PLACEHOLDERS = createPlaceholders(
  'competitionId',
  'gymnastId',
  'apparatusId',
  'attempt',
);

/** Selects the rows of `table` that belong to the routine `key`. */
export function matchRoutine(
  table: Record<keyof RoutineKey, Column>,
  key: RoutineKey | Record<keyof RoutineKey, Placeholder | Column>,
): SQL | undefined {
  return and(
    eq(table.gymnastId, key.gymnastId),
    eq(table.apparatusId, key.apparatusId),
    eq(table.attempt, key.attempt),
  );
}

const upsertAndLock = definePreparedQuery(database =>
  database
    .insert(routines)
    .values(ROUTINE_PLACEHOLDERS)
    .onConflictDoUpdate({
      target: [routines.gymnastId, routines.apparatusId, routines.attempt],
      set: {version: sql`${routines.version}`},
    })
    .returning()
    .prepare('lock_routine'),
);

const updateByKey = definePreparedQuery(database =>
  database
    .update(routines)
    .set({
      version: sql`${sql.placeholder('version')}`,
      panelFields: sql`${sql.placeholder('panelFields')}`,
      fields: sql`${sql.placeholder('fields')}`,
      outcome: sql`${sql.placeholder('outcome')}`,
      isDisputed: sql`${sql.placeholder('isDisputed')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(matchRoutine(routines, ROUTINE_PLACEHOLDERS))
    .prepare('update_routine'),
);

/** Locks the routine `key` until the transaction ends, creating its row if there is none. */
export async function lockRoutineRow(
  database: Database,
  competitionId: string,
  key: RoutineKey,
): Promise<RoutineRow> {
  return getSingleRow(
    await upsertAndLock(database).execute({
      competitionId,
      ...pickRoutineKey(key),
    }),
  );
}

export async function updateRoutine(
  database: Database,
  row: RoutineRow,
): Promise<void> {
  await updateByKey(database).execute(row);
}

export function loadGymnastRoutines(
  database: Database,
  gymnastIds: string[],
): Promise<RoutineRow[]> {
  return database
    .select()
    .from(routines)
    .where(inArray(routines.gymnastId, gymnastIds));
}

export function toRoutine(row: RoutineRow, ruleSet: RuleSet): Routine {
  return {
    ...pickRoutineKey(row),
    ...deriveRoutineResult(row, ruleSet),
    version: row.version,
    updatedAt: row.updatedAt.toISOString(),
    panelFields: row.panelFields,
    fields: row.fields,
  };
}
