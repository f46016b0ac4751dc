import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {categories} from '../categories/tables';
import {competitions} from '../competitions/tables';
import {ON_DELETE_CASCADE, ON_DELETE_SET_NULL} from '../database/columns';
import {startListImports} from '../imports/tables';
import {squads} from '../schedule/tables';
import {teams} from '../teams/tables';

export const gymnasts = pgTable(
  'gymnasts',
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, ON_DELETE_CASCADE),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    startNo: integer().notNull(),
    startOrder: integer().notNull(),
    firstName: text().notNull(),
    lastName: text().notNull(),
    clubName: text().notNull(),
    birthYear: integer(),
    squadId: uuid().references(() => squads.id, ON_DELETE_SET_NULL),
    teamId: uuid().references(() => teams.id, ON_DELETE_SET_NULL),
    importId: uuid().references(() => startListImports.id, ON_DELETE_SET_NULL),
    isWithdrawn: boolean().notNull().default(false),
    isGuest: boolean().notNull().default(false),
    isHidden: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('gymnasts_start_no_index').on(
      table.competitionId,
      table.startNo,
    ),
    index('gymnasts_category_index').on(table.categoryId),
  ],
);
