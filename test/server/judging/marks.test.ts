import {eq} from 'drizzle-orm';
import {afterAll, expect, test} from 'vitest';
import {marks} from '../../../backend/src/marks/tables';
import {loadAuditEntries} from '../../support/databaseRows';
import {
  createSubmission,
  createTestCompetition,
  EXAMPLE_MARKS,
} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const server = await startTestServer();
afterAll(() => server.close());

async function createJudgedCompetition(options) {
  const competition = await createTestCompetition(server, options);
  const judge = await competition.createPassApi();
  const key = competition.getRoutineKey();
  const submitMark = (field, value, overrides) =>
    judge.submitMark({body: createSubmission(key, field, value, overrides)});
  return {competition, judge, key, submitMark};
}

test('a routine is complete once all six fields are sent, also when they arrive together', async () => {
  const {competition, key, submitMark} = await createJudgedCompetition();
  await Promise.all(
    Object.entries(EXAMPLE_MARKS).map(([field, value]) =>
      submitMark(field, value),
    ),
  );
  expect(await competition.fetchRoutine(key)).toMatchObject({
    status: 'complete',
    score: {eDeduction: 750, eScore: 9250, total: 13_150},
  });
});

test('a mark of 0.00 counts as entered', async () => {
  const {submitMark} = await createJudgedCompetition({
    panelFields: ['E1', 'D'],
  });
  await submitMark('E1', 0);
  expect((await submitMark('D', 0)).routine).toMatchObject({
    status: 'complete',
    score: {total: 10_000},
  });
});

test('two sends at once for one field give one success and one conflict', async () => {
  const {submitMark} = await createJudgedCompetition();
  const results = await Promise.allSettled([
    submitMark('E2', 500),
    submitMark('E2', 600),
  ]);
  expect(results.map(result => result.reason?.code ?? 'stored').sort()).toEqual(
    ['ALREADY_SUBMITTED', 'stored'],
  );
});

test('the same mark sent again succeeds and stores nothing new', async () => {
  const {competition, judge, key} = await createJudgedCompetition();
  const body = createSubmission(key, 'D', 4100);
  const receipts = await Promise.all([
    judge.submitMark({body}),
    judge.submitMark({body}),
  ]);
  expect(receipts[1]).toEqual(receipts[0]);
  expect(
    await server.database.$count(
      marks,
      eq(marks.competitionId, competition.id),
    ),
  ).toBe(1);
  expect(await loadAuditEntries(server, competition.id)).toHaveLength(1);
});

test('the same mark sent again succeeds after its gymnast has left the pass', async () => {
  const {competition, key} = await createJudgedCompetition({
    categoryNames: ['Under 10', 'Under 12'],
  });
  const [ownCategory, otherCategory] = competition.program.categories;
  const judge = await competition.createPassApi({
    categoryIds: [ownCategory.id],
  });
  const body = createSubmission(key, 'D', 4100);
  const {mark} = await judge.submitMark({body});
  await competition.adminApi.updateGymnast({
    params: {...competition.params, gymnastId: key.gymnastId},
    body: {category: {id: otherCategory.id}},
  });
  expect(await judge.submitMark({body})).toEqual({mark, routine: null});
});

test('a known id with other content is rejected', async () => {
  const {submitMark} = await createJudgedCompetition();
  const {mark} = await submitMark('D', 4100);
  await expect(submitMark('D', 4200, {id: mark.id})).rejects.toMatchObject({
    code: 'MARK_ID_REUSED',
  });
});

test("a mark that was queued is audited with the device's time", async () => {
  const {competition, submitMark} = await createJudgedCompetition();
  await submitMark('E1', 500, {
    wasQueued: true,
    clientCreatedAt: '2020-01-01T10:00:00.000Z',
  });
  expect(await loadAuditEntries(server, competition.id)).toMatchObject([
    {action: 'markQueued', deviceTime: new Date('2020-01-01T10:00:00Z')},
    {action: 'markSent', valueAfter: '0.50'},
  ]);
});

test.each([
  ['E1', '0.52'],
  ['E1', '10.05'],
  ['D', '20.01'],
  ['NS', '-0.10'],
])('%s = %s is rejected with the name of the input', async (field, value) => {
  const {judge, key} = await createJudgedCompetition();
  const response = await fetch(`${server.url}/marks`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${judge.token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(createSubmission(key, field, value)),
  });
  expect({status: response.status, ...(await response.json())}).toMatchObject({
    status: 400,
    code: 'INVALID_INPUT',
    field: 'value',
  });
});

test('a judge cannot write a field outside her pass', async () => {
  const {competition, key} = await createJudgedCompetition();
  const judge = await competition.createPassApi({fields: ['E2']});
  await expect(
    judge.submitMark({body: createSubmission(key, 'E1', 500)}),
  ).rejects.toMatchObject({code: 'FORBIDDEN'});
});

test('a judge cannot mark a category outside her pass', async () => {
  const {competition, key} = await createJudgedCompetition({
    categoryNames: ['Boys', 'Girls'],
  });
  const judge = await competition.createPassApi({
    categoryIds: [competition.program.categories[1].id],
  });
  await expect(
    judge.submitMark({body: createSubmission(key, 'E1', 500)}),
  ).rejects.toMatchObject({code: 'FORBIDDEN'});
});

test("a judge's events hold another judge's value only once the routine is complete", async () => {
  const {competition, key, submitMark} = await createJudgedCompetition({
    panelFields: ['E1', 'D'],
  });
  const dJudge = await competition.createPassApi({fields: ['D']});
  const socket = await openTestSocket(server.url, dJudge.token, competition.id);
  await submitMark('E1', 1800);
  await dJudge.submitMark({body: createSubmission(key, 'D', 4100)});
  await expect
    .poll(() =>
      socket
        .listEvents('mark.state')
        .map(event => event.routine.fields.E1.value),
    )
    .toEqual([null, 1800]);
});

test('a viewer receives the completed score and the ranking change, and no single marks', async () => {
  const {competition, submitMark} = await createJudgedCompetition({
    panelFields: ['E1', 'D'],
  });
  const viewer = await competition.createPassApi({role: 'viewer'});
  const socket = await openTestSocket(server.url, viewer.token, competition.id);
  await submitMark('E1', 1800);
  await submitMark('D', 4100);
  await expect
    .poll(() => socket.events)
    .toMatchObject([
      {type: 'score.updated', score: {score: {total: 12_300}}},
      {type: 'ranking.changed', version: 1},
    ]);
});
