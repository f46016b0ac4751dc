import {PREVIEW_GYMNAST_COUNT} from '@chalkmark/contract';
import {afterAll, expect, test} from 'vitest';
import {createScoredRoutine, REASON} from '../../support/scoredRoutine';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const E2_REVISION = {field: 'E2', revision: 0};

async function createRejectedMark(value = 900) {
  const fixture = await createScoredRoutine(server);
  const body = createSubmission(fixture.key, 'E2', value);
  await expect(fixture.judge.submitMark({body})).rejects.toThrow(
    'ALREADY_SUBMITTED',
  );
  return {...fixture, markId: body.id};
}

test('a dispute is listed until it is resolved', async () => {
  const {key, correct, fetchDashboard} = await createScoredRoutine(server);
  await correct('openDispute');
  expect((await fetchDashboard()).disputes).toMatchObject([
    {...key, reason: REASON, actor: {role: 'admin'}},
  ]);
  await correct('resolveDispute', {resolution: 'rejected'});
  expect((await fetchDashboard()).disputes).toEqual([]);
});

test.each(['unlockField', 'denyUnlockRequest', 'voidMark'])(
  'an unlock request is listed once, until %s answers it',
  async routeName => {
    const {judge, correct, fetchDashboard} = await createScoredRoutine(server);
    await correct('requestUnlock', E2_REVISION, {api: judge});
    await correct('requestUnlock', E2_REVISION, {api: judge});
    expect((await fetchDashboard()).unlockRequests).toMatchObject([
      {field: 'E2', actor: {name: 'Eva'}, currentEntry: {value: 700}},
    ]);
    await correct(routeName, E2_REVISION);
    expect((await fetchDashboard()).unlockRequests).toEqual([]);
  },
);

test('a rejected mark is listed beside the value that its field holds', async () => {
  const {fetchDashboard} = await createRejectedMark();
  expect((await fetchDashboard()).rejectedMarks).toMatchObject([
    {
      field: 'E2',
      value: 900,
      errorCode: 'ALREADY_SUBMITTED',
      actor: {name: 'Eva'},
      currentEntry: {value: 700},
    },
  ]);
});

test('a rejected mark is not listed if its field holds the same value', async () => {
  const {fetchDashboard} = await createRejectedMark(700);
  expect((await fetchDashboard()).rejectedMarks).toEqual([]);
});

test('a rejected mark whose value was entered does not return after a later correction', async () => {
  const {competition, key, fetchDashboard} = await createRejectedMark();
  await competition.enterMarks(key, {E2: 900});
  await competition.enterMarks(key, {E2: 600});
  expect((await fetchDashboard()).rejectedMarks).toEqual([]);
});

test('a dismissed mark is no longer listed', async () => {
  const {competition, markId, fetchDashboard} = await createRejectedMark();
  await competition.adminApi.dismissRejectedMark({
    params: {...competition.params, markId},
  });
  expect((await fetchDashboard()).rejectedMarks).toEqual([]);
});

test("another competition's rejected mark cannot be dismissed", async () => {
  const {markId} = await createRejectedMark();
  const {adminApi, params} = await createTestCompetition(server);
  await expect(
    adminApi.dismissRejectedMark({params: {...params, markId}}),
  ).rejects.toMatchObject({code: 'NOT_FOUND'});
});

test('a routine detail names the author of each current mark', async () => {
  const {competition, key, fetchDetail} = await createScoredRoutine(server, {
    E1: 500,
    D: 4000,
  });
  await competition.enterMarks(key, {D: 4100});
  const {marks} = await fetchDetail();
  expect(
    Object.fromEntries(marks.map(mark => [mark.field, mark.actor.role])),
  ).toEqual({E1: 'judge', D: 'admin'});
});

test('the score preview covers only the first gymnasts', async () => {
  const competition = await createTestCompetition(server, {
    gymnastsPerCategory: PREVIEW_GYMNAST_COUNT + 1,
  });
  const {adminApi, params, program, getRoutineKey} = competition;
  await competition.enterMarks(getRoutineKey(0));
  await competition.enterMarks(getRoutineKey(PREVIEW_GYMNAST_COUNT));
  expect(await adminApi.getScorePreview({params})).toMatchObject({
    gymnastIds: program.gymnasts.slice(0, -1).map(({id}) => id),
    scores: [getRoutineKey(0)],
  });
});
