import {FIELDS, type RuleSet} from '@chalkmark/scoring';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {apparatus} from '../apparatus/tables';
import {competitions} from '../competitions/tables';
import {ON_DELETE_CASCADE} from '../database/columns';

export const categories = pgTable(
  'categories',
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, ON_DELETE_CASCADE),
    name: text().notNull(),
    sortOrder: integer().notNull(),
    ruleSet: jsonb().$type<RuleSet>().notNull(),
    isFinal: boolean().notNull().default(false),
    isHeldBack: boolean().notNull().default(false),
  },
  table => [index('categories_competition_index').on(table.competitionId)],
);

export const panels = pgTable(
  'panels',
  {
    categoryId: uuid()
      .notNull()
      .references(() => categories.id, ON_DELETE_CASCADE),
    apparatusId: uuid()
      .notNull()
      .references(() => apparatus.id, ON_DELETE_CASCADE),
    /** The category's own apparatus order: women and men visit floor and vault at different points. */
    sortOrder: integer().notNull(),
    fields: text({enum: FIELDS}).array().notNull(),
    attemptCount: integer().notNull(),
  },
  table => [primaryKey({columns: [table.categoryId, table.apparatusId]})],
);
