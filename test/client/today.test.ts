import {afterAll, afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {selectToday} from 'data/redux/profileSlice';
import {FakeDevice} from '../../dev/fakes/FakeDevice';
import {FakeSocket} from '../../dev/fakes/FakeSocket';
import {createTestCompetition} from '../support/testCompetition';
import {startTestServer} from '../support/testServer';

const DAY_MS = 24 * 60 * 60 * 1000;
const LOCAL_DATE = '2020-05-02';

const server = await startTestServer();
server.clock.setNow('2020-05-01T20:00:00Z');
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const competition = await createTestCompetition(server, {
  timeZone: 'Pacific/Auckland',
  date: LOCAL_DATE,
});

async function launchDevice(options?) {
  const device = new FakeDevice(server.url, options);
  onTestFinished(() => device.killApp());
  await device.launchApp();
  return {device, getToday: () => selectToday(device.client.store.getState())};
}

async function signInWithoutSocket() {
  const judge = await launchDevice({openSocket: () => new FakeSocket()});
  await judge.device.client.session.signInPass(await competition.createPass());
  return judge;
}

test("a judge has the competition's date as soon as she signs in", async () => {
  const {getToday} = await signInWithoutSocket();
  expect(getToday()).toBe(LOCAL_DATE);
});

test('a console that is opened offline a day later has the next date', async () => {
  const {device, getToday} = await signInWithoutSocket();
  vi.setSystemTime(Date.now() + DAY_MS);
  await device.launchApp();
  expect(getToday()).toBe('2020-05-03');
});

test("an administrator's hall screen has the dashboard's date", async () => {
  const {device, getToday} = await launchDevice();
  await device.client.session.signInAdmin(competition.club.admin);
  device.client.session.subscribeToCompetition(competition.id);
  const {today} = await competition.adminApi.getDashboard({
    params: competition.params,
  });
  await expect.poll(getToday).toBe(today);
});
