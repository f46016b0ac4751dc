import {AUDIT_ACTIONS} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {WITH_TIME_ZONE} from '../database/columns';

/** Has no foreign keys, because an entry outlives its actor and its target. Deleting a competition deletes its entries explicitly. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedByDefaultAsIdentity(),
    competitionId: uuid().notNull(),
    /** An administrator id or a pass id. Null if the server acted by itself. */
    actorId: uuid(),
    action: text({enum: AUDIT_ACTIONS}).notNull(),
    targetId: uuid().notNull(),
    gymnastId: uuid(),
    apparatusId: uuid(),
    attempt: integer(),
    field: text({enum: FIELDS}),
    valueBefore: text(),
    valueAfter: text(),
    reason: text(),
    at: timestamp(WITH_TIME_ZONE).notNull(),
    /** The device's clock, for `markQueued`. */
    deviceTime: timestamp(WITH_TIME_ZONE),
  },
  table => [
    index('audit_entries_competition_index').on(table.competitionId, table.id),
    index('audit_entries_gymnast_index').on(table.gymnastId),
  ],
);
