import {FIELDS, RULE_PRESETS} from '@chalkmark/scoring';
import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {once} from 'node:events';
import {afterAll, expect, test} from 'vitest';
import {createLiveQueries} from 'data/queries/liveQueries';
import {rankingVersions} from '../../backend/src/rankings/tables';
import {routines, scores} from '../../backend/src/routines/tables';
import {createApiClient} from '../../dev/apiClient';
import {
  createSubmission,
  createTestCompetition,
  EXAMPLE_MARKS,
} from '../support/testCompetition';
import {startTestDevice} from '../support/testDevice';
import {startTestServer} from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function startViewer(options) {
  const competition = await createTestCompetition(server, options);
  const viewer = await startTestDevice(
    server.url,
    competition,
    await competition.createPass({role: 'viewer'}),
  );
  const observeRanking = () =>
    viewer.observeQuery(queries =>
      queries.getRanking(competition.program.categories[0].id),
    );
  return {competition, observeRanking, ...viewer};
}

/** Holds ranking responses on the device until `release`. `arrival` resolves when the first is held. */
function holdRankingResponses(device) {
  const gate = new EventTarget();
  const released = once(gate, 'release');
  device.http.interceptors.response.use(async response => {
    if (response.config.url.includes('/rankings/')) {
      gate.dispatchEvent(new Event('arrival'));
      await released;
    }
    return response;
  });
  return {
    arrival: once(gate, 'arrival'),
    release: () => gate.dispatchEvent(new Event('release')),
  };
}

test('a completed score patches the ranking with no request', async () => {
  const {competition, network, observeRanking} = await startViewer();
  const getRanking = observeRanking();
  await expect.poll(getRanking).toBeDefined();
  network.isDown = true;
  await competition.enterMarks(competition.getRoutineKey(2));
  await expect.poll(getRanking).toEqual(await competition.fetchRanking());
});

test('an event that overtakes an older response is not lost', async () => {
  const {competition, device, observeQuery, observeRanking} =
    await startViewer();
  const getLatestScores = observeQuery(queries => queries.latestScores);
  const heldResponses = holdRankingResponses(device);
  const getRanking = observeRanking();
  await heldResponses.arrival;
  await competition.enterMarks(competition.getRoutineKey());
  await expect.poll(getLatestScores).toHaveLength(1);
  heldResponses.release();
  await expect.poll(getRanking).toEqual(await competition.fetchRanking());
});

test('a score that changed during an outage is right after it', async () => {
  const {competition, observeRanking} = await startViewer();
  const getRanking = observeRanking();
  await expect.poll(getRanking).toBeDefined();
  await server.restart(async () => {
    const otherServer = await startTestServer({
      databaseUrl: server.databaseUrl,
    });
    const marks = Object.entries(EXAMPLE_MARKS).map(([field, value]) => ({
      field,
      value,
      revision: 0,
    }));
    await createApiClient(
      otherServer.url,
      competition.adminApi.token,
    ).enterMarks({
      params: {...competition.params, ...competition.getRoutineKey()},
      body: {marks, reason: 'Paper slip'},
    });
    await otherServer.close();
  });
  await expect.poll(() => getRanking().tables[0].rows[0].total).toBe(13_150);
});

test('data stays stale after a reconnect until its refetch has finished', async () => {
  const {device, getSession, observeRanking, waitUntilOnline} =
    await startViewer();
  await expect.poll(observeRanking()).toBeDefined();
  const heldResponses = holdRankingResponses(device);
  await server.restart();
  await heldResponses.arrival;
  expect(getSession().connectionStatus).toBe('offline');
  heldResponses.release();
  await waitUntilOnline();
});

test('a ranking that was off screen during an outage is not shown from the cache', async () => {
  const {competition, device, getSession, waitUntilOnline} =
    await startViewer();
  const {queryClient, repositories} = device.client;
  const query = createLiveQueries(repositories, competition.id).getRanking(
    competition.program.categories[0].id,
  );
  await queryClient.fetchQuery(query);
  await server.restart(() =>
    expect.poll(() => getSession().connectionStatus).toBe('offline'),
  );
  await waitUntilOnline();
  expect(queryClient.getQueryData(query.queryKey)).toBeUndefined();
});

/** Returns the database to its state before the first mark, as a restored backup does. */
function restoreBackup({id}) {
  const {databaseUrl} = server;
  return server.restart(async () => {
    const {database, close} = await startTestServer({databaseUrl});
    for (const table of [routines, scores, rankingVersions]) {
      await database.delete(table).where(eq(table.competitionId, id));
    }
    await close();
  });
}

test('a ranking follows a database that was restored from a backup', async () => {
  const {competition, observeRanking} = await startViewer();
  const getRanking = observeRanking();
  const getBestTotal = () => getRanking()?.tables[0].rows[0].total;
  await competition.enterMarks(competition.getRoutineKey());
  await expect.poll(getBestTotal).toBe(13_150);
  await restoreBackup(competition);
  await expect.poll(getBestTotal).toBeNull();
});

test('a console stops showing marks that a restored backup lacks', async () => {
  const competition = await createTestCompetition(server);
  const key = competition.getRoutineKey();
  const judge = await startTestDevice(
    server.url,
    competition,
    await competition.createPass(),
  );
  const getRoutines = judge.observeQuery(queries =>
    queries.getRoutines(key.apparatusId),
  );
  await competition.enterMarks(key);
  await expect.poll(() => getRoutines().size).toBe(1);
  await restoreBackup(competition);
  await expect.poll(() => getRoutines().size).toBe(0);
});

test('the order in which marks arrive never changes the live ranking', async () => {
  const options = {
    apparatusNames: ['Beam', 'Floor'],
    gymnastsPerCategory: 3,
    ruleSet: RULE_PRESETS.international,
  };
  const slots = [0, 1, 2].flatMap(gymnastIndex =>
    [0, 1].flatMap(apparatusIndex =>
      FIELDS.map(field => ({gymnastIndex, apparatusIndex, field})),
    ),
  );

  async function playMarks(marks) {
    const {competition, observeRanking} = await startViewer(options);
    const getRanking = observeRanking();
    const judges = await Promise.all(
      competition.program.apparatus.map(({id}) =>
        competition.createPassApi({apparatusId: id}),
      ),
    );
    for (const {gymnastIndex, apparatusIndex, field, value} of marks) {
      await judges[apparatusIndex].submitMark({
        body: createSubmission(
          competition.getRoutineKey(gymnastIndex, apparatusIndex),
          field,
          value,
        ),
      });
    }
    await expect.poll(() => getRanking()?.version).toBe(6);
    const liveTables = getRanking().tables;
    // A change to the set-up makes the server compute the ranking from an empty cache.
    await competition.adminApi.addCategory({
      params: competition.params,
      body: {name: 'Open'},
    });
    expect(liveTables).toEqual((await competition.fetchRanking()).tables);
    return liveTables.map(({rows}) =>
      rows.map(row => ({
        ...row,
        id: competition.program.gymnastsById.get(row.id).startNo,
      })),
    );
  }

  const marksArbitrary = fc.tuple(
    ...slots.map(slot =>
      fc.constantFrom(0, 500).map(value => ({...slot, value})),
    ),
  );
  const ordersArbitrary = marksArbitrary.chain(marks =>
    fc.tuple(
      fc.constant(marks),
      fc.shuffledSubarray(marks, {minLength: marks.length}),
    ),
  );
  await fc.assert(
    fc.asyncProperty(ordersArbitrary, async ([marks, shuffledMarks]) => {
      expect(await playMarks(shuffledMarks)).toEqual(await playMarks(marks));
    }),
    {seed: 1, numRuns: 4, endOnFailure: true},
  );
});
