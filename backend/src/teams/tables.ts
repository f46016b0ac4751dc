import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {categories} from '../categories/tables';
import {competitions} from '../competitions/tables';
import {ON_DELETE_CASCADE, thousandths} from '../database/columns';

export const teamRankings = pgTable(
  'team_rankings',
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, ON_DELETE_CASCADE),
    name: text().notNull(),
    countingScoreCount: integer().notNull(),
  },
  table => [index('team_rankings_competition_index').on(table.competitionId)],
);

export const teamRankingCategories = pgTable(
  'team_ranking_categories',
  {
    teamRankingId: uuid()
      .notNull()
      .references(() => teamRankings.id, ON_DELETE_CASCADE),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id, ON_DELETE_CASCADE),
  },
  table => [primaryKey({columns: [table.teamRankingId, table.categoryId]})],
);

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamRankingId: uuid()
      .notNull()
      .references(() => teamRankings.id, ON_DELETE_CASCADE),
    name: text().notNull(),
    penalty: thousandths({scale: 3})
      .notNull()
      .default(sql`0`),
  },
  table => [index('teams_ranking_index').on(table.teamRankingId)],
);
