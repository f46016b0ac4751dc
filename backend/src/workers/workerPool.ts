import {noop} from 'es-toolkit';
import {MessageChannel} from 'node:worker_threads';
import pLimit from 'p-limit';
import type {Logger} from 'pino';
import {Piscina} from 'piscina';
import {MAX_RUNNING_EXPORT_COUNT} from '../exports/exportLimits';
import {ApiError} from '../http/ApiError';
import {describeError} from '../utilities/describeError';
import type {ProgressListener, TaskInput, TaskName, TaskOutput} from './tasks';
import type {TaskMessage, TaskOutcome} from './worker';

/** Reading a start list never waits for an export. */
const MAX_THREAD_COUNT = MAX_RUNNING_EXPORT_COUNT + 1;
const MAX_HEAP_SIZE_MB = 1536;

/** Runs CPU-heavy work off the thread that accepts marks. A worker that crashes or fills its heap fails only its own task. */
export interface WorkerPool {
  runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    onProgress?: ProgressListener,
  ): Promise<TaskOutput<Name>>;
  close(): Promise<void>;
}

/** `workerFile` is the runnable form of `./worker`. */
export function createWorkerPool(
  workerFile: string,
  logger: Logger,
  maxHeapSizeMb = MAX_HEAP_SIZE_MB,
): WorkerPool {
  const pool = new Piscina<TaskMessage>({
    filename: workerFile,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: 30_000,
    resourceLimits: {
      maxOldGenerationSizeMb: maxHeapSizeMb,
      maxYoungGenerationSizeMb: 96,
    },
  });
  // An 'error' event with no listener ends the process.
  pool.on('error', error =>
    logger.error(describeError(error), 'idle worker failed'),
  );
  // Piscina does not replace a crashed worker for the tasks in its own queue, so they wait here.
  const limitConcurrency = pLimit(MAX_THREAD_COUNT);

  async function runTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    onProgress: ProgressListener = noop,
  ): Promise<TaskOutput<Name>> {
    const {port1: receivingPort, port2: progressPort} = new MessageChannel();
    receivingPort.on('message', onProgress).unref();
    const outcome: TaskOutcome<TaskOutput<Name>> = await limitConcurrency(() =>
      pool.run({name, input, progressPort}, {transferList: [progressPort]}),
    );
    if ('errorBody' in outcome) {
      const {code, message, ...extra} = outcome.errorBody;
      throw new ApiError(code, message, extra);
    }
    return outcome.output;
  }

  return {runTask, close: () => pool.destroy()};
}
