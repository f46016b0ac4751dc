import dayjs from 'dayjs';
import {and, eq, gt, lt, lte, sql, type SQL} from 'drizzle-orm';
import {hashToken, normalizeSecret} from '../auth/secrets';
import type {Database} from '../database/database';
import {accountCodes} from './tables';

export const INVITATION_VALID_DAYS = 7;
export const RESET_VALID_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;

export type AccountCode = typeof accountCodes.$inferSelect;

type CodeRecipient = Pick<
  AccountCode,
  'purpose' | 'clubId' | 'email' | 'displayName'
>;

function hashAccountCode(email: string, code: string): string {
  return hashToken(`${email} ${normalizeSecret(code)}`);
}

export function matchUsableCodes(now: Date): SQL | undefined {
  return and(
    gt(accountCodes.expiresAt, now),
    lt(accountCodes.attemptCount, MAX_ATTEMPT_COUNT),
  );
}

/** Stores the hash of `code`. It replaces the club's earlier code for the same address. */
export async function storeAccountCode(
  database: Database,
  {purpose, clubId, email, displayName}: CodeRecipient,
  code: string,
  now: Date,
): Promise<void> {
  const expiry =
    purpose === 'invitation'
      ? dayjs(now).add(INVITATION_VALID_DAYS, 'day')
      : dayjs(now).add(RESET_VALID_MINUTES, 'minute');
  const values = {
    purpose,
    displayName,
    codeHash: hashAccountCode(email, code),
    attemptCount: 0,
    expiresAt: expiry.toDate(),
  };
  await database
    .insert(accountCodes)
    .values({...values, clubId, email})
    .onConflictDoUpdate({
      target: [accountCodes.email, accountCodes.clubId],
      set: values,
    });
}

/** Counts one attempt against every usable code of `email`, locking them, and returns the one that matches `code`. */
export async function attemptAccountCode(
  database: Database,
  email: string,
  code: string,
  now: Date,
): Promise<AccountCode | undefined> {
  const candidates = await database
    .update(accountCodes)
    .set({attemptCount: sql`${accountCodes.attemptCount} + 1`})
    .where(and(eq(accountCodes.email, email), matchUsableCodes(now)))
    .returning();
  const codeHash = hashAccountCode(email, code);
  return candidates.find(candidate => candidate.codeHash === codeHash);
}

export async function deleteAccountCodes(
  database: Database,
  email: string,
): Promise<void> {
  await database.delete(accountCodes).where(eq(accountCodes.email, email));
}

/** Leaves the invitations of other clubs, whose disappearance would reveal that the address is in use. */
export async function deleteClubAccountCode(
  database: Database,
  {clubId, email}: Pick<AccountCode, 'clubId' | 'email'>,
): Promise<void> {
  await database
    .delete(accountCodes)
    .where(and(eq(accountCodes.email, email), eq(accountCodes.clubId, clubId)));
}

export async function deleteExpiredAccountCodes(
  database: Database,
  now: Date,
): Promise<void> {
  await database.delete(accountCodes).where(lte(accountCodes.expiresAt, now));
}
