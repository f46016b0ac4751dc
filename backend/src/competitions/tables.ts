import {COMPETITION_STATUSES} from '@chalkmark/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {adminUsers} from '../accounts/tables';
import {clubs} from '../clubs/tables';
import {ON_DELETE_SET_NULL, thousandths} from '../database/columns';

export const competitions = pgTable(
  'competitions',
  {
    id: uuid().primaryKey().defaultRandom(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    ownerId: uuid().references(() => adminUsers.id, ON_DELETE_SET_NULL),
    name: text().notNull(),
    venue: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    timeZone: text().notNull(),
    code: text().notNull().unique(),
    status: text({enum: COMPETITION_STATUSES}).notNull().default('draft'),
    spreadThreshold: thousandths({scale: 2})
      .notNull()
      .default(sql`0.50`),
    isAnonymisationPending: boolean().notNull().default(false),
    isAnonymised: boolean().notNull().default(false),
    /** Rises with every change to the set-up. Caches are keyed by it. */
    programVersion: integer().notNull().default(0),
  },
  table => [index('competitions_club_index').on(table.clubId)],
);
