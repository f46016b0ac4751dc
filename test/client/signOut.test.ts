import {afterAll, expect, onTestFinished, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {FakeDevice} from '../../dev/fakes/FakeDevice';
import {createTestCompetition} from '../support/testCompetition';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function launchDevice() {
  const device = new FakeDevice(server.url);
  await device.launchApp();
  onTestFinished(() => device.killApp());
  return device;
}

function searchStorage(device, texts) {
  const content = [...device.storedItems].flat().join('\n');
  return texts.filter(text => content.includes(text));
}

/** Resolves once the device has stored the token, the pass's label and the start list. */
async function signInJudge() {
  const competition = await createTestCompetition(server);
  const pass = await competition.createPass({label: 'Ida Berg'});
  const device = await launchDevice();
  const {session} = device.client;
  await session.signInPass({code: pass.code, password: pass.password});
  const privateTexts = [
    session.getEndpoint().token,
    pass.label,
    ...competition.program.gymnasts.flatMap(gymnast => [
      gymnast.lastName,
      gymnast.clubName,
    ]),
  ];
  await expect
    .poll(() => searchStorage(device, privateTexts))
    .toEqual(privateTexts);
  return {competition, device, session, privateTexts};
}

test("a judge's sign-out leaves no name or token on the device", async () => {
  const {device, session, privateTexts} = await signInJudge();
  await session.signOut();
  expect(searchStorage(device, privateTexts)).toEqual([]);
});

test('an offline sign-out keeps queued marks without names', async () => {
  const {competition, device, session, privateTexts} = await signInJudge();
  const {markQueue} = device.client;
  device.http.interceptors.request.use(() =>
    Promise.reject(new Error('offline')),
  );
  await markQueue.enqueueMarks([
    {
      ...competition.getRoutineKey(),
      field: 'D',
      value: 4100,
      revision: 0,
      startNo: 1,
      apparatusName: 'Beam',
    },
  ]);
  await session.signOut();
  expect(await markQueue.listOrphanedQueues()).toMatchObject([
    {marks: [{value: 4100}]},
  ]);
  expect(searchStorage(device, privateTexts)).toEqual([]);
});

test('closing the competition clears the names from a connected device', async () => {
  const {competition, device, privateTexts} = await signInJudge();
  await competition.adminApi.closeCompetition({params: competition.params});
  await expect.poll(() => searchStorage(device, privateTexts)).toEqual([]);
});

test("an administrator's sign-out leaves neither her name nor her address", async () => {
  const {admin} = (await createTestCompetition(server)).club;
  const device = await launchDevice();
  const privateTexts = [admin.email, 'Robin Hale'];
  await device.client.session.signInAdmin(admin);
  expect(searchStorage(device, privateTexts)).toEqual(privateTexts);
  await device.client.session.signOut();
  expect(searchStorage(device, privateTexts)).toEqual([]);
});

test('a sign-out ends the session on the server', async () => {
  const {session} = await signInJudge();
  const api = createApiClient(server.url, session.getEndpoint().token);
  await session.signOut();
  await expect
    .poll(() => api.getIdentity().catch(error => error.code))
    .toBe('SESSION_ENDED');
});
