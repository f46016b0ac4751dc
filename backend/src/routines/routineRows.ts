import type {Routine} from '@chalkmark/contract';
import {
  deriveRoutineResult,
  formatRoutineKey,
  pickRoutineKey,
  type RoutineKey,
  type RuleSet,
} from '@chalkmark/scoring';
import {and, eq, inArray, sql, type Column, type SQL} from 'drizzle-orm';
import {sortBy, uniqBy} from 'es-toolkit';
import type {Database} from '../database/database';
import {definePreparedQuery} from '../database/preparedQuery';
import {defineRowWriter, selectJsonRows} from '../database/rowWriter';
import {routines} from './tables';

export type RoutineRow = typeof routines.$inferSelect;

/** Selects the rows of `table` that belong to the routine `key`. */
export function matchRoutine(
  table: Record<keyof RoutineKey, Column>,
  key: RoutineKey | Record<keyof RoutineKey, Column>,
): SQL | undefined {
  return and(
    eq(table.gymnastId, key.gymnastId),
    eq(table.apparatusId, key.apparatusId),
    eq(table.attempt, key.attempt),
  );
}

const KEY_COLUMNS = [
  routines.gymnastId,
  routines.apparatusId,
  routines.attempt,
];
const UNTOUCHED_ROUTINE = {
  version: 0,
  fields: {},
  outcome: 'judged',
  isDisputed: false,
};

const insertOrLock = definePreparedQuery(database =>
  database
    .insert(routines)
    .select(selectJsonRows(routines))
    .onConflictDoUpdate({
      target: KEY_COLUMNS,
      set: {version: sql`${routines.version}`},
    })
    .returning()
    .prepare('lock_routines'),
);

/** Locks the routines `keys` until the transaction ends, creating missing rows. Locking in key order prevents deadlocks. */
export function lockRoutineRows(
  database: Database,
  competitionId: string,
  keys: readonly RoutineKey[],
  now: Date,
): Promise<RoutineRow[]> {
  const rows = sortBy(uniqBy(keys, formatRoutineKey), [formatRoutineKey]).map(
    key => ({
      ...pickRoutineKey(key),
      ...UNTOUCHED_ROUTINE,
      competitionId,
      updatedAt: now,
    }),
  );
  return insertOrLock(database).execute({rows: JSON.stringify(rows)});
}

export const upsertRoutines = defineRowWriter(routines, KEY_COLUMNS);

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
