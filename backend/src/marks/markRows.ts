import type {Mark, SupersedeCause} from '@chalkmark/contract';
import type {Field, RoutineKey} from '@chalkmark/scoring';
import {and, eq, inArray, isNull, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../database/database';
import {
  createPlaceholders,
  definePreparedQuery,
} from '../database/preparedQuery';
import {matchRoutine, ROUTINE_PLACEHOLDERS} from '../routines/routineRows';
import {marks} from './tables';

export type MarkRow = typeof marks.$inferSelect;

const selectById = definePreparedQuery(database =>
  database
    .select()
    .from(marks)
    .where(eq(marks.id, sql.placeholder('id')))
    .prepare('select_mark'),
);

const insertIfNew = definePreparedQuery(database =>
  database
    .insert(marks)
    .values({
      ...ROUTINE_PLACEHOLDERS,
      ...createPlaceholders(
        'id',
        'field',
        'value',
        'revision',
        'state',
        'accessPassId',
        'adminId',
        'clientCreatedAt',
        'serverReceivedAt',
      ),
    })
    .onConflictDoNothing({target: marks.id})
    .prepare('insert_mark'),
);

export async function findMark(
  database: Database,
  id: string,
): Promise<MarkRow | undefined> {
  const [row] = await selectById(database).execute({id});
  return row;
}

/** Returns false if a mark with the same id exists. */
export async function insertMark(
  database: Database,
  row: MarkRow,
): Promise<boolean> {
  const {rowCount} = await insertIfNew(database).execute(row);
  return rowCount === 1;
}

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
