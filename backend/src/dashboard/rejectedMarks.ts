import {and, eq, gt, isNull, notExists, or} from 'drizzle-orm';
import {requireFound} from '../http/ApiError';
import {marks, rejectedMarks} from '../marks/tables';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {matchRoutine} from '../routines/routineRows';

/** A rejected mark is settled once its field holds its value, or has held it since the rejection. */
export function loadUnsettledMarks({
  database,
  program,
}: CompetitionSnapshot): Promise<(typeof rejectedMarks.$inferSelect)[]> {
  const settlingMarks = database
    .select({id: marks.id})
    .from(marks)
    .where(
      and(
        matchRoutine(marks, rejectedMarks),
        eq(marks.field, rejectedMarks.field),
        eq(marks.value, rejectedMarks.value),
        or(
          and(isNull(marks.supersedeCause), eq(marks.state, 'sent')),
          gt(marks.serverReceivedAt, rejectedMarks.serverReceivedAt),
        ),
      ),
    );
  return database
    .select()
    .from(rejectedMarks)
    .where(
      and(
        eq(rejectedMarks.competitionId, program.competition.id),
        eq(rejectedMarks.isDismissed, false),
        notExists(settlingMarks),
      ),
    )
    .orderBy(rejectedMarks.serverReceivedAt, rejectedMarks.id);
}

export async function dismissRejectedMark(
  transaction: CompetitionTransaction,
  markId: string,
): Promise<void> {
  const [row] = await transaction.database
    .update(rejectedMarks)
    .set({isDismissed: true})
    .where(
      and(
        eq(rejectedMarks.competitionId, transaction.program.competition.id),
        eq(rejectedMarks.id, markId),
      ),
    )
    .returning({id: rejectedMarks.id});
  requireFound(row, 'markId');
  transaction.publishEvent({type: 'dashboard.changed'});
}
