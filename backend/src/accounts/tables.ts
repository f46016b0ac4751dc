import {
  integer,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {clubs} from '../clubs/tables';
import {ON_DELETE_CASCADE, WITH_TIME_ZONE} from '../database/columns';

export const adminUsers = pgTable('admin_users', {
  id: uuid().primaryKey().defaultRandom(),
  clubId: uuid()
    .notNull()
    .references(() => clubs.id),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  /** Null once deletion is requested. */
  passwordHash: text(),
  /** Set, with the personal data erased, until the account's competitions are dealt with and the row is deleted. */
  deletionRequestedAt: timestamp(WITH_TIME_ZONE),
});

/** Pending invitations and password resets. An invited address gets its account only when it redeems the code. */
export const accountCodes = pgTable(
  'account_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    purpose: text({enum: ['invitation', 'reset']}).notNull(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, ON_DELETE_CASCADE),
    email: text().notNull(),
    displayName: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [
    uniqueIndex('account_codes_email_index').on(table.email, table.clubId),
  ],
);
