import {routes} from '@chalkmark/contract';
import {afterAll, afterEach, expect, test} from 'vitest';
import {captureRows} from '../../support/databaseRows';
import {replaceValue, sendRawRequest} from '../../support/rawRequests';
import {createSampleClub, setSampleDay} from '../../support/sampleClub';
import {buildSampleRequests} from '../../support/sampleRequests';
import {startTestServer} from '../../support/testServer';
import {signInCallers} from './callers';
import {ROUTE_TABLE} from './tables';

const server = await startTestServer();
afterAll(() => server.close());

const sampleClub = await createSampleClub(server);
const requests = buildSampleRequests(sampleClub);
const callers = await signInCallers(server, sampleClub);
await callers.revoked.revoke();
const {listChangedTables, restoreRows} = await captureRows(server.database);
afterEach(() => setSampleDay(server, 0));

test('the table lists every route in the contract', () => {
  expect(ROUTE_TABLE.map(row => row.routeName).sort()).toEqual(
    Object.keys(routes).sort(),
  );
});

test.for(ROUTE_TABLE)('$routeName', async row => {
  for (const [callerName, caller] of Object.entries(callers)) {
    setSampleDay(server, caller.dayOffset ?? 0);
    const {status, errorCode} = await sendRawRequest(server.url, {
      ...requests[row.routeName],
      token: caller.token,
    });

    expect.soft(status, callerName).toBe(Number(row[callerName]));
    if (status === 401) {
      expect.soft(errorCode, callerName).toBe(caller.unauthorizedCode);
    }
    if (status === 200) {
      await restoreRows();
    } else {
      expect(await listChangedTables(), callerName).toEqual([]);
    }
  }
});

// The table's requests for these routes name a draft or closed competition, which no pass can be signed in to.
test.for([
  'deleteCompetition',
  'startCompetition',
  'reopenCompetition',
  'anonymiseCompetition',
])('%s is forbidden to a pass in its own competition', async routeName => {
  const request = replaceValue(
    requests[routeName],
    'params.competitionId',
    sampleClub.ids.competitionId,
  );
  for (const {token} of [callers.viewer, callers.judge, callers.head]) {
    expect(await sendRawRequest(server.url, {...request, token})).toMatchObject(
      {errorCode: 'FORBIDDEN'},
    );
  }
});
