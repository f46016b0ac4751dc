import {
  CLOSE_CODE_FORBIDDEN,
  CLOSE_CODE_UNAUTHORIZED,
  liveEventSchema,
} from '@chalkmark/contract';
import {randomUUID} from 'node:crypto';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {createSampleClub, setSampleDay} from '../../support/sampleClub';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';
import {signInCallers} from './callers';
import {EVENT_TABLE} from './tables';

const server = await startTestServer();
const sampleClub = await createSampleClub(server);
const callers = await signInCallers(server, sampleClub);
const {competition} = sampleClub;
afterAll(() => server.close());

/** Publishes every event that a competition has. `program.changed` is the last. */
async function publishEvents() {
  await competition.adminApi.exportResults({
    params: competition.params,
    query: {exportId: randomUUID()},
  });
  const routineKey = competition.getRoutineKey(3);
  const {fields} = await competition.fetchRoutine(routineKey);
  await competition.enterMarks(routineKey, {D: fields.D.value + 100});
  await competition.callRoute(
    'renameCategory',
    {name: 'Juniors'},
    sampleClub.ids,
  );
}

/** Resolves to the event types that `socket` receives until it closes, or until a heartbeat follows `program.changed`. */
function recordEventTypes(socket) {
  if (socket.readyState !== socket.OPEN) {
    return [];
  }
  const eventTypes = new Set(['subscribed']);
  return new Promise(resolve => {
    socket.on('close', () => resolve([...eventTypes]));
    socket.on('message', data => {
      for (const {type} of JSON.parse(data)) {
        if (type !== 'heartbeat') {
          eventTypes.add(type);
        } else if (eventTypes.has('program.changed')) {
          resolve([...eventTypes, type]);
        }
      }
    });
  });
}

/** The socket is on a second server, whose clock passes midnight while the first still publishes events. */
async function startSocketServer() {
  const socketServer = await startTestServer({databaseUrl: server.databaseUrl});
  onTestFinished(() => socketServer.close());
  setSampleDay(socketServer, 0);
  return socketServer;
}

async function applyAccessChange(socketServer, caller) {
  setSampleDay(socketServer, caller.dayOffset ?? 0);
  await caller.revoke?.();
}

test('the table lists every event in the contract', () => {
  expect(EVENT_TABLE.map(row => row.eventType).sort()).toEqual(
    liveEventSchema.options.map(option => option.shape.type.value).sort(),
  );
});

test.for(Object.entries(callers))(
  '%s receives exactly the events in the table',
  async ([callerName, caller]) => {
    const socketServer = await startSocketServer();
    const {socket} = await openTestSocket(
      socketServer.url,
      caller.token,
      competition.id,
    );
    const eventTypes = recordEventTypes(socket);
    await applyAccessChange(socketServer, caller);
    await publishEvents();

    expect((await eventTypes).sort()).toEqual(
      EVENT_TABLE.filter(row => row[callerName] === 'yes')
        .map(row => row.eventType)
        .sort(),
    );
  },
);

test.for([
  ['noAuth', CLOSE_CODE_UNAUTHORIZED, 'SESSION_ENDED'],
  ['otherPass', CLOSE_CODE_FORBIDDEN, 'FORBIDDEN'],
  ['otherAdmin', CLOSE_CODE_FORBIDDEN, 'FORBIDDEN'],
  ['revoked', CLOSE_CODE_UNAUTHORIZED, 'PASS_REVOKED'],
  ['dayEnded', CLOSE_CODE_UNAUTHORIZED, 'PASS_NOT_VALID_TODAY'],
  ['expiredPass', CLOSE_CODE_UNAUTHORIZED, 'LICENCE_EXPIRED'],
  ['expiredAdmin', CLOSE_CODE_UNAUTHORIZED, 'LICENCE_EXPIRED'],
])(
  'a new socket of %s is closed with %i %s',
  async ([callerName, code, reason]) => {
    const caller = callers[callerName];
    const socketServer = await startSocketServer();
    await applyAccessChange(socketServer, caller);
    const {closed} = await openTestSocket(
      socketServer.url,
      caller.token,
      competition.id,
    );
    expect(await closed).toEqual({code, reason});
  },
);

test('an idle socket is closed once its day has ended', async () => {
  const socketServer = await startSocketServer();
  const {closed} = await openTestSocket(
    socketServer.url,
    callers.viewer.token,
    competition.id,
  );
  setSampleDay(socketServer, 1);
  expect(await closed).toMatchObject({reason: 'PASS_NOT_VALID_TODAY'});
});
