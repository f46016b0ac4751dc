import express from 'express';
import {createServer} from 'node:http';
import path from 'node:path';
import {pino} from 'pino';
import {createServer as createViteServer} from 'vite';
import {systemClock} from '../backend/src/clock';
import {startServer} from '../backend/src/server';
import {prepareDevDatabase} from './localDatabase';
import {formatSampleLogins} from './sample/sampleLogins';
import {seedSampleData} from './sample/seedSampleData';
import {PROJECT_DIRECTORY, SOURCE_RESOURCE_PATHS} from './sourcePaths';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

async function startDevServer(): Promise<void> {
  const databaseUrl = await prepareDevDatabase();
  const host = process.env.HOST || '127.0.0.1';
  const httpServer = createServer();
  const vite = await createViteServer({
    configFile: path.join(PROJECT_DIRECTORY, 'web/vite.config.ts'),
    configLoader: 'native',
    server: {middlewareMode: true, hmr: {server: httpServer}},
  });
  const server = await startServer({
    httpServer,
    host,
    port: Number(process.env.PORT || 3000),
    databaseUrl,
    clock: systemClock,
    mailer: {
      sendMail: async ({to, subject, text}) =>
        console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
    },
    logger: pino({level: 'warn'}),
    paths: SOURCE_RESOURCE_PATHS,
    webHandler: express.Router().get(/^\/app/, (request, response, next) => {
      // Hot reload injects inline scripts and styles.
      response.removeHeader('content-security-policy');
      vite.middlewares(request, response, next);
    }),
  });
  const serverUrl = `http://${WILDCARD_HOSTS.includes(host) ? '127.0.0.1' : host}:${server.port}`;
  const {code} = await seedSampleData(server.context.database, serverUrl);
  const logins = formatSampleLogins(code);
  console.log(`\nChalkmark is running at ${serverUrl}/app/\n\n${logins}\n`);
}

await startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
