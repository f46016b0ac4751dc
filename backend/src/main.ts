import http from 'node:http';
import https from 'node:https';
import {pino} from 'pino';
import {getBuildPaths} from './buildPaths';
import {systemClock} from './clock';
import {loadConfig} from './config';
import {createStaticWebHandler} from './http/staticWebHandler';
import {createSmtpMailer} from './mail/smtpMailer';
import {runEntry} from './runEntry';
import {startServer} from './server';

async function runServer(): Promise<void> {
  const config = loadConfig();
  const logger = pino({level: config.logLevel});
  const paths = getBuildPaths(import.meta.dirname);
  const server = await startServer({
    httpServer: config.tls
      ? https.createServer(config.tls)
      : http.createServer(),
    host: config.host,
    port: config.port,
    trustedProxies: config.trustedProxies,
    databaseUrl: config.databaseUrl,
    clock: systemClock,
    mailer: config.smtp && createSmtpMailer(config.smtp.url, config.smtp.from),
    publicUrl: config.publicUrl,
    logger,
    paths,
    webHandler: createStaticWebHandler(paths.webDirectory),
  });

  const stopSignal = new Promise(resolve =>
    process.once('SIGTERM', resolve).once('SIGINT', resolve),
  );
  logger.info(
    {host: config.host, port: server.port, isTls: config.tls !== null},
    'server listening',
  );
  logger.info({signal: await stopSignal}, 'server stopping');
  await server.close();
}

await runEntry(runServer);
