import {
  listClubTeamCandidates,
  MAX_TEAM_COUNT,
  toNameKey,
  type Gymnast,
  type IndexedProgram,
  type Team,
  type TeamDetails,
  type TeamPenalty,
  type TeamRanking,
} from '@chalkmark/contract';
import {formatDecimal} from '@chalkmark/scoring';
import {eq} from 'drizzle-orm';
import {difference} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {ApiError, requireFound} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireAllFound, requireTeamRanking} from '../program/requireRecords';
import {assertNameAvailable, assertWithinLimit} from '../program/setupChecks';
import {assignTeam} from './assignTeam';
import {teams} from './tables';

function requireTeam(
  program: IndexedProgram,
  teamId: string,
): {team: Team; ranking: TeamRanking} {
  const team = requireFound(program.teamsById.get(teamId), 'teamId');
  const ranking = requireFound(
    program.teamRankings.find(candidate => candidate.teams.includes(team)),
    'teamId',
  );
  return {team, ranking};
}

function requireEligibleMembers(
  program: IndexedProgram,
  ranking: TeamRanking,
  gymnastIds: string[],
): Gymnast[] {
  const members = requireAllFound(
    program.gymnastsById,
    gymnastIds,
    'gymnastIds',
  );
  const ineligibleMember = members.find(
    member => !ranking.categoryIds.includes(member.categoryId),
  );
  if (ineligibleMember) {
    throw new ApiError(
      'TEAM_MEMBER_INELIGIBLE',
      `the team ranking does not span the category of gymnast ${ineligibleMember.id}`,
      {field: 'gymnastIds', details: {startNo: ineligibleMember.startNo}},
    );
  }
  return members;
}

async function insertTeam(
  transaction: CompetitionTransaction,
  teamRankingId: string,
  name: string,
): Promise<Team> {
  const team = {id: randomUUID(), name, penalty: 0};
  await transaction.database.insert(teams).values({...team, teamRankingId});
  transaction.recordAudit({
    action: 'teamsChanged',
    targetId: team.id,
    valueAfter: name,
  });
  return team;
}

export async function addTeam(
  transaction: CompetitionTransaction,
  teamRankingId: string,
  {name, gymnastIds}: TeamDetails,
): Promise<void> {
  const {program} = transaction;
  const ranking = requireTeamRanking(program, teamRankingId);
  assertNameAvailable(ranking.teams, {name});
  assertWithinLimit(program.teamsById.size + 1, MAX_TEAM_COUNT, 'teams');
  const members = requireEligibleMembers(program, ranking, gymnastIds);
  await assignTeam(
    transaction,
    members,
    await insertTeam(transaction, teamRankingId, name),
  );
}

/** A team that already has a club's name takes that club's remaining gymnasts. */
export async function addClubTeams(
  transaction: CompetitionTransaction,
  teamRankingId: string,
): Promise<void> {
  const {program} = transaction;
  const ranking = requireTeamRanking(program, teamRankingId);
  const teamsByNameKey = new Map(
    ranking.teams.map(team => [toNameKey(team.name), team]),
  );
  const clubs = listClubTeamCandidates(program, ranking);
  const newTeamCount = clubs.filter(
    club => !teamsByNameKey.has(toNameKey(club.name)),
  ).length;
  assertWithinLimit(
    program.teamsById.size + newTeamCount,
    MAX_TEAM_COUNT,
    'teams',
  );
  for (const {name, members} of clubs) {
    const team =
      teamsByNameKey.get(toNameKey(name)) ??
      (await insertTeam(transaction, teamRankingId, name));
    await assignTeam(transaction, members, team);
  }
}

export async function updateTeam(
  transaction: CompetitionTransaction,
  id: string,
  {name, gymnastIds}: TeamDetails,
): Promise<void> {
  const {database, program} = transaction;
  const {team, ranking} = requireTeam(program, id);
  assertNameAvailable(ranking.teams, {id, name});
  const membersBefore = program.gymnasts.filter(
    gymnast => gymnast.teamId === id,
  );
  const membersAfter = requireEligibleMembers(program, ranking, gymnastIds);
  if (name !== team.name) {
    await database.update(teams).set({name}).where(eq(teams.id, id));
    transaction.recordAudit({
      action: 'teamsChanged',
      targetId: id,
      valueBefore: team.name,
      valueAfter: name,
    });
  }
  await assignTeam(transaction, difference(membersBefore, membersAfter), null);
  await assignTeam(transaction, difference(membersAfter, membersBefore), {
    id,
    name,
  });
}

export async function deleteTeam(
  transaction: CompetitionTransaction,
  id: string,
): Promise<void> {
  const {team} = requireTeam(transaction.program, id);
  await transaction.database.delete(teams).where(eq(teams.id, id));
  transaction.recordAudit({
    action: 'teamsChanged',
    targetId: id,
    valueBefore: team.name,
  });
}

export async function setTeamPenalty(
  transaction: CompetitionTransaction,
  id: string,
  {penalty, reason}: TeamPenalty,
): Promise<void> {
  const {team} = requireTeam(transaction.program, id);
  await transaction.database
    .update(teams)
    .set({penalty})
    .where(eq(teams.id, id));
  transaction.recordAudit({
    action: 'teamPenaltyChanged',
    targetId: id,
    valueBefore: formatDecimal(team.penalty),
    valueAfter: formatDecimal(penalty),
    reason,
  });
}
