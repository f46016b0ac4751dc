import {eq} from 'drizzle-orm';
import {eraseGymnastHistory} from '../deletion/eraseGymnast';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireGymnast} from '../program/requireRecords';
import {loadMarkedGymnastIds} from './gymnastQueries';
import {gymnasts} from './tables';
import {updateGymnast} from './updateGymnast';

/** Withdraws the gymnast instead if she has marks. */
export async function deleteGymnast(
  transaction: CompetitionTransaction,
  gymnastId: string,
): Promise<void> {
  const {database, program} = transaction;
  const gymnast = requireGymnast(program, gymnastId);
  const markedIds = await loadMarkedGymnastIds(
    database,
    program.competition.id,
  );
  if (markedIds.has(gymnastId)) {
    await updateGymnast(transaction, gymnastId, {isWithdrawn: true});
    return;
  }
  await eraseGymnastHistory(transaction, [gymnast]);
  await database.delete(gymnasts).where(eq(gymnasts.id, gymnastId));
  transaction.recordAudit({
    action: 'gymnastDeleted',
    targetId: gymnastId,
    gymnastId,
    valueBefore: String(gymnast.startNo),
  });
}
