import {and, eq, isNotNull, notExists} from 'drizzle-orm';
import {deleteExpiredAccountCodes} from '../accounts/accountCodes';
import {matchActiveAdmins} from '../accounts/admins';
import {adminUsers} from '../accounts/tables';
import {deleteExpiredSessions} from '../auth/sessions';
import {getLocalDate} from '../clock';
import {closeCompetition} from '../competitions/lifecycle';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import {ignoreApiErrors} from '../http/ApiError';
import {describeError} from '../utilities/describeError';
import {finishAdminDeletion} from './finishAdminDeletion';

const CLEANUP_INTERVAL_MS = 5 * 60_000;

interface CleanupJob {
  /** Resolves once a running cleanup has ended. */
  stop(): Promise<void>;
}

/** Logs a failure of `step` instead of rejecting. The next cleanup repeats the step. */
export async function runCleanupStep(
  context: ServerContext,
  step: () => Promise<unknown>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    context.logger.warn(describeError(error), 'cleanup step failed');
  }
}

async function finishPendingDeletions(context: ServerContext): Promise<void> {
  const admins = await context.database
    .select({id: adminUsers.id})
    .from(adminUsers)
    .where(isNotNull(adminUsers.deletionRequestedAt));
  for (const {id} of admins) {
    await runCleanupStep(context, () => finishAdminDeletion(context, id));
  }
}

/** Closes, and so anonymises, the live competitions that have ended and whose club has no administrator left. */
async function closeAbandonedCompetitions(
  context: ServerContext,
): Promise<void> {
  const {database, clock} = context;
  const abandonedCompetitions = await database
    .select()
    .from(competitions)
    .where(
      and(
        eq(competitions.isAnonymisationPending, true),
        notExists(
          database
            .select({id: adminUsers.id})
            .from(adminUsers)
            .where(matchActiveAdmins(competitions.clubId)),
        ),
      ),
    );
  for (const {id, endDate, timeZone} of abandonedCompetitions) {
    if (endDate < getLocalDate(clock.getNow(), timeZone)) {
      await runCleanupStep(context, () =>
        // Another process may have closed it first.
        closeCompetition(context, {principal: null, competitionId: id}).catch(
          ignoreApiErrors('COMPETITION_READ_ONLY'),
        ),
      );
    }
  }
}

/** Never rejects, and is safe to run in several processes at once. */
export async function runCleanup(context: ServerContext): Promise<void> {
  const {database} = context;
  const now = context.clock.getNow();
  await runCleanupStep(context, () => finishPendingDeletions(context));
  await runCleanupStep(context, () => closeAbandonedCompetitions(context));
  await runCleanupStep(context, () => deleteExpiredSessions(database, now));
  await runCleanupStep(context, () => deleteExpiredAccountCodes(database, now));
}

/** Runs the cleanup now and then at an interval, one run at a time. */
export function startCleanupJob(context: ServerContext): CleanupJob {
  let lastRun = runCleanup(context);
  const timer = setInterval(() => {
    lastRun = lastRun.then(() => runCleanup(context));
  }, CLEANUP_INTERVAL_MS);
  return {
    stop: () => {
      clearInterval(timer);
      return lastRun;
    },
  };
}
