import {ERROR_STATUSES, routes, SOCKET_PATH} from '@chalkmark/contract';
import {range, without} from 'es-toolkit';
import fc from 'fast-check';
import {once} from 'node:events';
import pLimit from 'p-limit';
import {afterAll, afterEach, expect, test} from 'vitest';
import {WebSocket} from 'ws';
import {SeededRandom} from '../../../dev/SeededRandom';
import {captureRows} from '../../support/databaseRows';
import {listInputs, sendRawRequest} from '../../support/rawRequests';
import {createSampleClub} from '../../support/sampleClub';
import {buildSampleRequests} from '../../support/sampleRequests';
import {startTestServer} from '../../support/testServer';
import {
  MALFORMED_JSON_VALUES,
  mutateRequest,
  spliceJson,
  UNKNOWN_ID,
  UNREADABLE_BODIES,
} from './malformedValues';

const SEED = 1;
const INVALID_REQUEST_COUNT = 5000;
const EXTREME_REQUEST_COUNT = 80;
/** A protocol error, a policy violation, an oversized message, and the contract's two codes. */
const REJECTION_CLOSE_CODES = [1007, 1008, 1009, 4401, 4403];

const server = await startTestServer();
const sampleClub = await createSampleClub(server);
const sampleRequests = Object.values(buildSampleRequests(sampleClub));
const {listChangedTables, restoreRows} = await captureRows(server.database);
const limitConcurrency = pLimit(16);
afterEach(() => restoreRows());
afterAll(() => server.close());

const jsonValues = [
  ...MALFORMED_JSON_VALUES,
  ...fc.sample(fc.json({stringUnit: 'binary'}), {seed: SEED, numRuns: 20}),
];
const inputs = sampleRequests.flatMap(request =>
  listInputs(request).map(input => ({request, ...input})),
);

function matchesContract({routeName, params, query, body, rawBody}) {
  const parts = {params, query, body: rawBody ? JSON.parse(rawBody) : body};
  return Object.entries(parts).every(
    ([partName, value]) =>
      routes[routeName][partName]?.safeParse(value).success ?? true,
  );
}

/** Draws `count` distinct requests that satisfy `predicate`. Each is a sample request with one input replaced. */
function drawRequests(count, predicate) {
  const mutations = inputs.flatMap(input =>
    jsonValues.map(json => ({...input, json})),
  );
  const random = new SeededRandom(SEED);
  const requests = [];
  while (requests.length < count && mutations.length > 0) {
    const index = random.drawInteger(0, mutations.length - 1);
    const [{request, path, json}] = mutations.splice(index, 1);
    const mutatedRequest = mutateRequest(request, path, json);
    if (predicate(mutatedRequest)) {
      requests.push(mutatedRequest);
    }
  }
  return requests;
}

async function expectAllRejected(requests) {
  const results = await limitConcurrency.map(requests, async request => ({
    description: request.description,
    ...(await sendRawRequest(server.url, request)),
  }));
  expect(
    results.filter(
      ({status, errorCode}) =>
        status >= 500 || status !== ERROR_STATUSES[errorCode],
    ),
  ).toEqual([]);
  expect(await listChangedTables()).toEqual([]);
}

async function sendSocketMessage(data) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH);
  await once(socket, 'open');
  socket.send(data, {binary: false});
  const [closeCode] = await once(socket, 'close');
  return {message: String(data).slice(0, 200), closeCode};
}

test(
  `${INVALID_REQUEST_COUNT} requests that violate the contract are rejected and change no row`,
  {timeout: 180_000},
  async () => {
    const requests = drawRequests(
      INVALID_REQUEST_COUNT,
      request => !matchesContract(request),
    );
    await expectAllRejected(requests);
    expect(requests).toHaveLength(INVALID_REQUEST_COUNT);
  },
);

test('an unknown id is rejected and changes no row', async () => {
  const ids = Object.values(sampleClub.ids);
  const idInputs = inputs.filter(
    // An audit filter that matches nothing gives an empty page.
    ({request, value}) =>
      ids.includes(value) && request.routeName !== 'listAuditEntries',
  );
  await expectAllRejected(
    idInputs.map(({request, path}) =>
      mutateRequest(request, path, `"${UNKNOWN_ID}"`),
    ),
  );
});

test('an unreadable body is rejected and changes no row', async () => {
  await expectAllRejected(
    sampleRequests
      .filter(request => request.body)
      .flatMap(request =>
        UNREADABLE_BODIES.map((overrides, index) => ({
          ...request,
          ...overrides,
          description: `${request.routeName} UNREADABLE_BODIES[${index}]`,
        })),
      ),
  );
});

async function expectAcceptedOrRejected(requests) {
  for (const request of requests) {
    const {status} = await sendRawRequest(server.url, request);
    expect.soft(status, request.description).toBeLessThan(500);
    if (status !== 200) {
      // A valid mark that conflicts with its routine is kept for the administrator.
      expect
        .soft(
          without(await listChangedTables(), 'rejected_marks'),
          request.description,
        )
        .toEqual([]);
    }
    await restoreRows();
  }
}

test(
  'an extreme value that the contract allows is accepted, or rejected with no row changed',
  {timeout: 180_000},
  () =>
    expectAcceptedOrRejected(
      drawRequests(EXTREME_REQUEST_COUNT, matchesContract),
    ),
);

test('a list that repeats its items is accepted, or rejected with no row changed', () =>
  expectAcceptedOrRejected(
    inputs
      .filter(({value}) => Array.isArray(value))
      .map(({request, path, value}) =>
        mutateRequest(request, path, JSON.stringify([...value, ...value])),
      ),
  ));

test('a malformed socket message closes its socket and changes no row', async () => {
  const subscription = {
    type: 'subscribe',
    token: sampleClub.judgeApi.token,
    competitionId: sampleClub.ids.competitionId,
  };
  const subscriptionJson = JSON.stringify(subscription);
  const messages = [
    ...jsonValues,
    ...Object.keys(subscription).flatMap(key =>
      jsonValues.map(json => spliceJson(subscription, key, json)),
    ),
    ...range(subscriptionJson.length).map(length =>
      subscriptionJson.slice(0, length),
    ),
    Buffer.from([0xff, 0xfe]),
  ];

  const results = await limitConcurrency.map(messages, sendSocketMessage);

  expect(
    results.filter(({closeCode}) => !REJECTION_CLOSE_CODES.includes(closeCode)),
  ).toEqual([]);
  expect(await listChangedTables()).toEqual([]);
});
