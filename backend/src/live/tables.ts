import {boolean, pgTable, timestamp, uuid} from 'drizzle-orm/pg-core';
import {ON_DELETE_CASCADE, WITH_TIME_ZONE} from '../database/columns';
import {accessPasses} from '../passes/tables';

/** The socket state of each pass, shared between server processes. Read it through `isPassOnline`. */
export const passPresence = pgTable('pass_presence', {
  accessPassId: uuid()
    .primaryKey()
    .references(() => accessPasses.id, ON_DELETE_CASCADE),
  isConnected: boolean().notNull(),
  lastContactAt: timestamp(WITH_TIME_ZONE).notNull(),
});
