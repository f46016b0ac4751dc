import {RULE_PRESETS} from '@chalkmark/scoring';
import {afterAll, describe, expect, test} from 'vitest';
import {
  createSetupCompetition,
  listIds,
  listNames,
} from '../../support/setupSteps';
import {createSubmission} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

/** The gymnasts of the first category were born in 2014, 2015, 2016 and 2014. */
function createCompetition() {
  return createSetupCompetition(server, {
    categoryNames: ['Under 12', 'Under 14'],
  });
}

const SPLIT = {
  minBirthYear: 2015,
  olderName: 'Under 12',
  youngerName: 'Under 11',
};

test('a new category gets the rules and panels that the competition uses', async () => {
  const {callRoute, program} = await createSetupCompetition(server, {
    ruleSet: RULE_PRESETS.club,
    panelFields: ['E1', 'E2', 'D'],
  });
  const {categories} = await callRoute('addCategory', {name: 'Seniors'});
  expect(categories[1]).toMatchObject({
    name: 'Seniors',
    ruleSet: RULE_PRESETS.club,
    panels: program.categories[0].panels,
  });
});

test('two categories cannot have one name', async () => {
  const {callRoute, categoryIds} = await createCompetition();
  await expect(
    callRoute(
      'renameCategory',
      {name: 'under  14'},
      {categoryId: categoryIds[0]},
    ),
  ).rejects.toMatchObject({code: 'NAME_TAKEN'});
});

test('categories that a new order leaves out go last', async () => {
  const {callRoute, categoryIds} = await createCompetition();
  const {categories} = await callRoute('reorderCategories', {
    categoryIds: [categoryIds[1]],
  });
  expect(listNames(categories)).toEqual(['Under 14', 'Under 12']);
});

test('rules that are applied to all categories are audited for each', async () => {
  const {callRoute, fetchAuditEntries} = await createCompetition();
  await callRoute('setRules', {ruleSet: RULE_PRESETS.club});
  const entries = await fetchAuditEntries('rulesChanged');
  expect(entries.map(entry => JSON.parse(entry.valueAfter))).toEqual([
    RULE_PRESETS.club,
    RULE_PRESETS.club,
  ]);
});

describe('deleting', () => {
  async function createEmptyCategory() {
    const competition = await createCompetition();
    const {categories} = await competition.callRoute('addCategory', {
      name: 'Seniors',
    });
    return {...competition, categoryId: categories[2].id};
  }

  test('a category with gymnasts cannot be deleted', async () => {
    const {callRoute, categoryIds} = await createCompetition();
    await expect(
      callRoute('deleteCategory', {}, {categoryId: categoryIds[0]}),
    ).rejects.toMatchObject({code: 'CATEGORY_NOT_EMPTY'});
  });

  test('a pass whose only category is deleted is revoked', async () => {
    const {callRoute, categoryId, createPass, fetchPass} =
      await createEmptyCategory();
    const pass = await createPass({categoryIds: [categoryId]});
    await callRoute('deleteCategory', {}, {categoryId});
    expect(await fetchPass(pass.id)).toMatchObject({revoked: true});
  });

  test('a pass keeps its other categories', async () => {
    const {callRoute, categoryId, categoryIds, createPass, fetchPass} =
      await createEmptyCategory();
    const pass = await createPass({categoryIds: [categoryId, ...categoryIds]});
    await callRoute('deleteCategory', {}, {categoryId});
    expect(await fetchPass(pass.id)).toMatchObject({
      revoked: false,
      categoryIds,
    });
  });

  test('a team ranking goes with its only category', async () => {
    const {callRoute, categoryId, createTeam} = await createEmptyCategory();
    await createTeam({categoryIds: [categoryId], gymnastIds: []});
    expect(
      (await callRoute('deleteCategory', {}, {categoryId})).teamRankings,
    ).toEqual([]);
  });
});

describe('merging', () => {
  async function createMergeableCompetition() {
    const competition = await createCompetition();
    const [sourceId, targetId] = competition.categoryIds;
    const mergeCategories = () =>
      competition.callRoute(
        'mergeCategory',
        {targetCategoryId: targetId},
        {categoryId: sourceId},
      );
    return {...competition, sourceId, targetId, mergeCategories};
  }

  test('merged gymnasts keep their marks and are ranked together', async () => {
    const {
      enterMarks,
      fetchRanking,
      getRoutineKey,
      gymnastIds,
      mergeCategories,
      targetId,
    } = await createMergeableCompetition();
    await enterMarks(getRoutineKey());
    await mergeCategories();
    const {rows} = (await fetchRanking(targetId)).tables[0];
    expect(rows).toHaveLength(8);
    expect(rows[0]).toMatchObject({id: gymnastIds[0], rank: 1, total: 13_150});
  });

  test('passes name the target once in place of the merged category', async () => {
    const {createPass, fetchPass, mergeCategories, sourceId, targetId} =
      await createMergeableCompetition();
    const sourcePass = await createPass({categoryIds: [sourceId]});
    const sharedPass = await createPass({categoryIds: [sourceId, targetId]});
    await mergeCategories();
    expect((await fetchPass(sourcePass.id)).categoryIds).toEqual([targetId]);
    expect((await fetchPass(sharedPass.id)).categoryIds).toEqual([targetId]);
  });

  test('a team keeps its total', async () => {
    const {
      createTeam,
      enterMarks,
      fetchRanking,
      getRoutineKey,
      gymnastIds,
      mergeCategories,
      sourceId,
    } = await createMergeableCompetition();
    const {teamRankingId} = await createTeam({
      categoryIds: [sourceId],
      gymnastIds: [gymnastIds[0]],
    });
    await enterMarks(getRoutineKey());
    await mergeCategories();
    expect((await fetchRanking(teamRankingId)).tables[0].rows[0].total).toBe(
      13_150,
    );
  });

  test('results that were held back stay held back', async () => {
    const {callRoute, mergeCategories, sourceId} =
      await createMergeableCompetition();
    await callRoute(
      'setCategoryHeldBack',
      {isHeldBack: true},
      {categoryId: sourceId},
    );
    expect((await mergeCategories()).categories).toMatchObject([
      {isHeldBack: true},
    ]);
  });

  test('a category cannot be merged into itself', async () => {
    const {callRoute, sourceId} = await createMergeableCompetition();
    await expect(
      callRoute(
        'mergeCategory',
        {targetCategoryId: sourceId},
        {categoryId: sourceId},
      ),
    ).rejects.toMatchObject({code: 'INVALID_INPUT'});
  });
});

describe('splitting', () => {
  async function createSplittableCompetition() {
    const competition = await createCompetition();
    const [categoryId] = competition.categoryIds;
    const splitCategory = (overrides = {}) =>
      competition.callRoute(
        'splitCategory',
        {...SPLIT, ...overrides},
        {categoryId},
      );
    return {...competition, categoryId, splitCategory};
  }

  test('the younger gymnasts move to a new category right after the old one', async () => {
    const {splitCategory} = await createSplittableCompetition();
    const {categories, gymnasts} = await splitCategory();
    expect(listNames(categories)).toEqual(['Under 12', 'Under 11', 'Under 14']);
    expect(
      gymnasts
        .filter(gymnast => gymnast.categoryId === categories[1].id)
        .map(gymnast => gymnast.birthYear),
    ).toEqual([2015, 2016]);
  });

  test("the category's judge can still mark the younger gymnasts", async () => {
    const {categoryId, createPassApi, getRoutineKey, splitCategory} =
      await createSplittableCompetition();
    const judge = await createPassApi({categoryIds: [categoryId]});
    await splitCategory();
    const {routine} = await judge.submitMark({
      body: createSubmission(getRoutineKey(1), 'D', 4000),
    });
    expect(routine.status).toBe('partial');
  });

  test('a team ranking spans both parts, and needs no reason for it after marks', async () => {
    const {
      categoryId,
      createTeam,
      enterMarks,
      getRoutineKey,
      gymnastIds,
      splitCategory,
    } = await createSplittableCompetition();
    await createTeam({categoryIds: [categoryId], gymnastIds: [gymnastIds[1]]});
    await enterMarks(getRoutineKey(1));
    const {categories, teamRankings} = await splitCategory();
    expect(teamRankings[0].categoryIds.sort()).toEqual(
      listIds(categories.slice(0, 2)).sort(),
    );
  });

  test('both parts of a held-back category are held back', async () => {
    const {callRoute, categoryId, splitCategory} =
      await createSplittableCompetition();
    await callRoute('setCategoryHeldBack', {isHeldBack: true}, {categoryId});
    expect(
      (await splitCategory()).categories.map(category => category.isHeldBack),
    ).toEqual([true, true, false]);
  });

  test('a split that leaves one part empty is rejected', async () => {
    const {splitCategory} = await createSplittableCompetition();
    await expect(splitCategory({minBirthYear: 2014})).rejects.toMatchObject({
      code: 'SPLIT_PART_EMPTY',
    });
  });
});
