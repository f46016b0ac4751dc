import {readFileSync} from 'node:fs';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {signInAdminClient} from '../../../dev/apiClient';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {FakeDevice} from '../../../dev/fakes/FakeDevice';
import {createScratchDatabase, runStatement} from '../../../dev/localDatabase';
import {startTestServer} from '../../support/testServer';

const STORED_SERVER_URL = 'https://scores.example.org';

const devices = JSON.parse(
  readFileSync('test/fixtures/1.0.0/devices.json', 'utf8'),
);
const database = await createScratchDatabase();
await runStatement(
  database.url,
  readFileSync('test/fixtures/1.0.0/database.sql', 'utf8'),
);
const clock = new FakeClock();
clock.setNow(devices.storedAt);
const server = await startTestServer({databaseUrl: database.url, clock});
afterAll(async () => {
  await server.close();
  await database.drop();
});

const adminApi = await signInAdminClient(server.url, devices.admin);
const [competition] = await adminApi.listCompetitions();
const params = {competitionId: competition.id};
const program = await adminApi.getProgram({params});

function launchFromStorage(storedItems) {
  const device = new FakeDevice(server.url);
  for (const entry of Object.entries(storedItems)) {
    const [key, value] = entry.map(text =>
      text.replaceAll(STORED_SERVER_URL, server.url),
    );
    device.storedItems.set(key, value);
  }
  onTestFinished(() => device.killApp());
  return device.launchApp();
}

async function fetchFields(startNo, apparatusName) {
  const gymnast = program.gymnasts.find(
    candidate => candidate.startNo === startNo,
  );
  const apparatus = program.apparatus.find(({name}) => name === apparatusName);
  const routines = await adminApi.listRoutines({
    params: {...params, apparatusId: apparatus.id},
  });
  return routines.find(({gymnastId}) => gymnastId === gymnast.id)?.fields;
}

describe('a database from version 1.0.0', () => {
  test('keeps its set-up', () => {
    expect(program).toMatchObject({
      competition: {name: 'Spring Cup', status: 'live'},
      rounds: [
        {name: 'Morning', squads: [{name: 'Squad 1'}, {name: 'Squad 2'}]},
      ],
      teamRankings: [{teams: [{name: 'Lindenau A'}]}],
    });
    expect(program.gymnasts.map(({firstName}) => firstName).sort()).toEqual([
      'Ada',
      'Bára',
      'Clara',
      'Žofie',
    ]);
  });

  test('keeps its results', async () => {
    const {tables} = await adminApi.getRanking({
      params: {...params, rankingId: program.categories[0].id},
    });
    expect(tables[0].rows.map(row => row.total)).toEqual([
      13_650,
      13_150,
      null,
      null,
    ]);
  });

  test('keeps the history of a correction', async () => {
    const {entries} = await adminApi.listAuditEntries({
      params,
      query: {action: 'markEntered'},
    });
    expect(entries.at(-1)).toMatchObject({
      valueBefore: '4.00',
      valueAfter: '4.50',
    });
  });

  test('keeps what needs action', async () => {
    expect(await adminApi.getDashboard({params})).toMatchObject({
      disputes: [{reason: 'Wrong music'}],
      unlockRequests: [{field: 'E1'}],
      rejectedMarks: [{value: 900}],
    });
  });
});

describe('a device from version 1.0.0', () => {
  test('sends its queued marks', async () => {
    await launchFromStorage(devices.judgeStorage);
    await expect
      .poll(() => fetchFields(3, 'Beam'))
      .toMatchObject({E1: {value: 1250}, D: {value: 3800}});
  });

  test('keeps its rejected mark', async () => {
    const {store} = await launchFromStorage(devices.judgeStorage);
    await expect
      .poll(() => selectStoredMarks(store.getState()))
      .toMatchObject([{status: 'rejected', value: 900}]);
  });

  test('sends its queued paper slip', async () => {
    await launchFromStorage(devices.adminStorage);
    await expect
      .poll(() => fetchFields(1, 'Floor'))
      .toMatchObject({D: {value: 4200}});
  });
});
