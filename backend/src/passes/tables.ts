import {PASS_ROLES} from '@chalkmark/contract';
import {FIELDS} from '@chalkmark/scoring';
import {
  boolean,
  date,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {apparatus} from '../apparatus/tables';
import {competitions} from '../competitions/tables';
import {
  ON_DELETE_CASCADE,
  ON_DELETE_SET_NULL,
  WITH_TIME_ZONE,
} from '../database/columns';

export const accessPasses = pgTable(
  'access_passes',
  {
    id: uuid().primaryKey().defaultRandom(),
    competitionId: uuid()
      .notNull()
      .references(() => competitions.id, ON_DELETE_CASCADE),
    label: text().notNull(),
    role: text({enum: PASS_ROLES}).notNull(),
    apparatusId: uuid().references(() => apparatus.id, ON_DELETE_SET_NULL),
    fields: text({enum: FIELDS}).array().notNull(),
    /** Null means every category. */
    categoryIds: uuid().array(),
    /** The password's first characters. They find the pass, so that sign-in verifies one hash. */
    selector: text().notNull(),
    passwordHash: text().notNull(),
    validDays: date().array().notNull(),
    revoked: boolean().notNull().default(false),
    deviceId: uuid(),
    deviceReplacedAt: timestamp(WITH_TIME_ZONE),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  table => [
    uniqueIndex('access_passes_selector_index').on(
      table.competitionId,
      table.selector,
    ),
  ],
);
