import {eq} from 'drizzle-orm';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {auditEntries} from '../../backend/src/audit/tables';
import {FaultProxy} from '../../dev/faults/FaultProxy';
import {SeededRandom} from '../../dev/SeededRandom';
import {createTestCompetition} from '../support/testCompetition';
import {startTestDevice} from '../support/testDevice';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function startJudge(serverUrl = server.url) {
  const competition = await createTestCompetition(server);
  const pass = await competition.createPass();
  async function listSentValues() {
    const entries = await server.database
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.competitionId, competition.id))
      .orderBy(auditEntries.id);
    return entries
      .filter(entry => entry.action === 'markSent')
      .map(entry => entry.valueAfter);
  }
  return {
    competition,
    pass,
    listSentValues,
    ...(await startTestDevice(serverUrl, competition, pass)),
  };
}

async function startOfflineJudge(...queuedValues) {
  const judge = await startJudge();
  judge.network.isDown = true;
  for (const [index, value] of queuedValues.entries()) {
    await judge.enqueueMark(index, value);
  }
  return judge;
}

describe('storage', () => {
  test('a mark is not shown as queued before it is stored', async () => {
    const judge = await startOfflineJudge();
    const enqueuing = judge.enqueueMark(0, 500);
    expect(judge.listMarks()).toEqual([]);
    await enqueuing;
    expect(judge.listMarks()).toMatchObject([{status: 'queued', value: 500}]);
  });

  test('a failed write is reported and queues nothing', async () => {
    const judge = await startJudge();
    judge.device.storageQuota = 0;
    await expect(judge.enqueueMark(0, 500)).rejects.toMatchObject({
      code: 'STORAGE_FAILED',
    });
    expect(judge.listMarks()).toEqual([]);
  });

  test('marks survive a kill and are then sent in order', async () => {
    const judge = await startOfflineJudge(300, 200, 100);
    await judge.device.launchApp();
    judge.network.isDown = false;
    await expect.poll(judge.listSentValues).toEqual(['0.30', '0.20', '0.10']);
  });

  test("another pass's offline cache gives way to a mark", async () => {
    const judge = await startOfflineJudge();
    judge.device.storageQuota = 100_000;
    judge.device.storedItems.set(
      'chalkmark:routines:other-pass',
      'x'.repeat(100_000),
    );
    await judge.enqueueMark(0, 500);
    expect(judge.listMarks()).toMatchObject([{status: 'queued', value: 500}]);
  });

  test('a mark confirmed after sign-out is not reported as queued', async () => {
    const judge = await startJudge();
    await judge.device.client.session.signOut();
    await expect(judge.enqueueMark(0, 500)).rejects.toMatchObject({
      code: 'SESSION_ENDED',
    });
  });
});

describe('a corrupt profile', () => {
  const CORRUPT_PROFILE = '{"marks":';

  async function signInOverCorruptProfile() {
    const judge = await startJudge();
    const {device, pass} = judge;
    device.killApp();
    device.storedItems.set(
      `chalkmark:profile:${pass.id}@${server.url}`,
      CORRUPT_PROFILE,
    );
    await (await device.launchApp()).session.signInPass(pass);
    return judge;
  }

  test('does not block its judge', async () => {
    const judge = await signInOverCorruptProfile();
    await judge.enqueueMark(0, 500);
    await expect.poll(judge.listSentValues).toEqual(['0.50']);
  });

  test('stays on the device', async () => {
    const {device} = await signInOverCorruptProfile();
    expect([...device.storedItems.values()]).toContain(CORRUPT_PROFILE);
  });

  test("does not hide another pass's marks", async () => {
    const {device} = await startOfflineJudge(500);
    await device.client.session.signOut();
    device.storedItems.set('chalkmark:profile:other-pass', CORRUPT_PROFILE);
    expect(await device.client.markQueue.listOrphanedQueues()).toMatchObject([
      {marks: [{value: 500}]},
    ]);
  });
});

describe('editing', () => {
  test('a mark that has not been attempted is replaced', async () => {
    const judge = await startOfflineJudge(100, 200);
    await judge.enqueueMark(1, 250);
    judge.network.isDown = false;
    await expect.poll(judge.listSentValues).toEqual(['0.10', '0.25']);
  });

  test('a mark that has been attempted is locked', async () => {
    const judge = await startOfflineJudge(100);
    await expect(judge.enqueueMark(0, 150)).rejects.toMatchObject({
      code: 'ALREADY_SUBMITTED',
    });
  });
});

test.each(['loginPage', 'badGateway', 'dropResponse'])(
  'a mark is stored once after the fault %s',
  async fault => {
    const proxy = new FaultProxy(
      () => [Number(new URL(server.url).port)],
      new SeededRandom(1),
    );
    onTestFinished(() => proxy.close());
    const judge = await startJudge(await proxy.listen());
    proxy.injectFault('POST', fault);
    await judge.enqueueMark(0, 500);
    await expect.poll(judge.listMarks).toEqual([]);
    expect(await judge.listSentValues()).toEqual(['0.50']);
  },
);

describe('a rejected mark', () => {
  async function startJudgeWithConflict() {
    const judge = await startOfflineJudge(100, 200);
    await judge.competition.enterMarks(judge.competition.getRoutineKey(0), {
      E1: 900,
    });
    judge.network.isDown = false;
    await expect.poll(judge.listMarks).toHaveLength(1);
    return judge;
  }

  test('keeps its value and cause, and the marks behind it go on', async () => {
    const judge = await startJudgeWithConflict();
    expect(judge.listMarks()).toMatchObject([
      {status: 'rejected', value: 100, errorCode: 'ALREADY_SUBMITTED'},
    ]);
    expect(await judge.listSentValues()).toEqual(['0.20']);
  });

  test('clears itself when the administrator enters the same value', async () => {
    const {competition, listMarks} = await startJudgeWithConflict();
    await competition.enterMarks(competition.getRoutineKey(0), {E1: 100});
    await expect.poll(listMarks).toEqual([]);
  });
});

describe('a revoked pass', () => {
  async function startRevokedJudge() {
    const judge = await startOfflineJudge(500);
    const {adminApi, params} = judge.competition;
    await adminApi.revokePass({params: {...params, passId: judge.pass.id}});
    await expect
      .poll(judge.getSession)
      .toMatchObject({status: 'signedOut', signOutCause: 'PASS_REVOKED'});
    judge.network.isDown = false;
    await judge.device.client.session.signInPass(
      await judge.competition.createPass(),
    );
    return judge;
  }

  test('keeps its marks on the device, and another pass does not send them', async () => {
    const judge = await startRevokedJudge();
    await judge.enqueueMark(1, 700);
    await expect.poll(judge.listSentValues).toEqual(['0.70']);
    expect(
      await judge.device.client.markQueue.listOrphanedQueues(),
    ).toMatchObject([{marks: [{value: 500}]}]);
  });

  test('has its marks sent by another pass that adopts them', async () => {
    const {device, listSentValues} = await startRevokedJudge();
    const [{profileKey}] = await device.client.markQueue.listOrphanedQueues();
    await device.client.markQueue.adoptOrphanedQueue(profileKey);
    await expect.poll(listSentValues).toEqual(['0.50']);
  });
});

test('a 401 for an older token does not end the current session', async () => {
  const {device, pass, getSession} = await startJudge();
  const {session} = device.client;
  const olderToken = session.getEndpoint().token;
  await session.signInPass(pass);
  await session.expireToken(olderToken, 'SESSION_ENDED');
  expect(getSession().status).toBe('signedIn');
});

test('the device id survives a restart', async () => {
  const {device} = await startJudge();
  const {deviceId} = device.client.store.getState().preferences;
  const client = await device.launchApp();
  expect(client.store.getState().preferences.deviceId).toBe(deviceId);
});
