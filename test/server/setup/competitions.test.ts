import {addDays} from '@chalkmark/contract';
import {RULE_PRESETS} from '@chalkmark/scoring';
import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {afterAll, expect, test} from 'vitest';
import {auditEntries} from '../../../backend/src/audit/tables';
import {categories} from '../../../backend/src/categories/tables';
import {gymnasts} from '../../../backend/src/gymnasts/tables';
import {accessPasses} from '../../../backend/src/passes/tables';
import {rounds} from '../../../backend/src/schedule/tables';
import {
  teamRankingCategories,
  teamRankings,
  teams,
} from '../../../backend/src/teams/tables';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const server = await startTestServer();
afterAll(() => server.close());

const DETAILS = {
  name: 'Autumn Cup',
  venue: 'Town Hall',
  startDate: '2090-10-05',
  endDate: '2090-10-06',
  timeZone: 'Europe/Prague',
};

function updateCompetition({adminApi, params, program}, changes) {
  return adminApi.updateCompetition({
    params,
    body: {...program.competition, ...changes},
  });
}

test('a new competition is a draft with a six-character code', async () => {
  const {adminApi} = await createTestCompetition(server);
  const {competition} = await adminApi.createCompetition({body: DETAILS});
  expect(competition).toMatchObject({
    ...DETAILS,
    status: 'draft',
    code: expect.stringMatching(/^[A-Z0-9]{6}$/),
    spreadThreshold: 500,
  });
});

test("the list holds only the club's competitions, the latest first", async () => {
  await createTestCompetition(server, {name: 'Other club'});
  const {adminApi} = await createTestCompetition(server);
  await adminApi.createCompetition({body: DETAILS});
  expect(await adminApi.listCompetitions()).toMatchObject([
    {name: 'Autumn Cup', gymnastCount: 0},
    {name: 'Spring Cup', gymnastCount: 4},
  ]);
});

test.each([
  [{name: '  '}, 'INVALID_INPUT', 'name'],
  [{startDate: '2090-02-30'}, 'INVALID_INPUT', 'startDate'],
  [{endDate: '2090-10-04'}, 'INVALID_INPUT', 'endDate'],
  [{endDate: '2090-11-05'}, 'INVALID_INPUT', 'endDate'],
  [{timeZone: 'Europe/Atlantis'}, 'UNKNOWN_TIME_ZONE', 'timeZone'],
])(
  'a competition with %j is rejected and names the field',
  async (changes, code, field) => {
    const {adminApi} = await createTestCompetition(server);
    const response = await fetch(`${server.url}/competitions`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${adminApi.token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({...DETAILS, ...changes}),
    });
    expect(await response.json()).toMatchObject({code, field});
    expect(await adminApi.listCompetitions()).toHaveLength(1);
  },
);

test.each(['UTC', 'Europe/Kyiv', 'Asia/Kolkata'])(
  'the device time zone %s is stored as given',
  async timeZone => {
    const {adminApi} = await createTestCompetition(server);
    const {competition} = await adminApi.createCompetition({
      body: {...DETAILS, timeZone},
    });
    expect(competition.timeZone).toBe(timeZone);
  },
);

test('a copy has the set-up of its source, but no gymnasts, teams or final results', async () => {
  const source = await createTestCompetition(server, {
    panelFields: ['E1', 'E2', 'D'],
    attemptCount: 2,
    ruleSet: RULE_PRESETS.club,
  });
  const categoryId = source.program.categories[0].id;
  const [{id: teamRankingId}] = await server.database
    .insert(teamRankings)
    .values({competitionId: source.id, name: 'Clubs', countingScoreCount: 3})
    .returning();
  await server.database
    .insert(teamRankingCategories)
    .values({teamRankingId, categoryId});
  await server.database.insert(teams).values({teamRankingId, name: 'Team A'});
  await server.database
    .update(categories)
    .set({isFinal: true})
    .where(eq(categories.id, categoryId));

  const copy = await source.adminApi.createCompetition({
    body: {...DETAILS, sourceCompetitionId: source.id},
  });
  expect(copy).toMatchObject({
    apparatus: [{name: 'Beam'}, {name: 'Floor'}],
    categories: [
      {
        name: 'Under 12',
        ruleSet: RULE_PRESETS.club,
        isFinal: false,
        panels: copy.apparatus.map(({id}) => ({
          apparatusId: id,
          fields: ['E1', 'E2', 'D'],
          attemptCount: 2,
        })),
      },
    ],
    teamRankings: [
      {
        name: 'Clubs',
        countingScoreCount: 3,
        categoryIds: [copy.categories[0].id],
        teams: [],
      },
    ],
    gymnasts: [],
  });
});

test("another club's competition cannot be copied", async () => {
  const other = await createTestCompetition(server);
  const {adminApi} = await createTestCompetition(server);
  await expect(
    adminApi.createCompetition({
      body: {...DETAILS, sourceCompetitionId: other.id},
    }),
  ).rejects.toMatchObject({code: 'NOT_FOUND', field: 'sourceCompetitionId'});
});

test('editing a live competition audits only the values that changed', async () => {
  const competition = await createTestCompetition(server);
  await updateCompetition(competition, {
    name: 'Summer Cup',
    spreadThreshold: 300,
  });
  expect(
    await server.database
      .select()
      .from(auditEntries)
      .where(eq(auditEntries.competitionId, competition.id)),
  ).toMatchObject([
    {
      action: 'competitionUpdated',
      valueBefore: 'Spring Cup, ΔE 0.50',
      valueAfter: 'Summer Cup, ΔE 0.30',
    },
  ]);
});

test('extending a competition extends the passes that covered all of it', async () => {
  const competition = await createTestCompetition(server, {date: '2090-03-31'});
  await competition.createPass();
  await updateCompetition(competition, {endDate: '2090-04-01'});
  expect(
    await competition.adminApi.listPasses({params: competition.params}),
  ).toMatchObject([{validDays: ['2090-03-31', '2090-04-01']}]);
});

test('postponing a competition moves its rounds', async () => {
  const competition = await createTestCompetition(server, {date: '2090-03-01'});
  await server.database.insert(rounds).values({
    competitionId: competition.id,
    name: 'Morning',
    date: '2090-03-01',
    sortOrder: 0,
  });
  const program = await updateCompetition(competition, {
    startDate: '2090-03-08',
    endDate: '2090-03-08',
  });
  expect(program.rounds).toMatchObject([{date: '2090-03-08'}]);
});

test('postponing a live competition closes the sockets of its judges', async () => {
  const competition = await createTestCompetition(server);
  const judge = await competition.createPassApi();
  const {closed} = await openTestSocket(
    server.url,
    judge.token,
    competition.id,
  );
  const date = addDays(competition.program.competition.startDate, 7);
  await updateCompetition(competition, {startDate: date, endDate: date});
  expect(await closed).toMatchObject({reason: 'PASS_NOT_VALID_TODAY'});
});

test('deleting a draft deletes its gymnasts, passes and audit entries', async () => {
  const competition = await createTestCompetition(server, {status: 'draft'});
  const {adminApi, params} = competition;
  await competition.createPass();
  await updateCompetition(competition, {name: 'Renamed'});
  await adminApi.deleteCompetition({params});
  expect(await adminApi.listCompetitions()).toEqual([]);
  for (const table of [gymnasts, accessPasses, auditEntries]) {
    expect(
      await server.database.$count(
        table,
        eq(table.competitionId, competition.id),
      ),
    ).toBe(0);
  }
});

test.each(['live', 'closed'])(
  'a %s competition cannot be deleted',
  async status => {
    const {adminApi, params} = await createTestCompetition(server, {status});
    await expect(adminApi.deleteCompetition({params})).rejects.toMatchObject({
      code: 'COMPETITION_NOT_DRAFT',
    });
  },
);

test('requests with the same id create one competition', async () => {
  const {adminApi} = await createTestCompetition(server);
  const body = {...DETAILS, id: randomUUID()};
  const [first, retry] = await Promise.all([
    adminApi.createCompetition({body}),
    adminApi.createCompetition({body}),
  ]);
  expect(retry).toEqual(first);
  expect(await adminApi.listCompetitions()).toHaveLength(2);
});

test("a new competition cannot take the id of another club's", async () => {
  const {id} = await createTestCompetition(server);
  const {adminApi} = await createTestCompetition(server);
  await expect(
    adminApi.createCompetition({body: {...DETAILS, id}}),
  ).rejects.toMatchObject({code: 'INVALID_INPUT', field: 'id'});
});
