import {afterAll, expect, test} from 'vitest';
import {createScoredRoutine} from '../../support/scoredRoutine';
import {EXAMPLE_MARKS} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const FORBIDDEN = {code: 'FORBIDDEN'};
const PANEL_HEAD_ROUTES = [
  'unlockField',
  'setOutcome',
  'openDispute',
  'denyUnlockRequest',
];
const ADMIN_ROUTES = [
  'voidMark',
  'enterMarks',
  'moveMarks',
  'swapMarks',
  'resolveDispute',
];

/** Returns a body that is valid for every correction route. */
function createBody(transfer) {
  return {
    ...transfer,
    field: 'E2',
    revision: 0,
    outcome: 'zero',
    resolution: 'upheld',
    marks: [{field: 'D', value: 3000, revision: 0, shouldReplace: true}],
  };
}

test.each(PANEL_HEAD_ROUTES)(
  'a panel head may call %s on her own apparatus only',
  async routeName => {
    const {competition, judge, key, transfer, correct} =
      await createScoredRoutine(server);
    const api = await competition.createPassApi({
      role: 'panelHead',
      fields: ['D'],
    });
    const body = createBody(transfer);
    await correct('requestUnlock', body, {api: judge});
    const routineKey = competition.getRoutineKey(0, 1);
    await expect(
      correct(routeName, body, {api, routineKey}),
    ).rejects.toMatchObject(FORBIDDEN);
    await expect(correct(routeName, body, {api})).resolves.toMatchObject(key);
  },
);

test("a panel head may make none of the administrator's corrections", async () => {
  const {competition, transfer, correct} = await createScoredRoutine(server);
  const api = await competition.createPassApi({role: 'panelHead'});
  for (const routeName of ADMIN_ROUTES) {
    await expect(
      correct(routeName, createBody(transfer), {api}),
      routeName,
    ).rejects.toMatchObject(FORBIDDEN);
  }
});

test('a panel head reads routine details only on her apparatus and in her categories', async () => {
  const {competition, key, fetchDetail} = await createScoredRoutine(
    server,
    EXAMPLE_MARKS,
    {
      categoryNames: ['Girls', 'Boys'],
      gymnastsPerCategory: 1,
    },
  );
  const categoryIds = [competition.program.categories[0].id];
  const api = await competition.createPassApi({role: 'panelHead', categoryIds});
  expect((await fetchDetail(key, api)).marks).toHaveLength(6);
  await expect(
    fetchDetail(competition.getRoutineKey(0, 1), api),
  ).rejects.toMatchObject(FORBIDDEN);
  await expect(
    fetchDetail(competition.getRoutineKey(1, 0), api),
  ).rejects.toMatchObject(FORBIDDEN);
});

test("a judge cannot request the unlock of another judge's field", async () => {
  const {competition, correct} = await createScoredRoutine(server);
  const api = await competition.createPassApi({fields: ['E1']});
  await expect(
    correct('requestUnlock', {field: 'E2', revision: 0}, {api}),
  ).rejects.toMatchObject(FORBIDDEN);
});

async function createFinalRoutine() {
  const fixture = await createScoredRoutine(server, EXAMPLE_MARKS, {
    apparatusNames: ['Floor'],
    categoryNames: ['Girls', 'Boys'],
    gymnastsPerCategory: 1,
  });
  const {adminApi, params, program} = fixture.competition;
  await adminApi.finaliseCategory({
    params: {...params, categoryId: program.categories[0].id},
  });
  return fixture;
}

test('a final result rejects every correction', async () => {
  const {transfer, correct} = await createFinalRoutine();
  for (const routeName of [...PANEL_HEAD_ROUTES, ...ADMIN_ROUTES]) {
    await expect(
      correct(routeName, createBody(transfer)),
      routeName,
    ).rejects.toMatchObject({code: 'CATEGORY_FINAL'});
  }
});

test('marks cannot be swapped into a final result', async () => {
  const {competition, key, transfer, correct} = await createFinalRoutine();
  const {version} = await competition.enterMarks(transfer.target);
  await expect(
    correct('swapMarks', {version, target: key}, {routineKey: transfer.target}),
  ).rejects.toMatchObject({code: 'CATEGORY_FINAL'});
});
