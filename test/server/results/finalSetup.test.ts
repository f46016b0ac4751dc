import {RULE_PRESETS} from '@chalkmark/scoring';
import {omit} from 'es-toolkit';
import {afterAll, describe, expect, test} from 'vitest';
import {createSetupCompetition} from '../../support/setupSteps';
import {EXAMPLE_MARKS} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const reason = 'Jury decision';
const CATEGORY_FINAL = {code: 'CATEGORY_FINAL'};

async function createCompetition() {
  const competition = await createSetupCompetition(server, {
    categoryNames: ['Juniors', 'Seniors'],
  });
  await competition.enterMarks(competition.getRoutineKey());
  const [categoryId, otherCategoryId] = competition.categoryIds;
  return {...competition, categoryId, otherCategoryId};
}

async function createFinalCategory() {
  const competition = await createCompetition();
  await competition.finaliseCategory(competition.categoryId);
  return competition;
}

describe('a final category', async () => {
  const {apparatusIds, callRoute, categoryId, gymnastIds, otherCategoryId} =
    await createFinalCategory();

  test.each([
    ['new rules', 'setRules', {ruleSet: RULE_PRESETS.club}, {}],
    ['a second attempt', 'updatePanels', {apparatusIds, attemptCount: 2}, {}],
    ['a new apparatus', 'addApparatus', {name: 'Vault'}, {}],
    [
      'the loss of an apparatus',
      'setCategoryApparatus',
      {apparatusIds: [apparatusIds[0]]},
      {categoryId},
    ],
    [
      'a merge into another',
      'mergeCategory',
      {targetCategoryId: otherCategoryId},
      {categoryId},
    ],
    [
      'a merge from another',
      'mergeCategory',
      {targetCategoryId: categoryId},
      {categoryId: otherCategoryId},
    ],
    [
      'a split',
      'splitCategory',
      {minBirthYear: 2015, olderName: 'A', youngerName: 'B'},
      {categoryId},
    ],
    [
      'a gymnast who moves in',
      'updateGymnast',
      {category: {id: categoryId}},
      {gymnastId: gymnastIds[4]},
    ],
    [
      'a gymnast who moves out',
      'updateGymnast',
      {category: {id: otherCategoryId}},
      {gymnastId: gymnastIds[0]},
    ],
    [
      'a gymnast who becomes a guest',
      'updateGymnast',
      {isGuest: true},
      {gymnastId: gymnastIds[0]},
    ],
  ])(
    'rejects %s, even with a reason',
    async (_change, routeName, body, params) => {
      await expect(
        callRoute(routeName, {...body, reason}, params),
      ).rejects.toMatchObject(CATEGORY_FINAL);
    },
  );

  test('can be renamed', async () => {
    const {categories} = await callRoute(
      'renameCategory',
      {name: 'Youth'},
      {categoryId},
    );
    expect(categories[0]).toMatchObject({name: 'Youth', isFinal: true});
  });
});

test('a reopened category accepts new rules', async () => {
  const {callRoute, categoryId} = await createFinalCategory();
  await callRoute('reopenCategory', {reason}, {categoryId});
  const {categories} = await callRoute('setRules', {
    ruleSet: RULE_PRESETS.club,
    reason,
  });
  expect(categories[0].ruleSet).toEqual(RULE_PRESETS.club);
});

describe("a judge leaves after Final, and a withdrawn gymnast's routine lacks only her mark", () => {
  async function createShrunkPanel() {
    const competition = await createCompetition();
    const routineKey = competition.getRoutineKey(1);
    await competition.enterMarks(routineKey, omit(EXAMPLE_MARKS, ['E2']));
    await competition.callRoute(
      'updateGymnast',
      {isWithdrawn: true},
      routineKey,
    );
    await competition.finaliseCategory(competition.categoryId);
    const {tables: finalTables} = await competition.fetchRanking();
    await competition.callRoute('removePanelField', {field: 'E2'}, routineKey);
    return {...competition, finalTables, routineKey};
  }

  test('the final result does not move', async () => {
    const {fetchRanking, finalTables} = await createShrunkPanel();
    expect((await fetchRanking()).tables).toEqual(finalTables);
  });

  test('the routine does not wait for her mark once the gymnast is reinstated', async () => {
    const {callRoute, categoryId, fetchRoutine, routineKey} =
      await createShrunkPanel();
    await callRoute('reopenCategory', {reason}, {categoryId});
    await callRoute('updateGymnast', {isWithdrawn: false}, routineKey);
    expect((await fetchRoutine(routineKey)).status).toBe('complete');
  });
});

describe('a team ranking whose categories are all final', async () => {
  const {
    callRoute,
    categoryId,
    categoryIds,
    createTeam,
    finaliseCategory,
    gymnastIds,
    otherCategoryId,
  } = await createCompetition();
  await callRoute('setRules', {
    ruleSet: RULE_PRESETS.club,
    categoryIds: [otherCategoryId],
  });
  const team = await createTeam({categoryIds, gymnastIds});
  await finaliseCategory(categoryId);
  await finaliseCategory(otherCategoryId);

  test.each([
    ['a penalty', 'setTeamPenalty', {penalty: 1000}],
    ['other members', 'updateTeam', {name: 'Reds', gymnastIds: []}],
    [
      'another number of counting totals',
      'updateTeamRanking',
      {name: 'Teams', categoryIds, countingScoreCount: 1},
    ],
    [
      'a category order that changes its tie rule',
      'reorderCategories',
      {categoryIds: [otherCategoryId]},
    ],
    ['the deletion of a team', 'deleteTeam', {}],
    ['its own deletion', 'deleteTeamRanking', {}],
  ])('rejects %s', async (_change, routeName, body) => {
    await expect(
      callRoute(routeName, {...body, reason}, team),
    ).rejects.toMatchObject(CATEGORY_FINAL);
  });
});

test('a team ranking with an open category accepts a penalty', async () => {
  const {
    callRoute,
    categoryId,
    categoryIds,
    createTeam,
    finaliseCategory,
    gymnastIds,
  } = await createCompetition();
  const team = await createTeam({categoryIds, gymnastIds});
  await finaliseCategory(categoryId);
  const {teamRankings} = await callRoute(
    'setTeamPenalty',
    {penalty: 1000},
    team,
  );
  expect(teamRankings[0].teams[0].penalty).toBe(1000);
});

test('a team ranking with no teams has no result to protect, and can be deleted after Final', async () => {
  const {callRoute, categoryId} = await createFinalCategory();
  const {teamRankings} = await callRoute('addTeamRanking', {
    name: 'Teams',
    categoryIds: [categoryId],
    countingScoreCount: 2,
  });
  const program = await callRoute(
    'deleteTeamRanking',
    {},
    {teamRankingId: teamRankings[0].id},
  );
  expect(program.teamRankings).toEqual([]);
});
