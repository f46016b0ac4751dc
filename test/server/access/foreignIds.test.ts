// The router checks only a path's competitionId. These requests keep the caller's own and name another club's records elsewhere.
import {routes} from '@chalkmark/contract';
import {invert} from 'es-toolkit';
import {afterAll, afterEach, expect, test} from 'vitest';
import {captureRows} from '../../support/databaseRows';
import {
  listInputs,
  replaceValue,
  sendRawRequest,
} from '../../support/rawRequests';
import {createSampleClub} from '../../support/sampleClub';
import {buildSampleRequests} from '../../support/sampleRequests';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const ownClub = await createSampleClub(server);
const foreignClub = await createSampleClub(server);
const requests = buildSampleRequests(ownClub);
// The ranking cache is keyed by rankingId alone, so it must hold the foreign rankings.
await foreignClub.competition.fetchRanking(foreignClub.ids.categoryId);
await foreignClub.competition.fetchRanking(foreignClub.ids.teamRankingId);
const {listChangedTables, restoreRows} = await captureRows(server.database);
afterEach(() => restoreRows());
afterAll(() => server.close());

const namesByOwnId = invert(ownClub.ids);

/** Lists the variants of `request` with one foreign id each, and one with all of them. */
function listForeignVariants(request) {
  const inputs = listInputs(request).filter(
    ({path, value}) =>
      path !== 'params.competitionId' &&
      typeof value === 'string' &&
      value in namesByOwnId,
  );
  const inputSets = inputs.map(input => [input]);
  if (inputs.length > 1) {
    inputSets.push(inputs);
  }
  return inputSets.map(inputSet => ({
    ...inputSet.reduce(
      (variant, {path, value}) =>
        replaceValue(variant, path, foreignClub.ids[namesByOwnId[value]]),
      request,
    ),
    paths: inputSet.map(input => input.path).join(', '),
  }));
}

const {listAuditEntries, ...recordRequests} = requests;

test.for(Object.values(recordRequests).flatMap(listForeignVariants))(
  '$routeName finds no foreign record for $paths',
  async request => {
    const {errorCode} = await sendRawRequest(server.url, request);
    expect(errorCode).toBeOneOf(['NOT_FOUND', 'FORBIDDEN', 'INVALID_INPUT']);
    expect(await listChangedTables()).toEqual([]);
  },
);

test.for(listForeignVariants(listAuditEntries))(
  'the audit log has no entries for a foreign $paths',
  async request => {
    const {text} = await sendRawRequest(server.url, request);
    expect(JSON.parse(text).entries).toEqual([]);
  },
);

test.for([
  ['submitMark', 'sentMarkId', 'MARK_ID_REUSED'],
  ['importStartList', 'importId', 'INVALID_INPUT'],
])(
  '%s does not take a foreign id for a repeated request',
  async ([routeName, idName, errorCode]) => {
    const request = replaceValue(
      requests[routeName],
      'body.id',
      foreignClub.ids[idName],
    );
    expect(await sendRawRequest(server.url, request)).toMatchObject({
      errorCode,
    });
    expect(await listChangedTables()).toEqual([]);
  },
);

test.for(Object.keys(routes).filter(name => routes[name].method === 'GET'))(
  '%s returns no foreign id',
  async routeName => {
    const {status, text} = await sendRawRequest(
      server.url,
      requests[routeName],
    );
    expect(status).toBe(200);
    expect(
      Object.values(foreignClub.ids).filter(id => text.includes(id)),
    ).toEqual([]);
  },
);
