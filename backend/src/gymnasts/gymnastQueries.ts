import {and, eq, max} from 'drizzle-orm';
import {union} from 'drizzle-orm/pg-core';
import type {Database} from '../database/database';
import {marks, rejectedMarks} from '../marks/tables';
import {routines} from '../routines/tables';
import {gymnasts} from './tables';

export async function loadNextStartOrder(
  database: Database,
  competitionId: string,
): Promise<number> {
  const [row] = await database
    .select({startOrder: max(gymnasts.startOrder)})
    .from(gymnasts)
    .where(eq(gymnasts.competitionId, competitionId));
  return (row?.startOrder ?? -1) + 1;
}

/** Returns the gymnasts who must not be deleted: those with a zero score or any mark, even a superseded or rejected one. */
export async function loadMarkedGymnastIds(
  database: Database,
  competitionId: string,
): Promise<Set<string>> {
  const rows = await union(
    database
      .select({id: marks.gymnastId})
      .from(marks)
      .where(eq(marks.competitionId, competitionId)),
    database
      .select({id: rejectedMarks.gymnastId})
      .from(rejectedMarks)
      .where(eq(rejectedMarks.competitionId, competitionId)),
    database
      .select({id: routines.gymnastId})
      .from(routines)
      .where(
        and(
          eq(routines.competitionId, competitionId),
          eq(routines.outcome, 'zero'),
        ),
      ),
  );
  return new Set(rows.map(row => row.id));
}
