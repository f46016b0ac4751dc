import {eq} from 'drizzle-orm';
import {auditEntries} from '../audit/tables';
import {requirePassIdentity, type Principal} from '../auth/principal';
import {endSession, endSessions} from '../auth/sessions';
import type {ServerContext} from '../context';
import {notifyAccessChanged} from '../live/notifications';
import {accessPasses} from '../passes/tables';
import {runCompetitionTransaction} from '../program/competitionTransaction';
import {eraseAuditValues, ERASED_PASS_COLUMNS} from './personalData';

/** Erases the label and device of the principal's pass and signs her out. The pass stays valid, and its marks stay. */
export function erasePass(
  context: ServerContext,
  principal: Principal,
): Promise<void> {
  const {id, role, competitionId} = requirePassIdentity(principal.identity);
  return runCompetitionTransaction(
    context,
    {principal, competitionId},
    'exclusive',
    async transaction => {
      const {database} = transaction;
      await database
        .update(accessPasses)
        .set(ERASED_PASS_COLUMNS)
        .where(eq(accessPasses.id, id));
      await eraseAuditValues(transaction, eq(auditEntries.targetId, id));
      if (role === 'viewer') {
        // Many screens share a viewer's pass, and one of them must not sign the others out.
        await endSession(database, principal.tokenHash);
        await notifyAccessChanged(database, id);
      } else {
        await endSessions(database, id);
      }
      transaction.recordAudit({action: 'passErased', targetId: id});
      transaction.publishEvent({type: 'dashboard.changed'});
    },
  );
}
