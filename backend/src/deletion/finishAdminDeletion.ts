import {and, eq, notExists} from 'drizzle-orm';
import {adminUsers} from '../accounts/tables';
import {deleteCompetition} from '../competitions/deleteCompetition';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import {ignoreApiErrors} from '../http/ApiError';
import {changeProgram} from '../program/changeProgram';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {anonymiseCompetition} from './anonymiseCompetition';

async function removeOwner(transaction: CompetitionTransaction): Promise<void> {
  const {id, status} = transaction.program.competition;
  await transaction.database
    .update(competitions)
    .set({ownerId: null, isAnonymisationPending: status !== 'closed'})
    .where(eq(competitions.id, id));
  if (status === 'closed') {
    await anonymiseCompetition(transaction);
  }
}

/** Deletes a draft, anonymises a closed competition, and marks a live one to be anonymised when it closes. */
async function releaseCompetition(
  context: ServerContext,
  competitionId: string,
): Promise<void> {
  const scope = {principal: null, competitionId, isAllowedWhenClosed: true};
  // Both steps read the status under the lock, because a colleague or another process can change it at any time.
  await deleteCompetition(context, scope).catch(
    ignoreApiErrors('COMPETITION_NOT_DRAFT', 'NOT_FOUND'),
  );
  await changeProgram(context, scope, removeOwner).catch(
    ignoreApiErrors('NOT_FOUND'),
  );
}

/** Completes a recorded deletion request. Every step can be repeated, also by two processes at once. */
export async function finishAdminDeletion(
  context: ServerContext,
  adminId: string,
): Promise<void> {
  const {database} = context;
  const ownedCompetitions = database
    .select({id: competitions.id})
    .from(competitions)
    .where(eq(competitions.ownerId, adminId));
  for (const {id} of await ownedCompetitions) {
    await releaseCompetition(context, id);
  }
  await database
    .delete(adminUsers)
    .where(and(eq(adminUsers.id, adminId), notExists(ownedCompetitions)));
}
