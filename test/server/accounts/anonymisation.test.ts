import {AUDIT_ACTIONS} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {afterAll, describe, expect, test} from 'vitest';
import {auditEntries} from '../../../backend/src/audit/tables';
import {categories} from '../../../backend/src/categories/tables';
import {
  disputes,
  unlockRequests,
} from '../../../backend/src/corrections/tables';
import {gymnasts} from '../../../backend/src/gymnasts/tables';
import {rounds, squads} from '../../../backend/src/schedule/tables';
import {teamRankings, teams} from '../../../backend/src/teams/tables';
import {createApiClient, signInPassClient} from '../../../dev/apiClient';
import {searchDatabase} from '../../support/testAccounts';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const {database} = server;
afterAll(() => server.close());

const SETUP_ACTIONS = AUDIT_ACTIONS.filter(action =>
  /^(gymnast|pass|teams|schedule|startList|competition)/.test(action),
);

function createUniqueText(prefix) {
  return `${prefix}-${randomUUID()}`;
}

function insertAuditEntries(competition, entries) {
  return database.insert(auditEntries).values(
    entries.map(entry => ({
      competitionId: competition.id,
      targetId: competition.id,
      at: new Date(),
      ...entry,
    })),
  );
}

/** Stores unique personal data about the gymnast at `index` in every table that can hold it. */
async function insertGymnastData(competition, index = 0) {
  const key = competition.getRoutineKey(index);
  const [firstName, lastName, clubName, reason] = [
    'First',
    'Last',
    'Club',
    'Reason',
  ].map(createUniqueText);
  await database
    .update(gymnasts)
    .set({firstName, lastName, clubName})
    .where(eq(gymnasts.id, key.gymnastId));
  const request = {
    ...key,
    competitionId: competition.id,
    actorId: randomUUID(),
    reason,
    openedAt: new Date(),
    resolvedAt: new Date(),
  };
  await database.insert(disputes).values(request);
  await database.insert(unlockRequests).values({...request, field: 'D'});
  await insertAuditEntries(competition, [
    {
      action: 'gymnastUpdated',
      gymnastId: key.gymnastId,
      valueBefore: firstName,
      valueAfter: clubName,
      reason,
    },
  ]);
  return {firstName, lastName, clubName, reason};
}

async function insertTeamAndSquad({id: competitionId, program}) {
  const [teamName, squadName] = ['Team', 'Squad'].map(createUniqueText);
  const [teamRankingId, roundId] = [randomUUID(), randomUUID()];
  await database.insert(teamRankings).values({
    id: teamRankingId,
    competitionId,
    name: 'Teams',
    countingScoreCount: 3,
  });
  await database.insert(teams).values({teamRankingId, name: teamName});
  await database.insert(rounds).values({
    id: roundId,
    competitionId,
    name: 'Morning',
    date: program.competition.startDate,
    sortOrder: 0,
  });
  await database
    .insert(squads)
    .values({roundId, name: squadName, sortOrder: 0});
  return [teamName, squadName];
}

async function signInNamedJudge(competition) {
  const [label, deviceId] = [createUniqueText('Judge'), randomUUID()];
  const {id, code, password} = await competition.createPass({label});
  await insertAuditEntries(competition, [
    {action: 'passUpdated', targetId: id, valueAfter: label},
  ]);
  const {token} = await server.api.signInPass({
    body: {code, password, deviceId},
  });
  return {
    api: createApiClient(server.url, token),
    personalTexts: [label, deviceId],
  };
}

async function closeAndAnonymise({adminApi, params}) {
  await adminApi.closeCompetition({params});
  return adminApi.anonymiseCompetition({params});
}

function eraseFirstGymnast({adminApi, params, program}) {
  return adminApi.eraseGymnast({
    params: {...params, gymnastId: program.gymnasts[0].id},
  });
}

describe('anonymising a competition', () => {
  test('leaves no name, club, team, pass label, device or reason in any table', async () => {
    const competition = await createTestCompetition(server);
    const auditValue = createUniqueText('Name');
    await insertAuditEntries(
      competition,
      SETUP_ACTIONS.map(action => ({
        action,
        valueBefore: auditValue,
        valueAfter: auditValue,
      })),
    );
    const texts = [
      auditValue,
      ...Object.values(await insertGymnastData(competition)),
      ...(await insertTeamAndSquad(competition)),
      ...(await signInNamedJudge(competition)).personalTexts,
    ];
    expect((await searchDatabase(database, texts)).length).toBeGreaterThan(
      texts.length,
    );
    await closeAndAnonymise(competition);
    expect(await searchDatabase(database, texts)).toEqual([]);
  });

  test('removes birth years, in a final category too', async () => {
    const competition = await createTestCompetition(server);
    await database
      .update(categories)
      .set({isFinal: true})
      .where(eq(categories.competitionId, competition.id));
    const program = await closeAndAnonymise(competition);
    expect(program.gymnasts.map(gymnast => gymnast.birthYear)).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  test('keeps the scores and ranks', async () => {
    const competition = await createTestCompetition(server);
    await competition.enterMarks(competition.getRoutineKey());
    await competition.adminApi.closeCompetition({params: competition.params});
    const {tables} = await competition.fetchRanking();
    await competition.adminApi.anonymiseCompetition({
      params: competition.params,
    });
    expect(await competition.fetchRanking()).toHaveProperty('tables', tables);
  });

  test('keeps the values of marks in the audit log', async () => {
    const competition = await createTestCompetition(server);
    await competition.enterMarks(competition.getRoutineKey());
    await closeAndAnonymise(competition);
    expect(
      await database
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.competitionId, competition.id)),
    ).toContainEqual(
      expect.objectContaining({
        action: 'markEntered',
        field: 'D',
        valueAfter: '4.00',
        reason: null,
      }),
    );
  });

  test('leaves other competitions alone', async () => {
    const other = await createTestCompetition(server);
    const texts = [
      ...Object.values(await insertGymnastData(other)),
      ...(await signInNamedJudge(other)).personalTexts,
    ];
    const expectedHits = await searchDatabase(database, texts);
    await closeAndAnonymise(await createTestCompetition(server));
    expect(await searchDatabase(database, texts)).toEqual(expectedHits);
  });

  test('is rejected while it is live', async () => {
    const {adminApi, params} = await createTestCompetition(server);
    await expect(adminApi.anonymiseCompetition({params})).rejects.toMatchObject(
      {code: 'COMPETITION_STILL_OPEN'},
    );
  });

  test('prevents it from reopening', async () => {
    const competition = await createTestCompetition(server);
    await closeAndAnonymise(competition);
    await expect(
      competition.adminApi.reopenCompetition({
        params: competition.params,
        body: {reason: 'Late protest'},
      }),
    ).rejects.toMatchObject({code: 'COMPETITION_ANONYMISED'});
  });
});

describe('erasing a gymnast', () => {
  test.each(['live', 'closed'])(
    'leaves none of her details in any table of a %s competition',
    async status => {
      const competition = await createTestCompetition(server, {status});
      const details = await insertGymnastData(competition);
      await eraseFirstGymnast(competition);
      expect(await searchDatabase(database, Object.values(details))).toEqual(
        [],
      );
    },
  );

  test("removes a reason that names her on another gymnast's routine", async () => {
    const competition = await createTestCompetition(server);
    const reason = `Swapped with ${(await insertGymnastData(competition)).lastName.toUpperCase()}.`;
    await insertAuditEntries(competition, [
      {action: 'markSwapped', ...competition.getRoutineKey(1), reason},
    ]);
    await eraseFirstGymnast(competition);
    expect(await searchDatabase(database, [reason])).toEqual([]);
  });

  test("keeps other gymnasts' details", async () => {
    const competition = await createTestCompetition(server);
    const texts = Object.values(await insertGymnastData(competition, 1));
    const expectedHits = await searchDatabase(database, texts);
    await eraseFirstGymnast(competition);
    expect(await searchDatabase(database, texts)).toEqual(expectedHits);
  });

  test('keeps her score', async () => {
    const competition = await createTestCompetition(server);
    await competition.enterMarks(competition.getRoutineKey());
    await eraseFirstGymnast(competition);
    expect(
      await competition.fetchRoutine(competition.getRoutineKey()),
    ).toMatchObject({score: {total: 13_150}});
  });

  test('of another competition is rejected', async () => {
    const [own, {program}] = [
      await createTestCompetition(server),
      await createTestCompetition(server),
    ];
    await expect(eraseFirstGymnast({...own, program})).rejects.toMatchObject({
      code: 'NOT_FOUND',
      field: 'gymnastId',
    });
  });
});

describe("a pass's deletion request", () => {
  test('erases its label and device from every table', async () => {
    const {api, personalTexts} = await signInNamedJudge(
      await createTestCompetition(server),
    );
    await api.requestAccountDeletion({body: {}});
    expect(await searchDatabase(database, personalTexts)).toEqual([]);
  });

  test("keeps the judge's marks", async () => {
    const competition = await createTestCompetition(server);
    const judge = await competition.createPassApi();
    await judge.submitMark({
      body: createSubmission(competition.getRoutineKey(), 'D', 4000),
    });
    await judge.requestAccountDeletion({body: {}});
    expect(
      await competition.fetchRoutine(competition.getRoutineKey()),
    ).toMatchObject({fields: {D: {state: 'sent', value: 4000}}});
  });

  test("signs out only the requesting screen of a viewer's pass", async () => {
    const competition = await createTestCompetition(server);
    const viewer = await competition.createPassApi({role: 'viewer'});
    const otherViewer = await signInPassClient(server.url, viewer.pass);
    await viewer.requestAccountDeletion({body: {}});
    await expect(viewer.getIdentity()).rejects.toMatchObject({
      code: 'SESSION_ENDED',
    });
    expect(await otherViewer.getIdentity()).toMatchObject({label: ''});
  });
});
