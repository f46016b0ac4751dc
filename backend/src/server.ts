import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import pLimit from 'p-limit';
import type {Logger} from 'pino';
import {createAccountThrottles} from './accounts/accountThrottles';
import {createPasswordVerifier} from './auth/passwordVerifier';
import {createSignInQueue} from './auth/signInQueue';
import type {Clock} from './clock';
import {ConfigError} from './config';
import type {ServerContext} from './context';
import {openDatabase} from './database/database';
import {migrateDatabase} from './database/migrate';
import {startCleanupJob} from './deletion/cleanupJob';
import {createTurnQueue} from './eventLoop';
import {MAX_RUNNING_EXPORT_COUNT} from './exports/exportLimits';
import {createApp, type AppOptions} from './http/app';
import {NotificationListener} from './live/NotificationListener';
import {attachSocketServer} from './live/socketServer';
import {SubscriptionHub} from './live/SubscriptionHub';
import type {Mailer} from './mail/mailer';
import {createProgramCache} from './program/programCache';
import {createRankingCache} from './rankings/rankingCache';
import {createWorkerPool} from './workers/workerPool';

const SHUTDOWN_TIMEOUT_MS = 5000;
/** Longer than the gap between two routines, so that a judge's next mark needs no new TLS handshake. */
const KEEP_ALIVE_TIMEOUT_MS = 180_000;
/** A whole hall reconnects at once after an outage. */
const CONNECTION_BACKLOG = 4096;

/** Files that the server reads at run time. They differ between a checkout and the production build. */
export interface ResourcePaths {
  migrationsDirectory: string;
  fontsDirectory: string;
  workerFile: string;
}

interface ServerOptions extends AppOptions {
  /** An HTTP or HTTPS server that is not yet listening. */
  httpServer: Server;
  host: string;
  port: number;
  databaseUrl: string;
  clock: Clock;
  mailer: Mailer | null;
  publicUrl?: string | null;
  logger: Logger;
  paths: ResourcePaths;
}

interface RunningServer {
  context: ServerContext;
  port: number;
  /** Closes sockets with code 1001, lets requests finish and then disconnects from the database. */
  close(): Promise<void>;
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
  // `closeAllConnections` skips a connection in its TLS handshake, so the 'close' event may never come.
  await once(httpServer.close(), 'close', {
    signal: AbortSignal.timeout(SHUTDOWN_TIMEOUT_MS),
  }).catch(() => httpServer.closeAllConnections());
  clearInterval(idleTimer);
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {httpServer, databaseUrl, logger, paths} = options;
  await migrateDatabase(databaseUrl, paths.migrationsDirectory);

  const database = openDatabase(databaseUrl, logger);
  const listener = new NotificationListener(databaseUrl, logger);
  const context: ServerContext = {
    database,
    databaseUrl,
    clock: options.clock,
    mailer: options.mailer,
    publicUrl: options.publicUrl,
    logger,
    passwordVerifier: createPasswordVerifier(database),
    signInQueue: createSignInQueue(),
    accountThrottles: createAccountThrottles(database),
    programCache: createProgramCache(),
    rankingCache: createRankingCache(),
    workerPool: createWorkerPool(paths.workerFile, logger),
    exportQueue: pLimit(MAX_RUNNING_EXPORT_COUNT),
    fontsDirectory: paths.fontsDirectory,
    waitForTurn: createTurnQueue(),
    isListening: () => listener.isConnected,
  };

  const hub = new SubscriptionHub(context);
  listener.on('notification', notification =>
    hub.handleNotification(notification),
  );
  // Events are lost while the listener is down. Clients refetch when they reconnect.
  listener.on('disconnect', () => hub.disconnectAll());
  await listener.start();

  const socketServer = attachSocketServer(httpServer, hub);
  httpServer.on('request', createApp(context, options));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(
    httpServer.listen({
      port: options.port,
      host: options.host,
      backlog: CONNECTION_BACKLOG,
    }),
    'listening',
  ).catch((error: Error) => {
    throw new ConfigError(
      `HOST and PORT must name a free address on this machine (${error.message}).`,
    );
  });
  const cleanupJob = startCleanupJob(context);

  return {
    context,
    port: (httpServer.address() as AddressInfo).port,
    close: async () => {
      socketServer.close();
      await closeHttpServer(httpServer);
      await Promise.all([
        cleanupJob.stop(),
        hub.close(),
        listener.stop(),
        context.workerPool.close(),
      ]);
      await database.$client.end();
    },
  };
}
