import {indexProgram, isRankingFinal, isScopeFinal} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {afterAll, expect, test} from 'vitest';
import {panels} from '../../../backend/src/categories/tables';
import {changeProgram} from '../../../backend/src/program/changeProgram';
import {createResultsCompetition} from '../../support/testResults';
import {startTestServer} from '../../support/testServer';

const FINAL = {screen: true, export: true};
const PROVISIONAL = {screen: false, export: false};

const server = await startTestServer();
afterAll(() => server.close());

async function fetchFinality(competition, rankingId, apparatusId?) {
  const {adminApi, params} = competition;
  const program = indexProgram(await adminApi.getProgram({params}));
  const ranking = await competition.fetchRanking(rankingId);
  const scores = await adminApi.listScores({params});
  return {
    screen: isRankingFinal(program, ranking, apparatusId ?? null),
    export: isScopeFinal(program, {rankingId, apparatusId}, scores),
  };
}

/** The first gymnast's beam routine is disputed. */
async function createDisputedCompetition() {
  const competition = await createResultsCompetition(server, {
    apparatusNames: ['Beam', 'Floor'],
  });
  const {adminApi, params, program} = competition;
  await competition.enterTotal(12_000, 0);
  await adminApi.openDispute({
    params: {...params, ...competition.getRoutineKey()},
    body: {reason: 'Protest'},
  });
  return {
    competition,
    categoryId: program.categories[0].id,
    beamId: program.apparatus[0].id,
    floorId: program.apparatus[1].id,
    closeCompetition: () => adminApi.closeCompetition({params}),
  };
}

test('a dispute keeps its category provisional after Close', async () => {
  const {competition, categoryId, closeCompetition} =
    await createDisputedCompetition();
  await closeCompetition();
  expect(await fetchFinality(competition, categoryId)).toEqual(PROVISIONAL);
});

test('a dispute does not keep another apparatus provisional', async () => {
  const {competition, categoryId, floorId, closeCompetition} =
    await createDisputedCompetition();
  await closeCompetition();
  expect(await fetchFinality(competition, categoryId, floorId)).toEqual(FINAL);
});

test('a dispute on a removed apparatus does not keep its category provisional', async () => {
  const {competition, categoryId, beamId, closeCompetition} =
    await createDisputedCompetition();
  await changeProgram(
    server.context,
    {principal: null, competitionId: competition.id, reason: 'No beam'},
    async ({database}) => {
      await database.delete(panels).where(eq(panels.apparatusId, beamId));
    },
  );
  await closeCompetition();
  expect(await fetchFinality(competition, categoryId)).toEqual(FINAL);
});

test.each([
  {memberIndexes: [0, 1], expected: PROVISIONAL},
  {memberIndexes: [1, 2], expected: FINAL},
])(
  "only a member's dispute keeps a team ranking provisional: members $memberIndexes",
  async ({memberIndexes, expected}) => {
    const {competition, closeCompetition} = await createDisputedCompetition();
    const {id} = await competition.addTeamRanking({Reds: memberIndexes});
    await closeCompetition();
    expect(await fetchFinality(competition, id)).toEqual(expected);
  },
);

/** The team ranking spans one final category and one that has no gymnasts. */
async function createTeamRankingWithEmptyCategory() {
  const competition = await createResultsCompetition(server, {
    categoryNames: ['Under 10', 'Under 12'],
    apparatusNames: ['Beam'],
    gymnastsPerCategory: 1,
  });
  const {adminApi, categoryParams, params, program} = competition;
  await adminApi.deleteGymnast({
    params: {...params, gymnastId: program.gymnasts[1].id},
  });
  const teamRanking = await competition.addTeamRanking({Reds: [0]});
  await competition.enterTotal(12_000, 0);
  await adminApi.finaliseCategory({params: categoryParams});
  return {competition, teamRanking};
}

test('an empty category does not keep a team ranking provisional', async () => {
  const {competition, teamRanking} = await createTeamRankingWithEmptyCategory();
  expect(await fetchFinality(competition, teamRanking.id)).toEqual(FINAL);
});

test('a final team ranking that spans an empty category cannot be changed', async () => {
  const {competition} = await createTeamRankingWithEmptyCategory();
  await expect(
    competition.updateGymnast(0, {teamId: null}),
  ).rejects.toMatchObject({
    code: 'CATEGORY_FINAL',
  });
});
