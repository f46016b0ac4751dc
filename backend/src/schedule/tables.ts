import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {apparatus} from '../apparatus/tables';
import {competitions} from '../competitions/tables';
import {ON_DELETE_CASCADE, ON_DELETE_SET_NULL} from '../database/columns';

export const rounds = pgTable(
  'rounds',
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, ON_DELETE_CASCADE),
    name: text().notNull(),
    date: date().notNull(),
    startTime: text(),
    /** Orders rounds with the same date and start time. */
    sortOrder: integer().notNull(),
    isStartOrderRotated: boolean().notNull().default(true),
  },
  table => [index('rounds_competition_index').on(table.competitionId)],
);

export const squads = pgTable(
  'squads',
  {
    id: uuid().primaryKey().defaultRandom(),
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, ON_DELETE_CASCADE),
    name: text().notNull(),
    sortOrder: integer().notNull(),
    firstApparatusId: uuid().references(() => apparatus.id, ON_DELETE_SET_NULL),
  },
  table => [index('squads_round_index').on(table.roundId)],
);
