import {QueryObserver} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {expect, onTestFinished} from 'vitest';
import {createLiveQueries} from 'data/queries/liveQueries';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {DEFAULT_TIMINGS} from 'services/timings';
import {FakeDevice} from '../../dev/fakes/FakeDevice';

const FAST_TIMINGS = {
  ...DEFAULT_TIMINGS,
  retryDelayMs: 30,
  reconnectMinDelayMs: 20,
  reconnectMaxDelayMs: 100,
};

/** Signs the app's real client in with `pass`. While `network.isDown`, its requests fail. */
export async function startTestDevice(serverUrl, competition, pass) {
  const device = new FakeDevice(serverUrl, {timings: FAST_TIMINGS});
  const network = {isDown: false};
  device.http.interceptors.request.use(config =>
    network.isDown ? Promise.reject(new Error('Network is down')) : config,
  );
  onTestFinished(() => device.killApp());

  const getSession = () => device.client.store.getState().session;
  const waitUntilOnline = () =>
    expect.poll(() => getSession().connectionStatus).toBe('online');
  await (await device.launchApp()).session.signInPass(pass);
  await waitUntilOnline();

  return {
    device,
    network,
    getSession,
    waitUntilOnline,
    listMarks: () => selectStoredMarks(device.client.store.getState()),
    enqueueMark: (gymnastIndex, value, overrides = {}) =>
      device.client.markQueue.enqueueMarks([
        {
          ...competition.getRoutineKey(gymnastIndex),
          field: 'E1',
          value,
          revision: 0,
          startNo: gymnastIndex + 1,
          apparatusName: 'Beam',
          ...overrides,
        },
      ]),
    /** Keeps the live query that `selectQuery` picks active, as a screen does, and returns a getter for its data. */
    observeQuery(selectQuery) {
      const {queryClient, repositories} = device.client;
      const query = selectQuery(
        createLiveQueries(repositories, competition.id),
      );
      new QueryObserver(queryClient, query).subscribe(noop);
      return () => queryClient.getQueryData(query.queryKey);
    },
  };
}
