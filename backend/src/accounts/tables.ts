import {integer, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {clubs} from '../clubs/tables';
import {ON_DELETE_CASCADE, WITH_TIME_ZONE} from '../database/columns';

export const adminUsers = pgTable('admin_users', {
  id: uuid().primaryKey().defaultRandom(),
  clubId: uuid()
    .notNull()
    .references(() => clubs.id),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  /** Null until the invitation is redeemed. */
  passwordHash: text(),
  deletionRequestedAt: timestamp(WITH_TIME_ZONE),
});

/** The pending invitation or password reset code of an administrator. */
export const accountCodes = pgTable('account_codes', {
  adminId: uuid()
    .primaryKey()
    .references(() => adminUsers.id, ON_DELETE_CASCADE),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});
