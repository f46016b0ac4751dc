import {randomUUID} from 'node:crypto';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {FakeDevice} from '../../dev/fakes/FakeDevice';
import {createTestCompetition} from '../support/testCompetition';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function openOfflineTab(storedItems?) {
  const tab = new FakeDevice(server.url, {storedItems});
  onTestFinished(() => tab.killApp());
  tab.http.interceptors.request.use(config =>
    config.url.includes('/auth/')
      ? config
      : Promise.reject(new Error('Network is down')),
  );
  await tab.launchApp();
  return tab;
}

async function signInAdmin() {
  const competition = await createTestCompetition(server);
  const firstTab = await openOfflineTab();
  await firstTab.client.session.signInAdmin(competition.club.admin);
  const enqueueSlip = (tab, gymnastIndex, value) =>
    tab.client.paperSlipQueue.enqueueSlip({
      ...competition.params,
      ...competition.getRoutineKey(gymnastIndex),
      id: randomUUID(),
      marks: [{field: 'D', value, revision: 0, shouldReplace: false}],
      reason: 'Paper slip',
      errorCode: null,
    });
  return {competition, firstTab, enqueueSlip};
}

function listSlipValues({store}) {
  return store.getState().paperSlips.map(slip => slip.marks[0].value);
}

test("one tab does not erase another tab's queued slips", async () => {
  const {firstTab, enqueueSlip} = await signInAdmin();
  const secondTab = await openOfflineTab(firstTab.storedItems);
  await enqueueSlip(firstTab, 0, 4000);
  await enqueueSlip(secondTab, 1, 5000);
  secondTab.killApp();
  expect(listSlipValues(await firstTab.launchApp())).toEqual([4000, 5000]);
});

test('queued slips survive a sign-out', async () => {
  const {competition, firstTab, enqueueSlip} = await signInAdmin();
  await enqueueSlip(firstTab, 0, 4000);
  await firstTab.client.session.signOut();
  await firstTab.client.session.signInAdmin(competition.club.admin);
  expect(listSlipValues(firstTab.client)).toEqual([4000]);
});

test('another administrator does not inherit queued slips', async () => {
  const {firstTab, enqueueSlip} = await signInAdmin();
  await enqueueSlip(firstTab, 0, 4000);
  const {club} = await createTestCompetition(server);
  await firstTab.client.session.signInAdmin(club.admin);
  expect(listSlipValues(firstTab.client)).toEqual([]);
});

test('a slip that cannot be stored is reported and stays queued', async () => {
  const {firstTab, enqueueSlip} = await signInAdmin();
  firstTab.storageQuota = 0;
  await expect(enqueueSlip(firstTab, 0, 4000)).rejects.toMatchObject({
    code: 'STORAGE_FAILED',
  });
  expect(listSlipValues(firstTab.client)).toEqual([4000]);
});
