import type {Identity} from '@chalkmark/contract';
import {eq, sql} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import {adminUsers} from '../accounts/tables';
import {getLocalDate} from '../clock';
import {clubs} from '../clubs/tables';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {definePreparedQuery} from '../database/preparedQuery';
import {ApiError} from '../http/ApiError';
import {accessPasses} from '../passes/tables';
import {assertClubAccess, assertPassAccess} from './accessRules';
import type {Principal} from './principal';
import {hashToken} from './secrets';
import {sessions} from './tables';

const selectSession = definePreparedQuery(database =>
  database
    .select({
      expiresAt: sessions.expiresAt,
      club: clubs,
      admin: {
        id: adminUsers.id,
        email: adminUsers.email,
        displayName: adminUsers.displayName,
      },
      pass: {
        id: accessPasses.id,
        role: accessPasses.role,
        label: accessPasses.label,
        competitionId: accessPasses.competitionId,
        apparatusId: accessPasses.apparatusId,
        fields: accessPasses.fields,
        categoryIds: accessPasses.categoryIds,
        validDays: accessPasses.validDays,
        revoked: accessPasses.revoked,
      },
      competition: {
        status: competitions.status,
        timeZone: competitions.timeZone,
      },
    })
    .from(sessions)
    .leftJoin(adminUsers, eq(adminUsers.id, sessions.adminId))
    .leftJoin(accessPasses, eq(accessPasses.id, sessions.accessPassId))
    .leftJoin(competitions, eq(competitions.id, accessPasses.competitionId))
    .innerJoin(
      clubs,
      eq(clubs.id, sql`coalesce(${adminUsers.clubId}, ${competitions.clubId})`),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

/** Checks the session, the licence, and for a pass its revocation, day and competition. Throws a 401 error otherwise. */
export async function authenticateSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<Principal> {
  const [session] = await selectSession(database).execute({tokenHash});
  if (!session || session.expiresAt <= now) {
    throw new ApiError('SESSION_ENDED', 'the token matches no current session');
  }
  const {club, admin, pass, competition} = session;
  const timeZone = competition?.timeZone ?? club.timeZone;
  const localDate = getLocalDate(now, timeZone);
  assertClubAccess(club, localDate);

  let identity: Identity;
  if (admin) {
    identity = {
      role: 'admin',
      ...admin,
      clubName: club.name,
      licenceValidUntil: club.licenceValidUntil,
    };
  } else if (pass && competition) {
    assertPassAccess(pass, competition.status, localDate);
    identity = omit(pass, ['validDays', 'revoked']);
  } else {
    throw new Error('The session has neither adminId nor accessPassId');
  }
  return {
    identity,
    tokenHash,
    clubId: club.id,
    sessionExpiresAt: session.expiresAt,
    localDate,
    timeZone,
  };
}

export function authenticateToken(
  context: ServerContext,
  token: string,
): Promise<Principal> {
  return authenticateSession(
    context.database,
    hashToken(token),
    context.clock.getNow(),
  );
}
