import type {IndexedProgram} from '@chalkmark/contract';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {defineSharedRead} from '../database/defineSharedRead';
import {runSnapshot} from '../database/transaction';
import {loadProgramVersion} from './loadProgram';

export interface CompetitionSnapshot {
  database: Database;
  program: IndexedProgram;
}

/** Runs read-only `work` against one consistent snapshot of a competition. */
export function readCompetition<Result>(
  context: ServerContext,
  competitionId: string,
  work: (snapshot: CompetitionSnapshot) => Promise<Result>,
): Promise<Result> {
  return runSnapshot(context.database, async database => {
    const version = await loadProgramVersion(database, competitionId);
    return work({
      database,
      program: await context.programCache.getProgram(
        database,
        competitionId,
        version,
      ),
    });
  });
}

export const readProgramVersion = defineSharedRead(loadProgramVersion);

export async function readProgram(
  context: ServerContext,
  competitionId: string,
): Promise<IndexedProgram> {
  const version = await readProgramVersion(context.database, competitionId);
  return (
    context.programCache.findProgram(competitionId, version) ??
    readCompetition(context, competitionId, async ({program}) => program)
  );
}
