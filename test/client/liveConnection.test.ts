import {CLOSE_CODE_UNAUTHORIZED} from '@chalkmark/contract';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {LiveConnection} from 'services/LiveConnection';
import {DEFAULT_TIMINGS} from 'services/timings';
import {FakeSocket} from '../../dev/fakes/FakeSocket';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createConnection(options) {
  return new LiveConnection({
    serverUrl: 'https://scores.example.org',
    token: 'secret-token',
    competitionId: 'competition',
    timings: DEFAULT_TIMINGS,
    onEvent: vi.fn(),
    onDisconnect: vi.fn(),
    onUnauthorized: vi.fn(),
    ...options,
  });
}

function openConnection() {
  const sockets = [];
  const onUnauthorized = vi.fn();
  const connection = createConnection({
    openSocket: url => {
      sockets.push(
        Object.assign(new FakeSocket(), {url, openedAtMs: Date.now()}),
      );
      return sockets.at(-1);
    },
    onUnauthorized,
  });
  connection.connect();
  sockets[0].emitOpen();
  sockets[0].emitEvents({
    type: 'subscribed',
    programVersion: 0,
    localTime: '2030-05-01T10:00:00',
  });
  return {connection, sockets, onUnauthorized};
}

test('the token travels in the first message and not in the URL', () => {
  const [socket] = openConnection().sockets;
  expect(socket.url).toBe('wss://scores.example.org/live');
  expect(JSON.parse(socket.sentMessages[0])).toMatchObject({
    type: 'subscribe',
    token: 'secret-token',
  });
});

test('a silent socket is replaced within 10 s', () => {
  const {sockets} = openConnection();
  vi.advanceTimersByTime(10_000);
  expect(sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('heartbeats keep a socket open', () => {
  const {sockets} = openConnection();
  for (let count = 0; count < 10; count++) {
    vi.advanceTimersByTime(3000);
    sockets[0].emitEvents({type: 'heartbeat'});
  }
  expect(sockets).toHaveLength(1);
});

test.each([1000, 1001, 1006, 1013])(
  'the client reconnects after close code %i',
  code => {
    const {sockets} = openConnection();
    sockets[0].emitClose(code);
    vi.advanceTimersByTime(DEFAULT_TIMINGS.reconnectMinDelayMs);
    expect(sockets).toHaveLength(2);
  },
);

test('the client does not reconnect after a sign-out', () => {
  const {sockets, onUnauthorized} = openConnection();
  sockets[0].emitClose(CLOSE_CODE_UNAUTHORIZED, 'LICENCE_EXPIRED');
  vi.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(1);
  expect(onUnauthorized).toHaveBeenCalledWith('LICENCE_EXPIRED');
});

test('the reconnect delay doubles up to its maximum, with jitter below it', () => {
  const {sockets} = openConnection();
  for (const maxDelayMs of [500, 1000, 2000, 4000, 5000, 5000]) {
    const closedAtMs = Date.now();
    sockets.at(-1).emitClose(1006);
    vi.advanceTimersToNextTimer();
    expect(sockets.at(-1).openedAtMs - closedAtMs).toSatisfy(
      delayMs => delayMs >= maxDelayMs / 2 && delayMs <= maxDelayMs,
    );
  }
});

test('a resume reconnects without waiting for the delay', () => {
  const {connection, sockets} = openConnection();
  sockets[0].emitClose(1006);
  connection.connect();
  expect(sockets).toHaveLength(2);
});

test('a slow handshake does not count towards the silence timeout', () => {
  const {connection, sockets} = openConnection();
  sockets[0].emitClose(1006);
  connection.connect();
  vi.advanceTimersByTime(8000);
  sockets[1].emitOpen();
  vi.advanceTimersByTime(5000);
  expect(sockets[1].isClosed).toBe(false);
});

test('the client retries if the socket constructor throws', () => {
  const openSocket = vi.fn(() => {
    throw new Error('The socket is blocked');
  });
  createConnection({openSocket}).connect();
  vi.advanceTimersToNextTimer();
  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('a resume keeps a socket that is alive', () => {
  const {connection, sockets} = openConnection();
  connection.connect();
  expect(sockets).toHaveLength(1);
});

test('a resume replaces a socket that missed a heartbeat', () => {
  const {connection, sockets} = openConnection();
  vi.advanceTimersByTime(4000);
  connection.connect();
  expect(sockets).toHaveLength(2);
});
