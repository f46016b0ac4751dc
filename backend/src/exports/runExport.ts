import type {
  ExportScope,
  FileContent,
  IndexedProgram,
} from '@chalkmark/contract';
import type {Language} from '@chalkmark/terms';
import type {ServerContext} from '../context';
import {ApiError, requireFound} from '../http/ApiError';
import {
  readCompetition,
  type CompetitionSnapshot,
} from '../program/readCompetition';
import type {ExportJob} from './exportJob';

/** Each running export holds a database connection, and then a worker thread. */
export const MAX_RUNNING_EXPORT_COUNT = 2;
const MAX_QUEUED_EXPORT_COUNT = 20;

interface ExportSteps<Data> {
  /** Reads from the snapshot on the main thread. */
  load(snapshot: CompetitionSnapshot): Promise<Data>;
  /** Runs the worker task, after the snapshot has released its connection. */
  render(job: ExportJob & Data): Promise<FileContent | null>;
}

function assertValidScope(
  program: IndexedProgram,
  {rankingId, apparatusId}: ExportScope,
): void {
  if (apparatusId) {
    requireFound(program.apparatusById.get(apparatusId), 'apparatusId');
  }
  if (!rankingId || program.categoriesById.has(rankingId)) {
    return;
  }
  requireFound(program.teamRankingsById.get(rankingId), 'rankingId');
  if (apparatusId) {
    throw new ApiError(
      'INVALID_INPUT',
      'apparatusId: must be absent if rankingId is a team ranking',
      {
        field: 'apparatusId',
      },
    );
  }
}

/** Builds one file from one snapshot of a competition. */
export async function runExport<Data>(
  context: ServerContext,
  request: ExportScope & {competitionId: string; language?: Language},
  {load, render}: ExportSteps<Data>,
): Promise<FileContent> {
  const {clock, exportQueue, fontsDirectory} = context;
  const {competitionId, rankingId, apparatusId, language = 'en'} = request;
  const scope = {rankingId, apparatusId};
  if (exportQueue.pendingCount >= MAX_QUEUED_EXPORT_COUNT) {
    throw new ApiError(
      'TOO_MANY_REQUESTS',
      `${MAX_QUEUED_EXPORT_COUNT} exports are already queued`,
    );
  }
  const file = await exportQueue(async () => {
    const job = await readCompetition(
      context,
      competitionId,
      async snapshot => {
        const {program} = snapshot;
        assertValidScope(program, scope);
        const createdAt = clock.getNow();
        return {
          program,
          scope,
          language,
          createdAt,
          fontsDirectory,
          ...(await load(snapshot)),
        };
      },
    );
    return render(job);
  });
  if (!file) {
    throw new ApiError(
      'NOTHING_TO_EXPORT',
      'the scope has no content for this file',
    );
  }
  return file;
}
