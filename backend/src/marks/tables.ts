import {
  MARK_STATES,
  SUPERSEDE_CAUSES,
  type ErrorCode,
} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {isNull} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {thousandths, WITH_TIME_ZONE} from '../database/columns';
import {routineColumns} from '../routines/tables';

const markColumns = {
  id: uuid().primaryKey(),
  ...routineColumns,
  field: text({enum: FIELDS}).notNull(),
  value: thousandths({scale: 2}).notNull(),
  serverReceivedAt: timestamp(WITH_TIME_ZONE).notNull(),
};

/** A correction supersedes a mark and never deletes it. Exactly one of `accessPassId` and `adminId` is set. */
export const marks = pgTable(
  'marks',
  {
    ...markColumns,
    revision: integer().notNull(),
    state: text({enum: MARK_STATES}).notNull().default('sent'),
    supersedeCause: text({enum: SUPERSEDE_CAUSES}),
    accessPassId: uuid(),
    adminId: uuid(),
    clientCreatedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  table => [
    uniqueIndex('marks_current_field_index')
      .on(table.gymnastId, table.apparatusId, table.attempt, table.field)
      .where(isNull(table.supersedeCause)),
    index('marks_gymnast_index').on(table.gymnastId),
    index('marks_competition_index').on(table.competitionId),
  ],
);

/** Valid marks that conflicted with their routine's state. They are kept for the administrator to review. */
export const rejectedMarks = pgTable(
  'rejected_marks',
  {
    ...markColumns,
    accessPassId: uuid().notNull(),
    errorCode: text().$type<ErrorCode>().notNull(),
    isDismissed: boolean().notNull().default(false),
  },
  table => [index('rejected_marks_competition_index').on(table.competitionId)],
);
