import type {AdminDetails, Colleague} from '@chalkmark/contract';
import {and, eq, isNull, ne, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import type {Principal} from '../auth/principal';
import {generateAdminPassword, hashPassword} from '../auth/secrets';
import {endSessions} from '../auth/sessions';
import type {Database} from '../database/database';
import {ApiError, requireFound} from '../http/ApiError';
import {deleteClubAccountCode} from './accountCodes';
import {adminUsers} from './tables';

/** `email` must be normalised by `emailSchema`. */
export interface NewAdmin extends AdminDetails {
  clubId: string;
}

export function createAccountExistsError(): ApiError {
  return new ApiError(
    'ACCOUNT_EXISTS',
    'email already belongs to an administrator',
    {field: 'email'},
  );
}

export function matchActiveAdmins(clubId: string | PgColumn): SQL | undefined {
  return and(
    eq(adminUsers.clubId, clubId),
    isNull(adminUsers.deletionRequestedAt),
  );
}

export async function findAdminByEmail(
  database: Database,
  email: string,
): Promise<typeof adminUsers.$inferSelect | undefined> {
  const [admin] = await database
    .select()
    .from(adminUsers)
    .where(eq(adminUsers.email, email));
  return admin;
}

export function listColleagues(
  database: Database,
  {clubId, identity}: Principal,
): Promise<Colleague[]> {
  return database
    .select({
      id: adminUsers.id,
      displayName: adminUsers.displayName,
      email: adminUsers.email,
    })
    .from(adminUsers)
    .where(and(matchActiveAdmins(clubId), ne(adminUsers.id, identity.id)))
    .orderBy(adminUsers.displayName);
}

/** Creates an administrator in the existing club `clubId`. The returned password is stored only as a hash. */
export async function createAdminWithPassword(
  {database}: {database: Database},
  {clubId, email, displayName}: NewAdmin,
): Promise<{password: string}> {
  const password = generateAdminPassword();
  const {rowCount} = await database
    .insert(adminUsers)
    .values({
      clubId,
      email,
      displayName,
      passwordHash: await hashPassword(password),
    })
    .onConflictDoNothing({target: adminUsers.email});
  if (rowCount === 0) {
    throw createAccountExistsError();
  }
  await deleteClubAccountCode(database, {clubId, email});
  return {password};
}

/** Generates a new password, cancels a pending reset and ends every session but `keptTokenHash`. Call it in a transaction. */
export async function replacePassword(
  database: Database,
  adminId: string,
  keptTokenHash?: string,
): Promise<{password: string}> {
  const [row] = await database
    .select()
    .from(adminUsers)
    .where(eq(adminUsers.id, adminId));
  // The code is locked before the account, in the same order as in a redemption.
  await deleteClubAccountCode(database, requireFound(row, 'adminId'));
  const password = generateAdminPassword();
  await database
    .update(adminUsers)
    .set({passwordHash: await hashPassword(password)})
    .where(eq(adminUsers.id, adminId));
  await endSessions(database, adminId, keptTokenHash);
  return {password};
}
