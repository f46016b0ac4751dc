import type {FieldEntries} from '@chalkmark/contract';
import {FIELDS, ROUTINE_OUTCOMES, SCORE_STATUSES} from '@chalkmark/scoring';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ON_DELETE_CASCADE,
  thousandths,
  WITH_TIME_ZONE,
} from '../database/columns';
import {gymnasts} from '../gymnasts/tables';

/**
 * The columns that tie a row to a routine. Only the gymnast is a foreign key, and deletion cascades through her.
 * Keys to the competition or apparatus would make every mark share-lock the same rows.
 */
export const routineColumns = {
  competitionId: uuid().notNull(),
  gymnastId: uuid()
    .notNull()
    .references(() => gymnasts.id, ON_DELETE_CASCADE),
  apparatusId: uuid().notNull(),
  attempt: integer().notNull(),
};

/** A row is created when a routine is first changed, and is the lock for every later change. */
export const routines = pgTable(
  'routines',
  {
    ...routineColumns,
    version: integer().notNull().default(0),
    panelFields: text({enum: FIELDS}).array(),
    /** Each field's revision and current mark. The `marks` table holds the full history. */
    fields: jsonb().$type<FieldEntries>().notNull().default({}),
    outcome: text({enum: ROUTINE_OUTCOMES}).notNull().default('judged'),
    isDisputed: boolean().notNull().default(false),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  table => [
    primaryKey({columns: [table.gymnastId, table.apparatusId, table.attempt]}),
    index('routines_apparatus_index').on(
      table.competitionId,
      table.apparatusId,
    ),
  ],
);

/** Derived from `routines` by the scoring package, in the same transaction. */
export const scores = pgTable(
  'scores',
  {
    ...routineColumns,
    version: integer().notNull(),
    status: text({enum: SCORE_STATUSES}).notNull(),
    outcome: text({enum: ROUTINE_OUTCOMES}).notNull(),
    isUnderReview: boolean().notNull(),
    eDeduction: thousandths({scale: 3}),
    eScore: thousandths({scale: 3}),
    dScore: thousandths({scale: 3}),
    nsPenalty: thousandths({scale: 3}),
    total: thousandths({scale: 3}),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [
    primaryKey({columns: [table.gymnastId, table.apparatusId, table.attempt]}),
    index('scores_competition_index').on(table.competitionId),
  ],
);
