import type {IndexedProgram} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {competitions} from '../competitions/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {gymnasts} from '../gymnasts/tables';
import {ApiError} from '../http/ApiError';
import {accessPasses} from '../passes/tables';
import {changeProgram} from '../program/changeProgram';
import type {
  CompetitionScope,
  CompetitionTransaction,
} from '../program/competitionTransaction';
import {squads} from '../schedule/tables';
import {teams} from '../teams/tables';
import {
  eraseAuditValues,
  ERASED_GYMNAST_COLUMNS,
  ERASED_PASS_COLUMNS,
  eraseReasons,
} from './personalData';

async function replaceNamesWithNumbers(
  database: Database,
  table: typeof teams | typeof squads,
  rows: {id: string}[],
): Promise<void> {
  await Promise.all(
    rows.map(({id}, index) =>
      database
        .update(table)
        .set({name: `#${index + 1}`})
        .where(eq(table.id, id)),
    ),
  );
}

/**
 * Erases every personal detail and keeps the scores. Call it inside `changeProgram`.
 * Audit entries that the same transaction records are stored afterwards, so they must hold no name or reason.
 */
export async function anonymiseCompetition(
  transaction: CompetitionTransaction,
): Promise<void> {
  const {database, program} = transaction;
  const {id, isAnonymised} = program.competition;
  if (isAnonymised) {
    return;
  }
  await database
    .update(gymnasts)
    .set(ERASED_GYMNAST_COLUMNS)
    .where(eq(gymnasts.competitionId, id));
  await database
    .update(accessPasses)
    .set(ERASED_PASS_COLUMNS)
    .where(eq(accessPasses.competitionId, id));
  await replaceNamesWithNumbers(
    database,
    teams,
    program.teamRankings.flatMap(ranking => ranking.teams),
  );
  // Squads are often named after a club or a coach.
  await replaceNamesWithNumbers(
    database,
    squads,
    program.rounds.flatMap(round => round.squads),
  );
  await eraseReasons(transaction);
  await eraseAuditValues(transaction);
  await database
    .update(competitions)
    .set({isAnonymised: true, isAnonymisationPending: false})
    .where(eq(competitions.id, id));
  transaction.recordAudit({action: 'competitionAnonymised', targetId: id});
}

export function anonymiseClosedCompetition(
  context: ServerContext,
  scope: CompetitionScope,
): Promise<IndexedProgram> {
  return changeProgram(
    context,
    {...scope, isAllowedWhenClosed: true},
    async transaction => {
      const {status} = transaction.program.competition;
      if (status !== 'closed') {
        throw new ApiError(
          'COMPETITION_STILL_OPEN',
          `the competition's status is ${status}, expected closed`,
        );
      }
      await anonymiseCompetition(transaction);
    },
  );
}
