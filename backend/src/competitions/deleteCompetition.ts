import {eq} from 'drizzle-orm';
import {auditEntries} from '../audit/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {gymnasts} from '../gymnasts/tables';
import {ApiError} from '../http/ApiError';
import {notifyAccessChanged, notifyEvents} from '../live/notifications';
import {
  runCompetitionTransaction,
  type CompetitionScope,
} from '../program/competitionTransaction';
import {competitions} from './tables';

/** Deletes a competition with all its data and closes its sockets. `database` must hold the competition's exclusive lock. */
export async function deleteCompetitionRows(
  database: Database,
  competitionId: string,
): Promise<void> {
  await database
    .delete(auditEntries)
    .where(eq(auditEntries.competitionId, competitionId));
  // Gymnasts go first, because their foreign key blocks the cascade to categories.
  await database
    .delete(gymnasts)
    .where(eq(gymnasts.competitionId, competitionId));
  const deletedRows = await database
    .delete(competitions)
    .where(eq(competitions.id, competitionId))
    .returning({version: competitions.programVersion});
  await notifyAccessChanged(database, competitionId);
  // The event evicts the program from the cache of every server process.
  await notifyEvents(
    database,
    competitionId,
    deletedRows.map(({version}) => ({
      event: {type: 'program.changed', programVersion: version + 1},
    })),
  );
}

export function deleteCompetition(
  context: ServerContext,
  scope: CompetitionScope,
): Promise<void> {
  return runCompetitionTransaction(
    context,
    scope,
    'exclusive',
    async ({database, program: {competition}}) => {
      if (competition.status !== 'draft') {
        throw new ApiError(
          'COMPETITION_NOT_DRAFT',
          `only a draft can be deleted, but the status is ${competition.status}`,
        );
      }
      await deleteCompetitionRows(database, competition.id);
    },
  );
}
