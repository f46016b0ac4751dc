import type {ErrorBody} from '@chalkmark/contract';
import type {MessagePort} from 'node:worker_threads';
import {ApiError} from '../http/ApiError';
import {TASKS, type TaskName} from './tasks';

export interface TaskMessage {
  name: TaskName;
  input: unknown;
  progressPort: MessagePort;
}

/** An ApiError is returned, because a thrown error loses its class between threads. */
export type TaskOutcome<Output> = {output: Output} | {errorBody: ErrorBody};

/** The entry point of a worker thread. */
export default async function runTask({
  name,
  input,
  progressPort,
}: TaskMessage): Promise<TaskOutcome<unknown>> {
  let postedPercentage = 0;
  function postProgress(percentage: number): void {
    if (percentage >= postedPercentage + 1) {
      postedPercentage = Math.floor(percentage);
      progressPort.postMessage(postedPercentage);
    }
  }

  try {
    return {output: await TASKS[name](input as never, postProgress)};
  } catch (error) {
    if (error instanceof ApiError) {
      return {errorBody: error.body};
    }
    throw error;
  } finally {
    progressPort.close();
  }
}
