import type {SignInResponse} from '@chalkmark/contract';
import dayjs from 'dayjs';
import {and, eq, lte, ne, or} from 'drizzle-orm';
import type {Database} from '../database/database';
import {notifyAccessChanged} from '../live/notifications';
import {authenticateSession} from './authenticate';
import {generateToken, hashToken} from './secrets';
import {sessions} from './tables';

const SESSION_DURATION_DAYS = 30;

type SessionOwner = {adminId: string} | {accessPassId: string};

/** Creates a session and checks its access rules. Call it in a transaction, so that a failed check leaves no session. */
export async function createSession(
  database: Database,
  owner: SessionOwner,
  now: Date,
): Promise<SignInResponse> {
  const token = generateToken();
  const tokenHash = hashToken(token);
  await database.insert(sessions).values({
    ...owner,
    tokenHash,
    expiresAt: dayjs(now).add(SESSION_DURATION_DAYS, 'day').toDate(),
  });
  const {identity} = await authenticateSession(database, tokenHash, now);
  return {token, identity};
}

/** Ends the sessions of the administrator or pass `ownerId`, except `keptTokenHash`, and closes their sockets. */
export async function endSessions(
  database: Database,
  ownerId: string,
  keptTokenHash = '',
): Promise<void> {
  await database
    .delete(sessions)
    .where(
      and(
        or(eq(sessions.adminId, ownerId), eq(sessions.accessPassId, ownerId)),
        ne(sessions.tokenHash, keptTokenHash),
      ),
    );
  await notifyAccessChanged(database, ownerId);
}

export async function endSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  await notifyAccessChanged(database, tokenHash);
}

export async function deleteExpiredSessions(
  database: Database,
  now: Date,
): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
}
