import {afterAll, expect, test} from 'vitest';
import {createSetupCompetition, listIds} from '../../support/setupSteps';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

/** Gymnasts 0 to 3 are juniors and 4 to 7 seniors. Gymnasts 0 and 4 share a club, as do 1 and 5, and so on. */
function createCompetition() {
  return createSetupCompetition(server, {
    categoryNames: ['Juniors', 'Seniors'],
    panelFields: ['E1', 'D'],
  });
}

/** Creates a team whose three members, from both categories, score 11, 12 and 13. */
async function createScoredTeam() {
  const competition = await createCompetition();
  const memberIndexes = [0, 1, 4];
  const team = await competition.createTeam({
    categoryIds: competition.categoryIds,
    gymnastIds: memberIndexes.map(index => competition.gymnastIds[index]),
  });
  for (const [position, index] of memberIndexes.entries()) {
    await competition.enterMarks(competition.getRoutineKey(index), {
      E1: 0,
      D: 1000 * (position + 1),
    });
  }
  const fetchTeamTotal = async () =>
    (await competition.fetchRanking(team.teamRankingId)).tables[0].rows[0]
      .total;
  return {...competition, ...team, fetchTeamTotal};
}

function listMemberIds(program, teamId) {
  return listIds(program.gymnasts.filter(gymnast => gymnast.teamId === teamId));
}

test('a team scores its best totals across categories', async () => {
  const {fetchTeamTotal} = await createScoredTeam();
  expect(await fetchTeamTotal()).toBe(25_000);
});

test("a penalty lowers the team's total", async () => {
  const {callRoute, fetchTeamTotal, teamId} = await createScoredTeam();
  await callRoute('setTeamPenalty', {penalty: 300}, {teamId});
  expect(await fetchTeamTotal()).toBe(24_700);
});

test('a penalty and its undo are both audited', async () => {
  const {callRoute, fetchAuditEntries, teamId} = await createScoredTeam();
  await callRoute(
    'setTeamPenalty',
    {penalty: 1000, reason: 'Attire'},
    {teamId},
  );
  await callRoute('setTeamPenalty', {penalty: 0}, {teamId});
  expect(await fetchAuditEntries('teamPenaltyChanged')).toMatchObject([
    {valueBefore: '0.000', valueAfter: '1.000', reason: 'Attire'},
    {valueBefore: '1.000', valueAfter: '0.000'},
  ]);
});

test("a member must be in one of the ranking's categories", async () => {
  const {categoryIds, createTeam, gymnastIds} = await createCompetition();
  await expect(
    createTeam({categoryIds: [categoryIds[0]], gymnastIds: [gymnastIds[4]]}),
  ).rejects.toMatchObject({
    code: 'TEAM_MEMBER_INELIGIBLE',
    details: {startNo: 5},
  });
});

test('editing a team replaces its members', async () => {
  const {callRoute, gymnastIds, teamId} = await createScoredTeam();
  const expectedIds = gymnastIds.slice(1, 3);
  const program = await callRoute(
    'updateTeam',
    {name: 'Reds', gymnastIds: expectedIds},
    {teamId},
  );
  expect(listMemberIds(program, teamId)).toEqual(expectedIds);
});

test('the gymnasts of a category that a ranking drops leave their teams', async () => {
  const {callRoute, categoryIds, gymnastIds, teamId, teamRankingId} =
    await createScoredTeam();
  const program = await callRoute(
    'updateTeamRanking',
    {
      name: 'Teams',
      categoryIds: [categoryIds[0]],
      countingScoreCount: 2,
      reason: 'Juniors only',
    },
    {teamRankingId},
  );
  expect(listMemberIds(program, teamId)).toEqual(gymnastIds.slice(0, 2));
});

test('teams from clubs leave out guests and gymnasts who have a team', async () => {
  const {callRoute, categoryIds, createTeam, gymnastIds} =
    await createCompetition();
  const {teamRankingId} = await createTeam({
    categoryIds,
    gymnastIds: [gymnastIds[0]],
  });
  await callRoute('updateGymnast', {isGuest: true}, {gymnastId: gymnastIds[1]});
  const {gymnasts, teamRankings} = await callRoute(
    'addClubTeams',
    {},
    {teamRankingId},
  );
  const teamNames = gymnasts.map(
    ({teamId}) => teamRankings[0].teams.find(team => team.id === teamId)?.name,
  );
  expect(teamNames).toEqual([
    'Reds',
    undefined,
    ...gymnasts.slice(2).map(gymnast => gymnast.clubName),
  ]);
});

test("making teams from clubs again puts a late entry into her club's team", async () => {
  const {callRoute, categoryIds, createTeam} = await createCompetition();
  const {teamRankingId} = await createTeam({categoryIds, gymnastIds: []});
  const {
    gymnasts: [clubMate],
  } = await callRoute('addClubTeams', {}, {teamRankingId});
  await callRoute('addGymnast', {
    ...clubMate,
    category: {id: clubMate.categoryId},
    startNo: 99,
    clubName: clubMate.clubName.toUpperCase(),
    teamId: null,
  });
  const {gymnasts} = await callRoute('addClubTeams', {}, {teamRankingId});
  expect(gymnasts.at(-1)).toMatchObject({startNo: 99, teamId: clubMate.teamId});
});

test("another competition's team is not found", async () => {
  const {teamId} = await createScoredTeam();
  const {callRoute} = await createCompetition();
  await expect(callRoute('deleteTeam', {}, {teamId})).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
