import {and, eq, ne} from 'drizzle-orm';
import {afterAll, expect, test} from 'vitest';
import {auditEntries} from '../../../backend/src/audit/tables';
import {createSubmission} from '../../support/testCompetition';
import {createResultsCompetition} from '../../support/testResults';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function createCompetition(totals, options = {}) {
  const competition = await createResultsCompetition(server, {
    apparatusNames: ['Beam'],
    gymnastsPerCategory: 2,
    ...options,
  });
  const {adminApi, categoryParams: params} = competition;
  await competition.enterTotals(totals);
  return {
    ...competition,
    finaliseCategory: () => adminApi.finaliseCategory({params}),
    reopenCategory: reason => adminApi.reopenCategory({params, body: {reason}}),
    setRemainingDidNotStart: () => adminApi.setRemainingDidNotStart({params}),
    openDispute: () =>
      adminApi.openDispute({
        params: {...competition.params, ...competition.getRoutineKey()},
        body: {reason: 'Protest'},
      }),
  };
}

function listAuditEntries(competition) {
  return server.database
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.competitionId, competition.id),
        ne(auditEntries.action, 'markEntered'),
      ),
    )
    .orderBy(auditEntries.id);
}

test('a category becomes final while another is still unfinished', async () => {
  const competition = await createCompetition([12_000, 13_000], {
    categoryNames: ['Under 10', 'Under 12'],
  });
  const {categories} = await competition.finaliseCategory();
  expect(categories.map(category => category.isFinal)).toEqual([true, false]);
});

test('an unfinished routine blocks the final result', async () => {
  const competition = await createCompetition([12_000]);
  await expect(competition.finaliseCategory()).rejects.toMatchObject({
    code: 'CATEGORY_UNFINISHED',
    details: {count: 1},
  });
});

test('a missing second vault blocks the final result', async () => {
  const competition = await createCompetition([12_000, 13_000], {
    attemptCount: 2,
  });
  await expect(competition.finaliseCategory()).rejects.toMatchObject({
    details: {count: 2},
  });
});

test('a disputed routine blocks the final result', async () => {
  const competition = await createCompetition([12_000, 13_000]);
  await competition.openDispute();
  await expect(competition.finaliseCategory()).rejects.toMatchObject({
    code: 'CATEGORY_UNFINISHED',
  });
});

test('a withdrawn gymnast does not block the final result', async () => {
  const competition = await createCompetition([12_000]);
  await competition.updateGymnast(1, {isWithdrawn: true});
  expect((await competition.finaliseCategory()).categories[0].isFinal).toBe(
    true,
  );
});

test('a draft has no final result', async () => {
  const competition = await createCompetition([], {
    status: 'draft',
    gymnastsPerCategory: 0,
  });
  await expect(competition.finaliseCategory()).rejects.toMatchObject({
    code: 'COMPETITION_NOT_STARTED',
  });
});

test('a final result accepts no correction and no dispute', async () => {
  const competition = await createCompetition([12_000, 13_000]);
  await competition.finaliseCategory();
  await expect(competition.enterTotal(14_000, 0)).rejects.toMatchObject({
    code: 'CATEGORY_FINAL',
  });
  await expect(competition.openDispute()).rejects.toMatchObject({
    code: 'CATEGORY_FINAL',
  });
});

test('of a dispute and a finalisation at the same time, exactly one succeeds', async () => {
  const competition = await createCompetition([12_000, 13_000]);
  const results = await Promise.allSettled([
    competition.openDispute(),
    competition.finaliseCategory(),
  ]);
  expect(results.map(result => result.status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('a reopened result can be corrected', async () => {
  const competition = await createCompetition([12_000, 13_000]);
  await competition.finaliseCategory();
  await competition.reopenCategory('Protest');
  await competition.enterTotal(14_000, 0);
  const {tables} = await competition.fetchRanking();
  expect(tables[0].rows.map(row => row.total)).toEqual([14_000, 13_000]);
});

test('reopening requires a reason', async () => {
  const {adminApi, categoryParams} = await createCompetition([]);
  const response = await fetch(
    `${server.url}/competitions/${categoryParams.competitionId}/categories/${categoryParams.categoryId}/reopening`,
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${adminApi.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({reason: ' '}),
    },
  );
  expect(await response.json()).toMatchObject({
    code: 'INVALID_INPUT',
    field: 'reason',
  });
});

test('finalising and reopening are audited once, also when the requests are repeated', async () => {
  const competition = await createCompetition([12_000, 13_000]);
  await competition.finaliseCategory();
  await competition.finaliseCategory();
  await competition.reopenCategory('Protest');
  await competition.reopenCategory('Protest');
  expect(await listAuditEntries(competition)).toMatchObject([
    {action: 'categoryFinalised'},
    {action: 'categoryReopened', reason: 'Protest'},
  ]);
});

test("another competition's category is not found", async () => {
  const [own, other] = await Promise.all([
    createCompetition([]),
    createCompetition([12_000, 13_000]),
  ]);
  await expect(
    own.adminApi.finaliseCategory({
      params: {...other.categoryParams, ...own.params},
    }),
  ).rejects.toMatchObject({code: 'NOT_FOUND'});
});

test('marking the rest as did not start spares routines with marks and other categories', async () => {
  const competition = await createCompetition([12_000], {
    gymnastsPerCategory: 3,
    categoryNames: ['Under 10', 'Under 12'],
  });
  await competition.enterMarks(competition.getRoutineKey(1), {D: 3000});
  await competition.setRemainingDidNotStart();
  const {tables} = await competition.fetchRanking();
  expect(tables[0].rows.map(row => row.status)).toEqual([
    'ranked',
    'incomplete',
    'didNotStart',
  ]);
  expect(await listAuditEntries(competition)).toMatchObject([
    {
      action: 'outcomeChanged',
      ...competition.getRoutineKey(2),
      valueAfter: 'didNotStart',
    },
  ]);
});

test('a queued mark does not undo did not start', async () => {
  const competition = await createCompetition([]);
  const judge = await competition.createPassApi();
  await competition.setRemainingDidNotStart();
  await expect(
    judge.submitMark({
      body: createSubmission(competition.getRoutineKey(), 'D', 3000),
    }),
  ).rejects.toMatchObject({code: 'ROUTINE_NOT_JUDGED'});
});
