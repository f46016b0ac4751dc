import {
  liveEventSchema,
  type EncodedLiveEvent,
  type LiveEvent,
} from '@chalkmark/contract';
import {sql} from 'drizzle-orm';
import * as z from 'zod';
import type {Database} from '../database/database';

export const NOTIFICATION_CHANNEL = 'chalkmark';
/** PostgreSQL rejects a payload of this size or more. */
const PAYLOAD_LIMIT_BYTES = 8000;

/** What decides an event's audience, as of its transaction. */
export interface EventScope {
  /** The category of the routine that the event is about. */
  categoryId: string | null;
  /** Whether viewers may receive the event. */
  isPublic: boolean;
  /** The changed team rows list a hidden gymnast, so viewers refetch the redacted ranking instead. */
  hasHiddenMembers?: boolean;
}

export interface ScopedEvent<Event = LiveEvent> {
  event: Event;
  scope?: EventScope;
}

export type Notification =
  | {
      type: 'events';
      competitionId: string;
      events: ScopedEvent<EncodedLiveEvent>[];
    }
  | {type: 'access'; subjectId: string};

async function sendPayload(database: Database, payload: string): Promise<void> {
  await database.execute(
    sql`SELECT pg_notify(${NOTIFICATION_CHANNEL}, ${payload})`,
  );
}

/** Serialises `events` into one payload if they fit, otherwise into one each. */
function serializeEvents(
  competitionId: string,
  events: ScopedEvent[],
): string[] {
  const notification: Notification = {
    type: 'events',
    competitionId,
    events: events.map(({event, scope}) => ({
      event: z.encode(liveEventSchema, event),
      scope,
    })),
  };
  const payload = JSON.stringify(notification);
  if (Buffer.byteLength(payload) < PAYLOAD_LIMIT_BYTES) {
    return [payload];
  }
  const [first] = events;
  if (events.length === 1 && first?.event.type === 'ranking.changed') {
    return serializeEvents(competitionId, [
      {...first, event: {...first.event, tables: null}},
    ]);
  }
  return events.flatMap(event => serializeEvents(competitionId, [event]));
}

export async function notifyEvents(
  database: Database,
  competitionId: string,
  events: ScopedEvent[],
): Promise<void> {
  for (const payload of events.length > 0
    ? serializeEvents(competitionId, events)
    : []) {
    await sendPayload(database, payload);
  }
}

/**
 * Makes every server process authenticate the sockets of `subjectId` again, which closes those that lost access.
 * `subjectId` is a club, competition, administrator or pass id, or a token hash. Call it in the changing transaction.
 */
export function notifyAccessChanged(
  database: Database,
  subjectId: string,
): Promise<void> {
  return sendPayload(
    database,
    JSON.stringify({type: 'access', subjectId} satisfies Notification),
  );
}
