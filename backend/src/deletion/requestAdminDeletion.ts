import type {CompetitionTransfer, OwnedCompetition} from '@chalkmark/contract';
import {and, desc, eq} from 'drizzle-orm';
import {deleteAccountCodes} from '../accounts/accountCodes';
import {listColleagues} from '../accounts/admins';
import {adminUsers} from '../accounts/tables';
import {insertAuditEntries} from '../audit/insertAuditEntries';
import type {Principal} from '../auth/principal';
import {endSessions} from '../auth/sessions';
import {clubs} from '../clubs/tables';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {runTransaction} from '../database/transaction';
import {gymnasts} from '../gymnasts/tables';
import {requireFound} from '../http/ApiError';

/** Lists the competitions of `adminId` that still hold personal data, newest first. */
export function listOwnedCompetitions(
  database: Database,
  adminId: string,
): Promise<OwnedCompetition[]> {
  const {id, name, startDate, endDate, status} = competitions;
  return database
    .select({
      id,
      name,
      startDate,
      endDate,
      status,
      gymnastCount: database.$count(gymnasts, eq(gymnasts.competitionId, id)),
    })
    .from(competitions)
    .where(
      and(
        eq(competitions.ownerId, adminId),
        eq(competitions.isAnonymised, false),
      ),
    )
    .orderBy(desc(startDate), name);
}

async function transferCompetitions(
  database: Database,
  principal: Principal,
  transfers: CompetitionTransfer[],
  now: Date,
): Promise<void> {
  const ownerId = principal.identity.id;
  const colleagues = await listColleagues(database, principal);
  for (const [index, {competitionId, adminId}] of transfers.entries()) {
    requireFound(
      colleagues.find(colleague => colleague.id === adminId),
      `transfers.${index}.adminId`,
    );
    const [competition] = await database
      .update(competitions)
      .set({ownerId: adminId})
      .where(
        and(
          eq(competitions.id, competitionId),
          eq(competitions.ownerId, ownerId),
        ),
      )
      .returning({id: competitions.id});
    requireFound(competition, `transfers.${index}.competitionId`);
    await insertAuditEntries(database, [
      {
        competitionId,
        actorId: ownerId,
        action: 'competitionTransferred',
        targetId: adminId,
        at: now,
      },
    ]);
  }
}

/**
 * Hands over `transfers`, erases the administrator's own data and signs her out, all in one transaction.
 * Her emptied row records the request until `finishAdminDeletion` has dealt with her other competitions.
 */
export function requestAdminDeletion(
  context: ServerContext,
  principal: Principal,
  transfers: CompetitionTransfer[],
): Promise<void> {
  const adminId = principal.identity.id;
  return runTransaction(context.database, async database => {
    const now = context.clock.getNow();
    // Serialises a club's requests, so that nothing is handed to a colleague who is being deleted.
    await database
      .select()
      .from(clubs)
      .where(eq(clubs.id, principal.clubId))
      .for('no key update');
    const [admin] = await database
      .select()
      .from(adminUsers)
      .where(eq(adminUsers.id, adminId));
    await deleteAccountCodes(database, requireFound(admin, 'adminId').email);
    await transferCompetitions(database, principal, transfers, now);
    await database
      .update(adminUsers)
      // The id keeps `email` unique and is not an address that can sign in.
      .set({
        email: adminId,
        displayName: '',
        passwordHash: null,
        deletionRequestedAt: now,
      })
      .where(eq(adminUsers.id, adminId));
    await endSessions(database, adminId);
  });
}
