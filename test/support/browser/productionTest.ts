import {execFile} from 'node:child_process';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {generate as generateCertificate} from 'selfsigned';
import {createScratchDatabase} from '../../../dev/localDatabase';
import {
  createTemporaryBuild,
  startServerProcess,
} from '../../../dev/serverProcess';
import {startSmtpListener} from '../smtpListener';
import {test as browserTest} from './browserTest';

export const test = browserTest.extend({
  /** The production build, outside the checkout. */
  buildDirectory: [
    async ({playwright: _playwright}, use) => {
      const build = await createTemporaryBuild({shouldBuildWeb: true});
      await use(build.directory);
      await build.remove();
    },
    {scope: 'worker', timeout: 300_000},
  ],

  smtpListener: async ({playwright: _playwright}, use) => {
    const listener = await startSmtpListener();
    await use(listener);
    listener.close();
  },

  /** An empty database, and a working directory whose `.env` file is the only source of config. */
  deployment: async ({buildDirectory}, use) => {
    const database = await createScratchDatabase();
    const cwd = await mkdtemp(path.join(tmpdir(), 'chalkmark-'));
    const servers = [];
    const logLines = [];
    const writeConfig = (variables = {}) =>
      writeFile(
        path.join(cwd, '.env'),
        Object.entries({DATABASE_URL: database.url, ...variables})
          .map(([name, value]) => `${name}="${value}"\n`)
          .join(''),
      );
    await writeConfig();

    await use({
      databaseUrl: database.url,
      logLines,
      writeConfig,
      /** Returns the config variables that name the files. */
      async writeCertificate() {
        const pems = await generateCertificate(
          [{name: 'commonName', value: 'localhost'}],
          {algorithm: 'sha256'},
        );
        await writeFile(path.join(cwd, 'cert.pem'), pems.cert);
        await writeFile(path.join(cwd, 'key.pem'), pems.private);
        return {TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem'};
      },
      async startServer() {
        const server = await startServerProcess(
          [path.join(buildDirectory, 'server.js')],
          {cwd, env: {}, onLogLine: line => logLines.push(line)},
        );
        servers.push(server);
        return server;
      },
      /** Runs one of the build's entry files to its end. */
      runEntry: (fileName, args = []) =>
        new Promise(resolve =>
          execFile(
            process.execPath,
            [path.join(buildDirectory, fileName), ...args],
            {cwd, env: {}, timeout: 60_000, killSignal: 'SIGKILL'},
            (error, stdout, stderr) =>
              resolve({exitCode: error ? error.code : 0, stdout, stderr}),
          ),
        ),
    });

    await Promise.all(servers.map(server => server.stop()));
    await Promise.all([database.drop(), rm(cwd, {recursive: true})]);
  },
});
