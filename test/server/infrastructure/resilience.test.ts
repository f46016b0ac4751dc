import {CLOSE_CODE_UNAUTHORIZED} from '@chalkmark/contract';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {WebSocket, WebSocketServer} from 'ws';
import {once} from 'node:events';
import pg from 'pg';
import {pino} from 'pino';
import {sendMessage} from '../../../backend/src/live/sendMessage';
import {createScratchDatabase, runStatement} from '../../../dev/localDatabase';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

// Both servers start at once on an empty database, so they race to migrate it.
const database = await createScratchDatabase();
const [server, otherServer] = await Promise.all(
  [1, 2].map(() =>
    startTestServer({
      databaseUrl: database.url,
      logger: pino({level: 'silent'}),
    }),
  ),
);
afterAll(async () => {
  await Promise.all([server.close(), otherServer.close()]);
  await database.drop();
});

async function connectViewer(socketServer) {
  const competition = await createTestCompetition(server);
  const viewer = await competition.createPassApi({role: 'viewer'});
  return {
    competition,
    viewer,
    socket: await openTestSocket(
      socketServer.url,
      viewer.token,
      competition.id,
    ),
  };
}

describe('two servers on one database', () => {
  test("deliver each other's events", async () => {
    const {competition, socket} = await connectViewer(otherServer);
    await competition.enterMarks(competition.getRoutineKey());
    await expect
      .poll(() => socket.listEvents('ranking.changed'))
      .toHaveLength(1);
  });

  test('close a socket whose pass was revoked on the other', async () => {
    const {competition, viewer, socket} = await connectViewer(otherServer);
    await competition.adminApi.revokePass({
      params: {...competition.params, passId: viewer.pass.id},
    });
    expect(await socket.closed).toEqual({
      code: CLOSE_CODE_UNAUTHORIZED,
      reason: 'PASS_REVOKED',
    });
    expect(socket.events).toEqual([{type: 'pass.revoked'}]);
  });
});

describe('after its database connections are cut, a server', () => {
  async function terminateConnections() {
    const {socket} = await connectViewer(server);
    await runStatement(
      database.url,
      "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()",
    );
    const closeEvent = await socket.closed;
    await expect.poll(() => server.api.checkReadiness()).toEqual({isOk: true});
    return closeEvent;
  }

  test('closes its sockets, so that their clients refetch', async () => {
    expect(await terminateConnections()).toMatchObject({code: 1013});
  });

  test('delivers events again', async () => {
    await terminateConnections();
    const {competition, socket} = await connectViewer(server);
    await competition.enterMarks(competition.getRoutineKey());
    await expect.poll(() => socket.listEvents('score.updated')).toHaveLength(1);
  });
});

test('a server starts although its connection is cut while it waits to migrate', async () => {
  const lockHolder = new pg.Client(database.url);
  await lockHolder.connect();
  await lockHolder.query(
    "SELECT pg_advisory_lock(hashtextextended('migrations', 0))",
  );
  const startingServer = startTestServer({databaseUrl: database.url});
  await expect
    .poll(() =>
      lockHolder.query(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
      ),
    )
    .toMatchObject({rowCount: 1});
  await lockHolder.end();
  const startedServer = await startingServer;
  onTestFinished(() => startedServer.close());
  expect(await startedServer.api.checkReadiness()).toEqual({isOk: true});
});

test('a shutdown closes sockets with code 1001', async () => {
  const {socket} = await connectViewer(server);
  await server.restart();
  expect(await socket.closed).toMatchObject({code: 1001});
});

test('a client that stops reading is dropped instead of buffered for', async () => {
  const socketServer = new WebSocketServer({host: '127.0.0.1', port: 0});
  await once(socketServer, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${socketServer.address().port}`);
  const [[serverSocket]] = await Promise.all([
    once(socketServer, 'connection'),
    once(client, 'open'),
  ]);
  onTestFinished(() => {
    client.terminate();
    socketServer.close();
  });
  client.pause();
  const message = Buffer.alloc(64 * 1024, ' ');
  for (let count = 0; count < 1000; count++) {
    sendMessage(serverSocket, message);
  }
  expect(serverSocket.readyState).not.toBe(WebSocket.OPEN);
});
