import {AUDIT_PAGE_SIZE} from '@chalkmark/contract';
import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, test} from 'vitest';
import {auditEntries} from '../../../backend/src/audit/tables';
import {createScoredRoutine} from '../../support/scoredRoutine';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

function fetchPage({adminApi, params}, query = {}) {
  return adminApi.listAuditEntries({params, query});
}

function fetchReport({adminApi, params}) {
  return adminApi.getJudgeReport({params});
}

function insertEntries({id}, entries) {
  const defaults = {
    competitionId: id,
    targetId: id,
    action: 'competitionUpdated',
    at: new Date(),
  };
  return server.database
    .insert(auditEntries)
    .values(entries.map(entry => ({...defaults, ...entry})));
}

describe('the audit log', () => {
  test('pages newest first, with no gap or repeat while entries are added', async () => {
    const competition = await createTestCompetition(server);
    const values = range(2 * AUDIT_PAGE_SIZE).map(String);
    await insertEntries(
      competition,
      values.map(valueAfter => ({valueAfter})),
    );
    const first = await fetchPage(competition);
    await insertEntries(competition, [{valueAfter: 'later'}]);
    const second = await fetchPage(competition, {beforeId: first.nextBeforeId});
    expect(
      [...first.entries, ...second.entries].map(entry => entry.valueAfter),
    ).toEqual(values.reverse());
    expect(second.nextBeforeId).toBeNull();
  });

  test('combines the gymnast and action filters', async () => {
    const {competition, key, transfer} = await createScoredRoutine(server);
    await competition.enterMarks(key, {D: 4100});
    await competition.enterMarks(transfer.target, {D: 3000});
    const {entries} = await fetchPage(competition, {
      gymnastId: key.gymnastId,
      action: 'markEntered',
    });
    expect(entries).toMatchObject([
      {valueAfter: '4.10', targetName: expect.stringMatching(/^1 \S/)},
    ]);
  });

  test("shows a judge's marks together with the corrections of them", async () => {
    const {competition, judge, transfer, correct} = await createScoredRoutine(
      server,
      {D: 4000},
    );
    await correct('voidMark', {field: 'D', revision: 0});
    await competition.enterMarks(transfer.target);
    const {entries} = await fetchPage(competition, {passId: judge.pass.id});
    expect(entries).toMatchObject([
      {action: 'markVoided', actor: {role: 'admin'}},
      {action: 'markSent', actor: {role: 'judge', name: 'Eva'}},
    ]);
  });

  test("shows nothing for another competition's gymnast", async () => {
    const {key} = await createScoredRoutine(server);
    const {entries} = await fetchPage(await createTestCompetition(server), {
      gymnastId: key.gymnastId,
    });
    expect(entries).toEqual([]);
  });

  test('distinguishes a deleted administrator from the server', async () => {
    const competition = await createTestCompetition(server);
    await insertEntries(competition, [
      {actorId: null},
      {actorId: randomUUID()},
    ]);
    expect((await fetchPage(competition)).entries).toMatchObject([
      {actor: {role: 'admin', name: ''}},
      {actor: null},
    ]);
  });
});

describe("the judges' report", () => {
  test("compares each E field with the panel's deduction", async () => {
    const {competition} = await createScoredRoutine(server);
    expect(await fetchReport(competition)).toMatchObject([
      {
        field: 'E1',
        routineCount: 1,
        meanSignedDistance: -250,
        droppedLowCount: 1,
      },
      {field: 'E2', meanAbsoluteDistance: 50, droppedLowCount: 0},
      {field: 'E3', meanAbsoluteDistance: 50, droppedHighCount: 0},
      {field: 'E4', meanSignedDistance: 450, droppedHighCount: 1},
    ]);
  });

  test("counts a replaced mark as a correction and not as the judge's routine", async () => {
    const {competition, key} = await createScoredRoutine(server);
    await competition.enterMarks(key, {E1: 600});
    expect((await fetchReport(competition))[0]).toMatchObject({
      routineCount: 0,
      meanSignedDistance: null,
      correctionCount: 1,
    });
  });

  test('is the same after marks are moved to another gymnast', async () => {
    const {competition, transfer, correct} = await createScoredRoutine(server);
    const expected = await fetchReport(competition);
    await correct('moveMarks', transfer);
    expect(await fetchReport(competition)).toEqual(expected);
  });

  test('omits a routine that was set to zero', async () => {
    const {competition, correct} = await createScoredRoutine(server);
    await correct('setOutcome', {outcome: 'zero'});
    expect((await fetchReport(competition))[0].routineCount).toBe(0);
  });

  test('is forbidden to a panel head', async () => {
    const competition = await createTestCompetition(server);
    const api = await competition.createPassApi({role: 'panelHead'});
    await expect(
      api.getJudgeReport({params: competition.params}),
    ).rejects.toMatchObject({code: 'FORBIDDEN'});
  });
});
