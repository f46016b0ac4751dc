import {createServer} from 'node:http';
import path from 'node:path';
import {pino} from 'pino';
import {createStaticWebHandler} from '../../backend/src/http/staticWebHandler';
import {startServer} from '../../backend/src/server';
import {createApiClient} from '../../dev/apiClient';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {FakeMailer} from '../../dev/fakes/FakeMailer';
import {createScratchDatabase} from '../../dev/localDatabase';
import {PROJECT_DIRECTORY, SOURCE_RESOURCE_PATHS} from '../../dev/sourcePaths';

export const TEST_WEB_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'build/test-web',
);

/** Starts the real server in this process. Without `databaseUrl`, it runs on a scratch database that `close` drops. */
export async function startTestServer({databaseUrl = '', ...overrides} = {}) {
  const scratchDatabase = databaseUrl ? null : await createScratchDatabase();
  const options = {
    host: '127.0.0.1',
    port: 0,
    databaseUrl: scratchDatabase?.url ?? databaseUrl,
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    logger: pino({level: 'error'}),
    paths: SOURCE_RESOURCE_PATHS,
    webHandler: createStaticWebHandler(TEST_WEB_DIRECTORY),
    ...overrides,
  };
  let running = await startServer({...options, httpServer: createServer()});
  const {port} = running;
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    databaseUrl: options.databaseUrl,
    clock: options.clock,
    mailer: options.mailer,
    /** An API client that is not signed in. */
    api: createApiClient(url),
    get context() {
      return running.context;
    },
    get database() {
      return running.context.database;
    },
    /** Stops the server, runs `whileStopped`, and starts it again on the same port. */
    async restart(whileStopped = async () => {}) {
      await running.close();
      try {
        await whileStopped();
      } finally {
        running = await startServer({
          ...options,
          port,
          httpServer: createServer(),
        });
      }
    },
    async close() {
      await running.close();
      await scratchDatabase?.drop();
    },
  };
}
