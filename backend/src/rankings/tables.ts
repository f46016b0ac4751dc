import {integer, pgTable, uuid} from 'drizzle-orm/pg-core';
import {competitions} from '../competitions/tables';
import {ON_DELETE_CASCADE} from '../database/columns';

/** One row per category or team ranking, created at its first change. Updating it locks the ranking. */
export const rankingVersions = pgTable('ranking_versions', {
  rankingId: uuid().primaryKey(),
  competitionId: uuid()
    .notNull()
    .references(() => competitions.id, ON_DELETE_CASCADE),
  version: integer().notNull(),
});
