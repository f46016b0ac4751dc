import {
  MAX_TEAM_RANKING_COUNT,
  type IndexedProgram,
  type TeamRankingDetails,
} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {formatNames} from '../audit/formatNames';
import {insertRows} from '../database/insertRows';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireCategories, requireTeamRanking} from '../program/requireRecords';
import {assertNameAvailable, assertWithinLimit} from '../program/setupChecks';
import {assignTeam} from './assignTeam';
import {teamRankingCategories, teamRankings} from './tables';

function formatTeamRanking(
  program: IndexedProgram,
  {name, categoryIds, countingScoreCount}: TeamRankingDetails,
): string {
  const categories = program.categories.filter(category =>
    categoryIds.includes(category.id),
  );
  return [name, formatNames(categories), countingScoreCount].join(' · ');
}

async function storeCategories(
  {database, program}: CompetitionTransaction,
  teamRankingId: string,
  categoryIds: string[],
): Promise<void> {
  const rows = requireCategories(program, categoryIds).map(category => ({
    teamRankingId,
    categoryId: category.id,
  }));
  await database
    .delete(teamRankingCategories)
    .where(eq(teamRankingCategories.teamRankingId, teamRankingId));
  await insertRows(database, teamRankingCategories, rows);
}

export async function addTeamRanking(
  transaction: CompetitionTransaction,
  details: TeamRankingDetails,
): Promise<void> {
  const {database, program} = transaction;
  const {name, countingScoreCount, categoryIds} = details;
  assertNameAvailable(program.teamRankings, {name});
  assertWithinLimit(
    program.teamRankings.length + 1,
    MAX_TEAM_RANKING_COUNT,
    'team rankings',
  );
  const id = randomUUID();
  await database.insert(teamRankings).values({
    id,
    competitionId: program.competition.id,
    name,
    countingScoreCount,
  });
  await storeCategories(transaction, id, categoryIds);
  transaction.recordAudit({
    action: 'teamsChanged',
    targetId: id,
    valueAfter: formatTeamRanking(program, details),
  });
}

export async function updateTeamRanking(
  transaction: CompetitionTransaction,
  id: string,
  details: TeamRankingDetails & {reason?: string},
): Promise<void> {
  const {database, program} = transaction;
  const {name, countingScoreCount, categoryIds, reason} = details;
  const ranking = requireTeamRanking(program, id);
  assertNameAvailable(program.teamRankings, {id, name});
  await database
    .update(teamRankings)
    .set({name, countingScoreCount})
    .where(eq(teamRankings.id, id));
  await storeCategories(transaction, id, categoryIds);
  transaction.recordAudit({
    action: 'teamsChanged',
    targetId: id,
    valueBefore: formatTeamRanking(program, ranking),
    valueAfter: formatTeamRanking(program, details),
    reason,
  });

  const teamIds = new Set(ranking.teams.map(team => team.id));
  const ineligibleMembers = program.gymnasts.filter(
    ({teamId, categoryId}) =>
      teamId !== null &&
      teamIds.has(teamId) &&
      !categoryIds.includes(categoryId),
  );
  await assignTeam(transaction, ineligibleMembers, null);
}

export async function deleteTeamRanking(
  transaction: CompetitionTransaction,
  id: string,
): Promise<void> {
  const {database, program} = transaction;
  const ranking = requireTeamRanking(program, id);
  await database.delete(teamRankings).where(eq(teamRankings.id, id));
  transaction.recordAudit({
    action: 'teamsChanged',
    targetId: id,
    valueBefore: formatTeamRanking(program, ranking),
  });
}
