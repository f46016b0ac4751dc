import {QueryObserver} from '@tanstack/react-query';
import {delay, noop} from 'es-toolkit';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {getDashboardKey} from 'data/queries/queryKeys';
import {FakeDevice} from '../../dev/fakes/FakeDevice';
import {FakeSocket} from '../../dev/fakes/FakeSocket';
import {createTestCompetition} from '../support/testCompetition';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

/** Sends three `dashboard.changed` events while all responses are pending. */
async function changeDashboardOnSlowLink() {
  const competition = await createTestCompetition(server);
  const socket = new FakeSocket();
  const device = new FakeDevice(server.url, {openSocket: () => socket});
  onTestFinished(() => device.killApp());
  const {queryClient, session} = await device.launchApp();
  await session.signInAdmin(competition.club.admin);
  session.subscribeToCompetition(competition.id);

  const responders = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: getDashboardKey(competition.id),
    queryFn: () => new Promise(resolve => responders.push(resolve)),
    initialData: 'initial',
    staleTime: Infinity,
  });
  observer.subscribe(noop);
  for (let count = 0; count < 3; count++) {
    socket.emitEvents({type: 'dashboard.changed'});
    await delay(0);
  }
  return {responders, getData: () => observer.getCurrentResult().data};
}

test('further changes do not cancel a dashboard request', async () => {
  const {responders, getData} = await changeDashboardOnSlowLink();
  responders[0]('first');
  await expect.poll(getData).toBe('first');
});

test('changes during a dashboard request are fetched after it', async () => {
  const {responders, getData} = await changeDashboardOnSlowLink();
  responders[0]('first');
  await expect.poll(() => responders).toHaveLength(2);
  responders[1]('second');
  await expect.poll(getData).toBe('second');
});
