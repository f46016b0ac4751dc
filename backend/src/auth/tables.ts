import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import {adminUsers} from '../accounts/tables';
import {ON_DELETE_CASCADE, WITH_TIME_ZONE} from '../database/columns';
import {accessPasses} from '../passes/tables';

/** Exactly one of `adminId` and `accessPassId` is set. */
export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    adminId: uuid().references(() => adminUsers.id, ON_DELETE_CASCADE),
    accessPassId: uuid().references(() => accessPasses.id, ON_DELETE_CASCADE),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [
    index('sessions_admin_index').on(table.adminId),
    index('sessions_pass_index').on(table.accessPassId),
  ],
);

/** The layout, column order included, is the one that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
