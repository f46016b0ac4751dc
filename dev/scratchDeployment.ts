import {pino} from 'pino';
import {
  openDatabase,
  type PooledDatabase,
} from '../backend/src/database/database';
import {createScratchDatabase} from './localDatabase';
import {
  createTemporaryBuild,
  startServerProcess,
  type ServerProcess,
} from './serverProcess';

/** A production build and a scratch database for it. */
export interface ScratchDeployment {
  buildDirectory: string;
  databaseUrl: string;
  /** Usable once a server has started and migrated it. */
  database: PooledDatabase;
  startServer(nodeArgs?: string[]): Promise<ServerProcess>;
  /** Stops every server that was started, and removes the database and the build. */
  close(): Promise<void>;
}

export async function createScratchDeployment({
  shouldBuildWeb = false,
} = {}): Promise<ScratchDeployment> {
  const build = await createTemporaryBuild({shouldBuildWeb});
  const scratchDatabase = await createScratchDatabase();
  const database = openDatabase(scratchDatabase.url, pino({level: 'silent'}));
  const servers: ServerProcess[] = [];
  return {
    buildDirectory: build.directory,
    databaseUrl: scratchDatabase.url,
    database,
    startServer: async (nodeArgs = []) => {
      const server = await startServerProcess([...nodeArgs, 'server.js'], {
        cwd: build.directory,
        env: {DATABASE_URL: scratchDatabase.url},
      });
      servers.push(server);
      return server;
    },
    close: async () => {
      await Promise.all([
        ...servers.map(server => server.stop()),
        database.$client.end(),
      ]);
      await Promise.all([scratchDatabase.drop(), build.remove()]);
    },
  };
}
