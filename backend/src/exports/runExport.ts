import type {FileContent} from '@chalkmark/contract';
import {throttle} from 'es-toolkit';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {notifyEvents} from '../live/notifications';
import {describeError} from '../utilities/describeError';
import type {ProgressListener} from '../workers/tasks';
import type {ExportRequest} from './exportJob';
import {MAX_QUEUED_EXPORT_COUNT} from './exportLimits';

const PROGRESS_INTERVAL_MS = 250;

/** Progress is a live event, so it reaches the administrator's socket on any server process. */
function createProgressPublisher(
  {database, logger}: ServerContext,
  competitionId: string,
  exportId: string,
): ProgressListener {
  return throttle(
    (percentage: number) => {
      notifyEvents(database, competitionId, [
        {event: {type: 'export.progress', exportId, percentage}},
      ]).catch(error =>
        logger.warn(describeError(error), 'export progress not sent'),
      );
    },
    PROGRESS_INTERVAL_MS,
    {edges: ['leading']},
  );
}

/** Queues `request` for a worker, which reads the competition and builds the file. */
export async function runExport(
  context: ServerContext,
  request: ExportRequest,
): Promise<FileContent> {
  const {clock, databaseUrl, exportQueue, fontsDirectory, workerPool} = context;
  const {competitionId, exportId} = request;
  if (exportQueue.pendingCount >= MAX_QUEUED_EXPORT_COUNT) {
    throw new ApiError(
      'TOO_MANY_REQUESTS',
      `${MAX_QUEUED_EXPORT_COUNT} exports are already queued`,
    );
  }
  const file = await exportQueue(() =>
    workerPool.runTask(
      'renderExport',
      {request, createdAt: clock.getNow(), databaseUrl, fontsDirectory},
      exportId
        ? createProgressPublisher(context, competitionId, exportId)
        : undefined,
    ),
  );
  if (!file) {
    throw new ApiError(
      'NOTHING_TO_EXPORT',
      'the scope has no content for this file',
    );
  }
  return file;
}
