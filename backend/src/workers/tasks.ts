import type {StartListSource} from '@chalkmark/contract';
import type {ExportJob} from '../exports/exportJob';

/** Receives the finished part of a task, from 0 to 100. */
export type ProgressListener = (percentage: number) => void;

/** Each task takes one cloneable input. Its code loads on first use, so that a new worker starts quickly. */
export const TASKS = {
  readStartListSource: async (source: StartListSource) =>
    (await import('../imports/readStartListSource')).readStartListSource(
      source,
    ),
  renderExport: async (job: ExportJob, onProgress: ProgressListener) =>
    (await import('../exports/renderExport')).renderExport(job, onProgress),
};

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<
  (typeof TASKS)[Name]
>[0];
export type TaskOutput<Name extends TaskName> = Awaited<
  ReturnType<(typeof TASKS)[Name]>
>;
