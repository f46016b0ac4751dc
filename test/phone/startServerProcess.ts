import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Starts the real server in a child process, because its modules do not load under React Native's Jest preset. */
export async function startServerProcess() {
  const child = fork(require.resolve('./serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  async function receiveResult() {
    const [{result}] = await once(child, 'message');
    return result;
  }
  return {
    url: await receiveResult(),
    /** Runs one of the `commands` in serverProcess.ts. Await it before the next call. */
    runCommand(name, argument?) {
      child.send({name, argument});
      return receiveResult();
    },
    async close() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
