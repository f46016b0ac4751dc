import {DISPUTE_RESOLUTIONS} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {index, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {WITH_TIME_ZONE} from '../database/columns';
import {routineColumns} from '../routines/tables';

const requestColumns = {
  id: uuid().primaryKey().defaultRandom(),
  ...routineColumns,
  actorId: uuid().notNull(),
  reason: text(),
  openedAt: timestamp(WITH_TIME_ZONE).notNull(),
  /** Null while open. */
  resolvedAt: timestamp(WITH_TIME_ZONE),
};

export const disputes = pgTable(
  'disputes',
  {...requestColumns, resolution: text({enum: DISPUTE_RESOLUTIONS})},
  table => [index('disputes_competition_index').on(table.competitionId)],
);

export const unlockRequests = pgTable(
  'unlock_requests',
  {
    ...requestColumns,
    field: text({enum: FIELDS}).notNull(),
    resolution: text({enum: ['granted', 'denied']}),
  },
  table => [index('unlock_requests_competition_index').on(table.competitionId)],
);
