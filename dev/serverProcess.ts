import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {buildProduction} from './buildProduction';

interface TemporaryBuild {
  directory: string;
  remove(): Promise<void>;
}

export interface ServerProcess {
  child: ChildProcess;
  port: number;
  url: string;
  /** Sends `signal` and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface ProcessOptions {
  cwd: string;
  env: NodeJS.ProcessEnv;
  onLogLine?(line: string): void;
}

/** Builds the production server outside the checkout. */
export async function createTemporaryBuild({
  shouldBuildWeb = false,
} = {}): Promise<TemporaryBuild> {
  const directory = await mkdtemp(path.join(tmpdir(), 'chalkmark-'));
  await buildProduction(directory, {shouldBuildWeb});
  return {directory, remove: () => rm(directory, {recursive: true})};
}

/** Runs Node with `args` on loopback, and resolves when the process logs a JSON line with its `port`. */
export async function startServerProcess(
  args: string[],
  {cwd, env, onLogLine}: ProcessOptions,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, {
    cwd,
    env: {HOST: '127.0.0.1', PORT: '0', ...env},
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() =>
    process.off('exit', killChild),
  );
  const lines = createInterface({input: child.stdout!});
  const port = await new Promise<number>((resolve, reject) => {
    lines.on('line', line => {
      onLogLine?.(line);
      if (line.includes('"port":')) {
        resolve(JSON.parse(line).port);
      }
    });
    exit.then(([code]) =>
      reject(
        new Error(
          `${args.join(' ')} exited with code ${code} before it listened`,
        ),
      ),
    );
  });
  return {
    child,
    port,
    url: `http://127.0.0.1:${port}`,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      const [code] = await exit;
      return code;
    },
  };
}
