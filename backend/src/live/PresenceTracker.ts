import type {Identity} from '@chalkmark/contract';
import {sql} from 'drizzle-orm';
import {throttle} from 'es-toolkit';
import pLimit from 'p-limit';
import type {ServerContext} from '../context';
import {describeError} from '../utilities/describeError';
import {notifyEvents} from './notifications';
import {passPresence} from './tables';

const REFRESH_INTERVAL_MS = 10_000;
const WRITE_DELAY_MS = 250;

/** A row that is not refreshed was left by a server process that died. */
export function isPassOnline(
  presence: Pick<
    typeof passPresence.$inferSelect,
    'isConnected' | 'lastContactAt'
  > | null,
  now: Date,
): boolean {
  return (
    presence !== null &&
    presence.isConnected &&
    now.getTime() - presence.lastContactAt.getTime() < 2.5 * REFRESH_INTERVAL_MS
  );
}

/** Records in the database which passes have a socket on this process. */
export class PresenceTracker {
  private readonly socketCountByPassId = new Map<string, number>();
  private readonly changedCompetitionIds = new Set<string>();
  private readonly runSerially = pLimit(1);
  private readonly scheduleWrite = throttle(
    () => this.flush(),
    WRITE_DELAY_MS,
    {edges: ['trailing']},
  );
  private readonly refreshTimer = setInterval(
    () => this.flush(),
    REFRESH_INTERVAL_MS,
  );

  constructor(private readonly context: ServerContext) {}

  changeSocketCount(identity: Identity, delta: 1 | -1): void {
    if (identity.role === 'admin') {
      return;
    }
    const countBefore = this.socketCountByPassId.get(identity.id) ?? 0;
    this.socketCountByPassId.set(identity.id, countBefore + delta);
    if (countBefore === 0 || countBefore + delta === 0) {
      this.changedCompetitionIds.add(identity.competitionId);
      this.scheduleWrite();
    }
  }

  stop(): Promise<void> {
    clearInterval(this.refreshTimer);
    this.scheduleWrite.cancel();
    return this.flush();
  }

  private flush(): Promise<void> {
    return this.runSerially(() => this.writePresence()).catch(error =>
      this.context.logger.warn(describeError(error), 'presence write failed'),
    );
  }

  private async writePresence(): Promise<void> {
    const {database, clock} = this.context;
    const competitionIds = [...this.changedCompetitionIds];
    this.changedCompetitionIds.clear();
    // Sorted, so that two processes lock the rows in the same order.
    const rows = [...this.socketCountByPassId.keys()]
      .sort()
      .map(accessPassId => ({
        accessPassId,
        isConnected: this.socketCountByPassId.get(accessPassId) !== 0,
        lastContactAt: clock.getNow(),
      }));
    rows
      .filter(row => !row.isConnected)
      .forEach(row => this.socketCountByPassId.delete(row.accessPassId));
    if (rows.length === 0) {
      return;
    }
    await database
      .insert(passPresence)
      .values(rows)
      .onConflictDoUpdate({
        target: passPresence.accessPassId,
        set: {
          isConnected: sql`excluded.is_connected`,
          lastContactAt: sql`excluded.last_contact_at`,
        },
      });
    for (const competitionId of competitionIds) {
      await notifyEvents(database, competitionId, [
        {event: {type: 'dashboard.changed'}},
      ]);
    }
  }
}
