import {Piscina} from 'piscina';
import type * as tasks from './tasks';

type Tasks = typeof tasks;

/** Runs CPU-heavy work off the thread that accepts marks. A thrown error loses its class, so tasks return their failures. */
export interface WorkerPool {
  runTask<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  close(): Promise<void>;
}

/** `workerFile` is the runnable form of `./worker`. */
export function createWorkerPool(workerFile: string): WorkerPool {
  const pool = new Piscina({
    filename: workerFile,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
  });
  return {
    runTask: (name, input) => pool.run({name, input}),
    close: () => pool.destroy(),
  };
}
