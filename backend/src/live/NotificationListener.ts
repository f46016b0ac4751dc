import {EventEmitter} from 'node:events';
import pg from 'pg';
import type {Logger} from 'pino';
import {createConnectionConfig} from '../database/database';
import {describeError} from '../utilities/describeError';
import {NOTIFICATION_CHANNEL, type Notification} from './notifications';

const RECONNECT_DELAY_MS = 250;
const PROBE_INTERVAL_MS = 4000;
const PROBE_TIMEOUT_MS = 5000;

/** Keeps one database connection listening for notifications, and replaces it when it breaks or goes silent. */
export class NotificationListener extends EventEmitter<{
  notification: [Notification];
  disconnect: [];
}> {
  isConnected = false;
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super();
  }

  /** Resolves after the first attempt. A failed attempt is retried until `stop`. */
  async start(): Promise<void> {
    const client = new pg.Client({
      ...createConnectionConfig(this.databaseUrl),
      query_timeout: PROBE_TIMEOUT_MS,
    });
    this.client = client;
    const handleFailure = (error: unknown): void =>
      this.replaceClient(client, error);
    client.on('error', handleFailure);
    client.on('notification', ({payload}) =>
      this.emit('notification', JSON.parse(payload ?? '') as Notification),
    );
    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
    } catch (error) {
      handleFailure(error);
    }
    if (this.client === client) {
      this.isConnected = true;
      this.timer = setInterval(
        () => client.query('SELECT 1').catch(handleFailure),
        PROBE_INTERVAL_MS,
      );
    }
  }

  async stop(): Promise<void> {
    const {client} = this;
    this.client = null;
    this.isConnected = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  private replaceClient(client: pg.Client, error: unknown): void {
    if (this.client !== client) {
      return;
    }
    if (this.isConnected) {
      this.logger.warn(
        describeError(error),
        'notification listener disconnected',
      );
    }
    this.stop().catch(stopError =>
      this.logger.debug(
        describeError(stopError),
        'notification listener did not close cleanly',
      ),
    );
    this.emit('disconnect');
    this.timer = setTimeout(() => this.start(), RECONNECT_DELAY_MS);
  }
}
