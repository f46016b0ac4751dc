import type {
  AdminCredentials,
  PassCredentials,
  SignInResponse,
} from '@chalkmark/contract';
import {and, eq, gt} from 'drizzle-orm';
import {adminUsers} from '../accounts/tables';
import {getLocalTime} from '../clock';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import {ApiError} from '../http/ApiError';
import {accessPasses} from '../passes/tables';
import {
  runCompetitionTransaction,
  type CompetitionTransaction,
} from '../program/competitionTransaction';
import {getPassSelector, hashToken, normalizeSecret} from './secrets';
import {createSession, endSessions} from './sessions';
import {sessions} from './tables';

interface PassSignIn extends PassCredentials {
  deviceId?: string;
  shouldReplaceDevice?: boolean;
}

/** Hashing takes long enough for a password reset to commit meanwhile, so the locked row is compared again. */
function requireSamePassword<Account extends {passwordHash: string | null}>(
  locked: Account | undefined,
  verified: Account,
): Account {
  if (!locked || locked.passwordHash !== verified.passwordHash) {
    throw new ApiError(
      'INVALID_CREDENTIALS',
      'the password changed during sign-in',
    );
  }
  return locked;
}

export async function signInAdmin(
  context: ServerContext,
  {email, password}: AdminCredentials,
  ipAddress: string,
): Promise<SignInResponse> {
  const [candidate] = await context.database
    .select()
    .from(adminUsers)
    .where(eq(adminUsers.email, email));
  const admin = await context.passwordVerifier.verifyAttempt(
    {accountKey: email, ipAddress, password},
    candidate,
  );
  return runTransaction(context.database, async database => {
    const [lockedAdmin] = await database
      .select()
      .from(adminUsers)
      .where(eq(adminUsers.id, admin.id))
      .for('share');
    return createSession(
      database,
      {adminId: requireSamePassword(lockedAdmin, admin).id},
      context.clock.getNow(),
    );
  });
}

/** Binds a judge's pass to the device of `request`. `tokenHash` is the session that was just created. */
async function claimDevice(
  transaction: CompetitionTransaction,
  pass: typeof accessPasses.$inferSelect,
  request: PassSignIn,
  tokenHash: string,
): Promise<void> {
  const {database, now} = transaction;
  if (pass.deviceId === request.deviceId) {
    return;
  }
  const sessionCount = await database.$count(
    sessions,
    and(eq(sessions.accessPassId, pass.id), gt(sessions.expiresAt, now)),
  );
  if (sessionCount > 1) {
    if (!request.shouldReplaceDevice) {
      throw new ApiError(
        'PASS_IN_USE',
        'the pass is signed in on another device; set shouldReplaceDevice to end that session',
      );
    }
    await endSessions(database, pass.id, tokenHash);
    await database
      .update(accessPasses)
      .set({deviceReplacedAt: now})
      .where(eq(accessPasses.id, pass.id));
    transaction.recordAudit({
      action: 'passDeviceReplaced',
      actorId: pass.id,
      targetId: pass.id,
    });
    transaction.publishEvent({type: 'dashboard.changed'});
  }
  await database
    .update(accessPasses)
    .set({deviceId: request.deviceId ?? null})
    .where(eq(accessPasses.id, pass.id));
}

export async function signInPass(
  context: ServerContext,
  request: PassSignIn,
  ipAddress: string,
): Promise<SignInResponse> {
  const code = normalizeSecret(request.code);
  const selector = getPassSelector(request.password);
  const [candidate] = await context.database
    .select({pass: accessPasses})
    .from(accessPasses)
    .innerJoin(competitions, eq(competitions.id, accessPasses.competitionId))
    .where(
      and(eq(competitions.code, code), eq(accessPasses.selector, selector)),
    );
  const verifiedPass = await context.passwordVerifier.verifyAttempt(
    {
      accountKey: `${code} ${selector}`,
      ipAddress,
      password: request.password,
      isShared: candidate?.pass.role === 'viewer',
    },
    candidate?.pass,
  );

  const scope = {principal: null, competitionId: verifiedPass.competitionId};
  return runCompetitionTransaction(
    context,
    scope,
    'shared',
    async transaction => {
      const {database, now} = transaction;
      const [lockedPass] = await database
        .select()
        .from(accessPasses)
        .where(eq(accessPasses.id, verifiedPass.id))
        .for('no key update');
      const pass = requireSamePassword(lockedPass, verifiedPass);
      const session = await createSession(
        database,
        {accessPassId: pass.id},
        now,
      );
      if (pass.role !== 'viewer') {
        await claimDevice(transaction, pass, request, hashToken(session.token));
      }
      return {
        ...session,
        localTime: getLocalTime(now, transaction.program.competition.timeZone),
      };
    },
  );
}
