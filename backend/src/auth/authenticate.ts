import type {Identity} from '@chalkmark/contract';
import {eq, sql} from 'drizzle-orm';
import {omit, uniq} from 'es-toolkit';
import {adminUsers} from '../accounts/tables';
import {getLocalDate} from '../clock';
import {clubs} from '../clubs/tables';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import type {Database, PooledDatabase} from '../database/database';
import {definePreparedQuery, matchAnyValue} from '../database/preparedQuery';
import {ApiError} from '../http/ApiError';
import {accessPasses} from '../passes/tables';
import {createBatcher} from '../utilities/createBatcher';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';
import {assertClubAccess, assertPassAccess} from './accessRules';
import type {Principal} from './principal';
import {sessions} from './tables';

const selectSessions = definePreparedQuery(database =>
  database
    .select({
      tokenHash: sessions.tokenHash,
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
    .where(matchAnyValue(sessions.tokenHash, 'tokenHashes'))
    .prepare('select_sessions'),
);

type SessionRow = Awaited<
  ReturnType<ReturnType<typeof selectSessions>['execute']>
>[number];

/** Loads sessions with everything that `toPrincipal` checks, keyed by token hash. */
export async function loadSessions(
  database: Database,
  tokenHashes: string[],
): Promise<Map<string, SessionRow>> {
  const rows = await selectSessions(database).execute({tokenHashes});
  return new Map(rows.map(row => [row.tokenHash, row]));
}

/** Checks the session, the licence, and for a pass its revocation, day and competition. Throws a 401 error otherwise. */
export function toPrincipal(
  session: SessionRow | undefined,
  now: Date,
): Principal {
  if (!session || session.expiresAt <= now) {
    throw new ApiError('SESSION_ENDED', 'the token matches no current session');
  }
  const {tokenHash, club, admin, pass, competition} = session;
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

export async function authenticateSession(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<Principal> {
  return toPrincipal(
    (await loadSessions(database, [tokenHash])).get(tokenHash),
    now,
  );
}

const getSessionBatcher = memoizeByIdentity((pool: PooledDatabase) =>
  createBatcher<string, SessionRow | undefined>(async (_key, tokenHashes) => {
    const sessionsByTokenHash = await loadSessions(pool, uniq(tokenHashes));
    return tokenHashes.map(tokenHash => sessionsByTokenHash.get(tokenHash));
  }),
);

/** Authenticates a request or a socket outside a transaction. Those that arrive together share one query. */
export async function authenticateClient(
  {clock, database}: ServerContext,
  tokenHash: string,
): Promise<Principal> {
  return toPrincipal(
    await getSessionBatcher(database)('sessions', tokenHash),
    clock.getNow(),
  );
}
