import {FIELDS, RULE_PRESETS} from '@chalkmark/scoring';
import {omit} from 'es-toolkit';
import {afterAll, describe, expect, test} from 'vitest';
import {createSetupCompetition} from '../../support/setupSteps';
import {createSubmission, EXAMPLE_MARKS} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const REASON = 'Jury decision';
const REASON_REQUIRED = {code: 'REASON_REQUIRED'};
const THREE_JUDGE_FIELDS = ['E1', 'E2', 'E3', 'D'];
/** These total 13.000 by the median and 12.500 by the mean. */
const UNEVEN_MARKS = {E1: 1000, E2: 1000, E3: 2500, D: 4000};
/** These total 12.800 by either method. */
const EVEN_MARKS = {E1: 1200, E2: 1200, E3: 1200, D: 4000};

async function createScoredCompetition() {
  const competition = await createSetupCompetition(server, {
    categoryNames: ['Juniors', 'Seniors'],
    panelFields: THREE_JUDGE_FIELDS,
  });
  const routineKey = competition.getRoutineKey(0);
  await competition.enterMarks(routineKey, UNEVEN_MARKS);
  await competition.enterMarks(competition.getRoutineKey(1), EVEN_MARKS);
  const fetchTotal = async () =>
    (await competition.fetchRoutine(routineKey)).score.total;
  return {...competition, routineKey, fetchTotal};
}

describe('a judge leaves', () => {
  async function createCompetition(marks) {
    const competition = await createSetupCompetition(server);
    const routineKey = competition.getRoutineKey();
    await competition.enterMarks(routineKey, marks);
    await competition.callRoute('removePanelField', {field: 'E2'}, routineKey);
    return {...competition, routineKey};
  }

  test('a routine that has her mark keeps its panel and score', async () => {
    const {fetchRoutine, routineKey} = await createCompetition(EXAMPLE_MARKS);
    expect(await fetchRoutine(routineKey)).toMatchObject({
      panelFields: FIELDS,
      score: {total: 13_150},
    });
  });

  test('a routine that lacked only her mark is ranked at once', async () => {
    const {fetchRanking} = await createCompetition(omit(EXAMPLE_MARKS, ['E2']));
    expect((await fetchRanking()).tables[0].rows[0]).toMatchObject({
      rank: 1,
      total: 13_100,
    });
  });

  test('her mark still counts in a routine that is completed later', async () => {
    const {enterMarks, routineKey} = await createCompetition({
      E2: EXAMPLE_MARKS.E2,
    });
    expect(
      (await enterMarks(routineKey, omit(EXAMPLE_MARKS, ['E2']))).score.total,
    ).toBe(13_150);
  });

  test('a routine follows the smaller panel once her mark is voided', async () => {
    const {callRoute, fetchRoutine, routineKey} =
      await createCompetition(EXAMPLE_MARKS);
    const {revision} = (await fetchRoutine(routineKey)).fields.E2;
    const routine = await callRoute(
      'voidMark',
      {field: 'E2', revision, reason: REASON},
      routineKey,
    );
    expect(routine.score.total).toBe(13_100);
  });

  test('her late mark is rejected', async () => {
    const {createPassApi, routineKey} = await createCompetition({D: 4000});
    const judge = await createPassApi({fields: ['E2']});
    await expect(
      judge.submitMark({body: createSubmission(routineKey, 'E2', 700)}),
    ).rejects.toMatchObject({code: 'FIELD_NOT_IN_PANEL'});
  });
});

describe('a panel grows', () => {
  test('it needs a reason once marks exist', async () => {
    const {apparatusIds, callRoute} = await createScoredCompetition();
    await expect(
      callRoute('updatePanels', {apparatusIds, fields: FIELDS}),
    ).rejects.toMatchObject(REASON_REQUIRED);
  });

  test('a routine that has begun keeps the panel of its first mark', async () => {
    const {apparatusIds, callRoute, enterMarks, getRoutineKey} =
      await createScoredCompetition();
    await enterMarks(getRoutineKey(2), {D: 4000});
    await callRoute('updatePanels', {
      apparatusIds,
      fields: FIELDS,
      reason: REASON,
    });
    expect(
      (await enterMarks(getRoutineKey(2), omit(EVEN_MARKS, ['D']))).status,
    ).toBe('complete');
  });

  test('a new routine waits for the whole new panel', async () => {
    const {apparatusIds, callRoute, enterMarks, getRoutineKey} =
      await createScoredCompetition();
    await callRoute('updatePanels', {
      apparatusIds,
      fields: FIELDS,
      reason: REASON,
    });
    expect((await enterMarks(getRoutineKey(2), EVEN_MARKS)).status).toBe(
      'partial',
    );
  });
});

describe('the number of attempts changes', () => {
  test('a second attempt first shows that scored gymnasts lose their rank', async () => {
    const {apparatusIds, callRoute, gymnastIds} =
      await createScoredCompetition();
    const {impact} = await callRoute('updatePanels', {
      apparatusIds,
      attemptCount: 2,
    }).catch(error => error);
    expect(impact.ranks).toContainEqual(
      expect.objectContaining({
        id: gymnastIds[0],
        apparatusId: apparatusIds[0],
        rankBefore: 1,
        rankAfter: null,
      }),
    );
  });

  test('a removed attempt returns with its marks, scored by the rules of that time', async () => {
    const {apparatusIds, callRoute, enterMarks, fetchRanking, getRoutineKey} =
      await createSetupCompetition(server, {
        panelFields: THREE_JUDGE_FIELDS,
        attemptCount: 2,
      });
    await enterMarks(getRoutineKey(0, 0, 1), EVEN_MARKS);
    await enterMarks(getRoutineKey(0, 0, 2), UNEVEN_MARKS);
    await callRoute('updatePanels', {
      apparatusIds,
      attemptCount: 1,
      reason: REASON,
    });
    expect((await fetchRanking()).tables[0].rows[0].total).toBe(12_800);
    await callRoute('setRules', {ruleSet: RULE_PRESETS.club, reason: REASON});
    await callRoute('updatePanels', {
      apparatusIds,
      attemptCount: 2,
      reason: REASON,
    });
    expect((await fetchRanking()).tables[0].rows[0].total).toBe(12_650);
  });
});

describe('the rule set changes', () => {
  test('without a reason it shows the scores and ranks that would move', async () => {
    const {callRoute, gymnastIds, routineKey} = await createScoredCompetition();
    const {impact} = await callRoute('setRules', {
      ruleSet: RULE_PRESETS.club,
    }).catch(error => error);
    expect(impact.scores).toEqual([
      {...routineKey, totalBefore: 13_000, totalAfter: 12_500},
    ]);
    expect(
      impact.ranks.filter(change => change.apparatusId === null),
    ).toMatchObject([
      {id: gymnastIds[1], rankBefore: 2, rankAfter: 1},
      {id: gymnastIds[0], rankBefore: 1, rankAfter: 2},
    ]);
  });

  test('without a reason it changes nothing', async () => {
    const {callRoute, fetchAuditEntries, fetchRanking} =
      await createScoredCompetition();
    const expectedRanking = await fetchRanking();
    await expect(
      callRoute('setRules', {ruleSet: RULE_PRESETS.club}),
    ).rejects.toMatchObject(REASON_REQUIRED);
    expect(await fetchRanking()).toEqual(expectedRanking);
    expect(await fetchAuditEntries('rulesChanged')).toEqual([]);
  });

  test('with a reason it rescores and audits each changed total', async () => {
    const {callRoute, fetchAuditEntries, fetchTotal} =
      await createScoredCompetition();
    await callRoute('setRules', {ruleSet: RULE_PRESETS.club, reason: REASON});
    expect(await fetchTotal()).toBe(12_500);
    expect(await fetchAuditEntries('scoreRecomputed')).toMatchObject([
      {valueBefore: '13.000', valueAfter: '12.500', reason: REASON},
    ]);
  });

  test('a category with no marks needs no reason', async () => {
    const {callRoute, categoryIds} = await createScoredCompetition();
    const {categories} = await callRoute('setRules', {
      ruleSet: RULE_PRESETS.club,
      categoryIds: [categoryIds[1]],
    });
    expect(categories[1].ruleSet).toEqual(RULE_PRESETS.club);
  });

  test('a gymnast who did not start is no mark, and needs no reason', async () => {
    const {callRoute, getRoutineKey} = await createSetupCompetition(server);
    await callRoute('setOutcome', {outcome: 'didNotStart'}, getRoutineKey());
    const {categories} = await callRoute('setRules', {
      ruleSet: RULE_PRESETS.club,
    });
    expect(categories[0].ruleSet).toEqual(RULE_PRESETS.club);
  });
});

describe('a gymnast moves to another category', () => {
  async function createCompetition() {
    const competition = await createScoredCompetition();
    const categoryId = competition.categoryIds[1];
    const moveGymnast = (body = {}) =>
      competition.callRoute(
        'updateGymnast',
        {category: {id: categoryId}, ...body},
        competition.routineKey,
      );
    return {...competition, categoryId, moveGymnast};
  }

  test('equal rules need no reason, and her score goes along', async () => {
    const {categoryId, fetchRanking, moveGymnast} = await createCompetition();
    await moveGymnast();
    expect((await fetchRanking(categoryId)).tables[0].rows[0].total).toBe(
      13_000,
    );
  });

  test('other rules need a reason and then rescore her', async () => {
    const {callRoute, categoryId, fetchTotal, moveGymnast} =
      await createCompetition();
    await callRoute('setRules', {
      ruleSet: RULE_PRESETS.club,
      categoryIds: [categoryId],
    });
    await expect(moveGymnast()).rejects.toMatchObject(REASON_REQUIRED);
    await moveGymnast({reason: REASON});
    expect(await fetchTotal()).toBe(12_500);
  });

  test('an apparatus that the new category lacks shows as a lost score', async () => {
    const {apparatusIds, callRoute, categoryId, moveGymnast} =
      await createCompetition();
    await callRoute(
      'setCategoryApparatus',
      {apparatusIds: [apparatusIds[1]]},
      {categoryId},
    );
    await expect(moveGymnast()).rejects.toMatchObject({
      impact: {scores: [{totalBefore: 13_000, totalAfter: null}]},
    });
  });
});

describe("a team ranking's rules change", () => {
  test('counting fewer totals first shows the team total that moves', async () => {
    const {callRoute, categoryIds, createTeam, gymnastIds} =
      await createScoredCompetition();
    const team = await createTeam({categoryIds, gymnastIds});
    await expect(
      callRoute(
        'updateTeamRanking',
        {name: 'Teams', categoryIds, countingScoreCount: 1},
        team,
      ),
    ).rejects.toMatchObject({
      impact: {
        ranks: [{id: team.teamId, totalBefore: 25_800, totalAfter: 13_000}],
      },
    });
  });

  test('marks outside its teams need no reason', async () => {
    const {callRoute, categoryIds, createTeam, gymnastIds} =
      await createScoredCompetition();
    const team = await createTeam({
      categoryIds,
      gymnastIds: gymnastIds.slice(4),
    });
    const {teamRankings} = await callRoute(
      'updateTeamRanking',
      {name: 'Teams', categoryIds, countingScoreCount: 1},
      team,
    );
    expect(teamRankings[0].countingScoreCount).toBe(1);
  });

  test('a category order that gives it another tie rule needs a reason', async () => {
    const {callRoute, categoryIds, createTeam, gymnastIds} =
      await createScoredCompetition();
    await callRoute('setRules', {
      ruleSet: RULE_PRESETS.club,
      categoryIds: [categoryIds[1]],
    });
    await createTeam({categoryIds, gymnastIds});
    await expect(
      callRoute('reorderCategories', {categoryIds: [categoryIds[1]]}),
    ).rejects.toMatchObject(REASON_REQUIRED);
  });
});
