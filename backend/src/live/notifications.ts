import {
  liveEventSchema,
  type EncodedLiveEvent,
  type LiveEvent,
} from '@chalkmark/contract';
import {sql} from 'drizzle-orm';
import type {Database} from '../database/database';
import {definePreparedQuery} from '../database/preparedQuery';
import {compileEncoder} from '../http/compileEncoder';

export const NOTIFICATION_CHANNEL = 'chalkmark';
/** PostgreSQL rejects a payload of 8,000 bytes. This leaves room for the envelope. Events hold only ASCII. */
const MAX_EVENTS_LENGTH = 7800;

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

const selectNotifications = definePreparedQuery(database =>
  database
    .select({result: sql`pg_notify(${NOTIFICATION_CHANNEL}, payload::text)`})
    .from(sql`json_array_elements(${sql.placeholder('payloads')}) as payload`)
    .prepare('notify'),
);

/** Each of `payloads` is JSON text. */
async function sendPayloads(
  database: Database,
  payloads: string[],
): Promise<void> {
  if (payloads.length > 0) {
    await selectNotifications(database).execute({
      payloads: `[${payloads.join()}]`,
    });
  }
}

/** A ranking change that is too large for a payload is sent without its rows. */
function serializeEvent({event, scope}: ScopedEvent): string {
  const json = JSON.stringify({
    event: compileEncoder(liveEventSchema)(event),
    scope,
  });
  return json.length > MAX_EVENTS_LENGTH && event.type === 'ranking.changed'
    ? serializeEvent({event: {...event, tables: null}, scope})
    : json;
}

/** Sends `events` in order, in as few payloads as they fit in. */
export function notifyEvents(
  database: Database,
  competitionId: string,
  events: ScopedEvent[],
): Promise<void> {
  const eventLists: string[] = [];
  for (const json of events.map(serializeEvent)) {
    const lastList = eventLists.at(-1);
    if (lastList && lastList.length + json.length < MAX_EVENTS_LENGTH) {
      eventLists[eventLists.length - 1] = `${lastList},${json}`;
    } else {
      eventLists.push(json);
    }
  }
  return sendPayloads(
    database,
    eventLists.map(
      list =>
        `{"type":"events","competitionId":"${competitionId}","events":[${list}]}`,
    ),
  );
}

/**
 * Makes every server process authenticate the sockets of `subjectId` again, which closes those that lost access.
 * `subjectId` is a club, competition, administrator or pass id, or a token hash. Call it in the changing transaction.
 */
export function notifyAccessChanged(
  database: Database,
  subjectId: string,
): Promise<void> {
  return sendPayloads(database, [
    JSON.stringify({type: 'access', subjectId} satisfies Notification),
  ]);
}
