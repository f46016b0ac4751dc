import {eq} from 'drizzle-orm';
import {afterAll, expect, test} from 'vitest';
import {closeCompetition} from '../../../backend/src/competitions/lifecycle';
import {competitions} from '../../../backend/src/competitions/tables';
import {signInPassClient} from '../../../dev/apiClient';
import {loadAuditEntries} from '../../support/databaseRows';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const server = await startTestServer();
afterAll(() => server.close());

const body = {reason: 'Closed too early'};

test('a competition with no passes can go live, because it can run from paper', async () => {
  const {adminApi, params} = await createTestCompetition(server, {
    status: 'draft',
  });
  const {competition} = await adminApi.startCompetition({params});
  expect(competition.status).toBe('live');
});

test.each([
  [{gymnastsPerCategory: 0}, 'COMPETITION_HAS_NO_GYMNASTS'],
  [{apparatusNames: []}, 'COMPETITION_HAS_NO_APPARATUS'],
  [{status: 'live'}, 'COMPETITION_NOT_DRAFT'],
  [{status: 'closed'}, 'COMPETITION_READ_ONLY'],
])('a competition with %j cannot go live', async (options, code) => {
  const {adminApi, params} = await createTestCompetition(server, {
    status: 'draft',
    ...options,
  });
  await expect(adminApi.startCompetition({params})).rejects.toMatchObject({
    code,
  });
});

test('a draft cannot be closed', async () => {
  const {adminApi, params} = await createTestCompetition(server, {
    status: 'draft',
  });
  await expect(adminApi.closeCompetition({params})).rejects.toMatchObject({
    code: 'COMPETITION_NOT_STARTED',
  });
});

test('a draft cannot go live by being reopened', async () => {
  const {adminApi, params} = await createTestCompetition(server, {
    status: 'draft',
  });
  await expect(
    adminApi.reopenCompetition({params, body}),
  ).rejects.toMatchObject({code: 'COMPETITION_STILL_OPEN'});
});

test.each(['judge', 'viewer'])(
  'closing closes the socket of a %s',
  async role => {
    const {id, adminApi, params, createPassApi} =
      await createTestCompetition(server);
    const {token} = await createPassApi({role});
    const {closed} = await openTestSocket(server.url, token, id);
    await adminApi.closeCompetition({params});
    expect(await closed).toMatchObject({reason: 'COMPETITION_CLOSED'});
  },
);

test('the server can close a competition by itself', async () => {
  const {id} = await createTestCompetition(server);
  await closeCompetition(server.context, {principal: null, competitionId: id});
  expect(await loadAuditEntries(server, id)).toMatchObject([
    {action: 'competitionClosed', actorId: null},
  ]);
});

test('a reopened competition accepts marks again', async () => {
  const {adminApi, params, createPass, getRoutineKey} =
    await createTestCompetition(server, {status: 'closed'});
  await adminApi.reopenCompetition({params, body});
  const judge = await signInPassClient(server.url, await createPass());
  const submission = createSubmission(getRoutineKey(), 'D', 4000);
  expect(await judge.submitMark({body: submission})).toMatchObject({
    mark: {id: submission.id},
  });
});

test('reopening audits its reason', async () => {
  const {id, adminApi, params} = await createTestCompetition(server, {
    status: 'closed',
  });
  await adminApi.reopenCompetition({params, body});
  expect(await loadAuditEntries(server, id)).toMatchObject([
    {action: 'competitionReopened', ...body},
  ]);
});

test('a competition that was anonymised on closing never reopens', async () => {
  const {id, adminApi, params} = await createTestCompetition(server);
  await server.database
    .update(competitions)
    .set({isAnonymisationPending: true})
    .where(eq(competitions.id, id));
  await adminApi.closeCompetition({params});
  await expect(
    adminApi.reopenCompetition({params, body}),
  ).rejects.toMatchObject({code: 'COMPETITION_ANONYMISED'});
});
