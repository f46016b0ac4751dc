import type {Mark, SupersedeCause} from '@chalkmark/contract';
import type {Field, RoutineKey} from '@chalkmark/scoring';
import {and, inArray, isNull, type SQL} from 'drizzle-orm';
import type {Database} from '../database/database';
import {definePreparedQuery, matchAnyValue} from '../database/preparedQuery';
import {defineRowWriter} from '../database/rowWriter';
import {matchRoutine} from '../routines/routineRows';
import {marks} from './tables';

export type MarkRow = typeof marks.$inferSelect;

const selectByIds = definePreparedQuery(database =>
  database
    .select()
    .from(marks)
    .where(matchAnyValue(marks.id, 'ids'))
    .prepare('select_marks'),
);

export function loadMarks(
  database: Database,
  ids: string[],
): Promise<MarkRow[]> {
  return selectByIds(database).execute({ids});
}

export const insertMarks = defineRowWriter(marks);

export function matchCurrentMarks(
  key: RoutineKey,
  fields: readonly Field[],
): SQL | undefined {
  return and(
    matchRoutine(marks, key),
    inArray(marks.field, fields),
    isNull(marks.supersedeCause),
  );
}

/** Supersedes the current marks in `fields` and returns them. */
export function supersedeMarks(
  database: Database,
  key: RoutineKey,
  fields: readonly Field[],
  supersedeCause: SupersedeCause,
): Promise<MarkRow[]> {
  return database
    .update(marks)
    .set({supersedeCause})
    .where(matchCurrentMarks(key, fields))
    .returning();
}

export function toMark(row: MarkRow): Mark {
  return {
    ...row,
    clientCreatedAt: row.clientCreatedAt.toISOString(),
    serverReceivedAt: row.serverReceivedAt.toISOString(),
  };
}
