import type {Apparatus} from '@chalkmark/contract';
import {index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {competitions} from '../competitions/tables';
import {ON_DELETE_CASCADE} from '../database/columns';

export const apparatus = pgTable(
  'apparatus',
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, ON_DELETE_CASCADE),
    name: text().notNull(),
    order: integer().notNull(),
    defaultPanel: jsonb().$type<Apparatus['defaultPanel']>(),
  },
  table => [index('apparatus_competition_index').on(table.competitionId)],
);
