import {RULE_PRESETS} from '@chalkmark/scoring';
import {range} from 'es-toolkit';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {loadAuditEntries} from '../../support/databaseRows';
import {importRows} from '../../support/startListSteps';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const DETAILS = {
  startNo: 50,
  firstName: 'Žofie',
  lastName: 'Černá',
  clubName: 'Sokol Brno',
  birthYear: 2015,
};

async function addGymnast({adminApi, params}, overrides = {}) {
  const program = await adminApi.addGymnast({
    params,
    body: {...DETAILS, category: {name: 'U10'}, ...overrides},
  });
  return {program, gymnast: program.gymnasts.at(-1)};
}

async function updateGymnast({adminApi, params}, gymnastId, body) {
  const program = await adminApi.updateGymnast({
    params: {...params, gymnastId},
    body,
  });
  return {program, gymnast: program.gymnasts.find(({id}) => id === gymnastId)};
}

async function createCompetitionWithRows(rows) {
  const competition = await createTestCompetition(server, {categoryNames: []});
  const {gymnasts} = await importRows(competition, rows);
  return {competition, gymnasts};
}

const deleteGymnast = ({adminApi, params}, gymnastId) =>
  adminApi.deleteGymnast({params: {...params, gymnastId}});

async function loadLastAuditEntry(competition) {
  return (await loadAuditEntries(server, competition.id)).at(-1);
}

describe('adding a gymnast', () => {
  test('puts her last in the start order, whatever her number', async () => {
    const {competition} = await createCompetitionWithRows([{}, {}]);
    const {program} = await addGymnast(competition);
    expect(program.gymnasts.map(gymnast => gymnast.startNo)).toEqual([
      101, 102, 50,
    ]);
  });

  test('is audited with her details', async () => {
    const competition = await createTestCompetition(server);
    const {gymnast} = await addGymnast(competition);
    expect(await loadLastAuditEntry(competition)).toMatchObject({
      action: 'gymnastAdded',
      gymnastId: gymnast.id,
      valueAfter: '50, Žofie Černá, Sokol Brno, 2015',
    });
  });

  test.each([
    ['U10', 1],
    ['under 12', 0],
  ])(
    'with the typed category "%s" puts her in category %i',
    async (name, categoryIndex) => {
      const {program, gymnast} = await addGymnast(
        await createTestCompetition(server),
        {category: {name}},
      );
      expect(gymnast.categoryId).toBe(program.categories[categoryIndex].id);
    },
  );

  test('twice at once with one start number succeeds once', async () => {
    const competition = await createTestCompetition(server);
    const results = await Promise.allSettled([
      addGymnast(competition),
      addGymnast(competition),
    ]);
    expect(
      results.filter(result => result.status === 'rejected'),
    ).toMatchObject([
      {
        reason: {
          code: 'START_NO_TAKEN',
          field: 'startNo',
          details: {startNo: 50},
        },
      },
    ]);
  });

  test('is rejected at 2,000 gymnasts', async () => {
    const {competition} = await createCompetitionWithRows(
      range(2000).map(() => ({})),
    );
    await expect(addGymnast(competition)).rejects.toMatchObject({
      code: 'LIMIT_REACHED',
      details: {limit: 2000},
    });
  });

  test.each([
    ['squadId', ({squadId}) => ({squadId})],
    ['teamId', ({teamId}) => ({teamId})],
    ['category.id', ({categoryId}) => ({category: {id: categoryId}})],
  ])(
    "is rejected with another competition's %s",
    async (field, pickOverrides) => {
      const {gymnasts} = await createCompetitionWithRows([
        {squad: 'A', team: 'Reds'},
      ]);
      await expect(
        addGymnast(
          await createTestCompetition(server),
          pickOverrides(gymnasts[0]),
        ),
      ).rejects.toMatchObject({code: 'NOT_FOUND', field});
    },
  );

  test('is rejected with a team that is not ranked in her category', async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([
      {category: 'U8', team: 'Reds'},
    ]);
    await expect(
      addGymnast(competition, {teamId: gymnasts[0].teamId}),
    ).rejects.toMatchObject({code: 'TEAM_MEMBER_INELIGIBLE'});
  });
});

describe('a late entry', () => {
  const ROWS = [
    {squad: 'Team', team: 'Reds'},
    {squad: 'Club', clubName: 'Sokol Brno'},
    {squad: 'Small'},
    {squad: 'Other category', category: 'U8'},
    ...['Team', 'Team', 'Club', 'Club', 'Small'].map(squad => ({squad})),
  ];

  test.each([
    ["joins her team's squad", gymnasts => ({teamId: gymnasts[0].teamId}), 0],
    ["without a team joins her club's squad", () => ({}), 1],
    [
      'of a new club joins the smallest squad of her category',
      () => ({clubName: 'Hilltop'}),
      2,
    ],
    [
      'of a new category joins the smallest squad on her apparatus',
      () => ({category: {name: 'U14'}}),
      3,
    ],
  ])('%s', async (_rule, createOverrides, expectedIndex) => {
    const {competition, gymnasts} = await createCompetitionWithRows(ROWS);
    const {gymnast} = await addGymnast(competition, createOverrides(gymnasts));
    expect(gymnast.squadId).toBe(gymnasts[expectedIndex].squadId);
  });

  test('can be left without a squad', async () => {
    const {competition} = await createCompetitionWithRows(ROWS);
    expect(
      (await addGymnast(competition, {squadId: null})).gymnast.squadId,
    ).toBeNull();
  });
});

describe('editing a gymnast', () => {
  test('changes only the fields that are sent', async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([
      {squad: 'A', team: 'Reds'},
    ]);
    const {gymnast} = await updateGymnast(competition, gymnasts[0].id, {
      startNo: 7,
      birthYear: null,
    });
    expect(gymnast).toEqual({...gymnasts[0], startNo: 7, birthYear: null});
  });

  test("is rejected with another gymnast's start number", async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([{}, {}]);
    await expect(
      updateGymnast(competition, gymnasts[0].id, {startNo: 102}),
    ).rejects.toMatchObject({code: 'START_NO_TAKEN'});
  });

  test('audits each kind of change separately', async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([
      {squad: 'A', team: 'Reds'},
      {category: 'U8', squad: 'B', team: 'Blues'},
    ]);
    const [{id}, {categoryId, squadId, teamId}] = gymnasts;
    await updateGymnast(competition, id, {
      startNo: 101,
      lastName: 'Mala',
      category: {id: categoryId},
      squadId,
      teamId,
      isGuest: true,
      isHidden: true,
    });
    const entries = await loadAuditEntries(server, competition.id);
    expect(
      entries
        .filter(entry => entry.gymnastId === id)
        .map(entry => [entry.action, entry.valueBefore, entry.valueAfter]),
    ).toEqual([
      [
        'gymnastUpdated',
        '101, Ada Novak 101, Riverside, 2015',
        '101, Ada Mala, Riverside, 2015',
      ],
      ['gymnastCategoryChanged', 'U10', 'U8'],
      ['gymnastSquadChanged', 'A', 'B'],
      ['gymnastTeamChanged', 'Reds', 'Blues'],
      ['guestSet', null, null],
      ['gymnastHidden', null, null],
    ]);
  });

  test('puts her last in a new squad', async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([
      {squad: 'A'},
      {squad: 'B'},
    ]);
    const {program} = await updateGymnast(competition, gymnasts[0].id, {
      squadId: gymnasts[1].squadId,
    });
    expect(program.gymnasts.map(gymnast => gymnast.startNo)).toEqual([
      102, 101,
    ]);
  });

  test('takes her out of a team that is not ranked in her new category', async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([
      {team: 'Reds'},
    ]);
    const {gymnast} = await updateGymnast(competition, gymnasts[0].id, {
      category: {name: 'U14'},
    });
    expect(gymnast.teamId).toBeNull();
  });

  test('keeps her marks through a new number and category', async () => {
    const competition = await createTestCompetition(server, {
      categoryNames: ['U10', 'U12'],
    });
    const routineKey = competition.getRoutineKey();
    await competition.enterMarks(routineKey);
    const {gymnast} = await updateGymnast(competition, routineKey.gymnastId, {
      startNo: 99,
      category: {name: 'U12'},
    });
    const ranking = await competition.fetchRanking(gymnast.categoryId);
    expect(ranking.tables[0].rows[0]).toMatchObject({id: gymnast.id, rank: 1});
  });

  test('needs a reason to move her marks under other rules', async () => {
    const competition = await createTestCompetition(server, {
      categoryNames: ['U10', 'U12'],
    });
    const {adminApi, params, program} = competition;
    const category = {id: program.categories[1].id};
    await adminApi.setRules({
      params,
      body: {categoryIds: [category.id], ruleSet: RULE_PRESETS.club},
    });
    const routineKey = competition.getRoutineKey();
    await competition.enterMarks(routineKey);
    await expect(
      updateGymnast(competition, routineKey.gymnastId, {category}),
    ).rejects.toMatchObject({code: 'REASON_REQUIRED'});
    await updateGymnast(competition, routineKey.gymnastId, {
      category,
      reason: 'Wrong year',
    });
    expect(await loadLastAuditEntry(competition)).toMatchObject({
      action: 'gymnastCategoryChanged',
      reason: 'Wrong year',
    });
  });

  test('audits a withdrawal and its undo', async () => {
    const competition = await createTestCompetition(server);
    const [{id}] = competition.program.gymnasts;
    await updateGymnast(competition, id, {isWithdrawn: true});
    await updateGymnast(competition, id, {isWithdrawn: false});
    expect(await loadAuditEntries(server, competition.id)).toMatchObject([
      {action: 'gymnastWithdrawn'},
      {action: 'gymnastReinstated'},
    ]);
  });

  test('of another competition is rejected', async () => {
    const {gymnasts} = await createCompetitionWithRows([{}]);
    await expect(
      updateGymnast(await createTestCompetition(server), gymnasts[0].id, {
        isGuest: true,
      }),
    ).rejects.toMatchObject({code: 'NOT_FOUND'});
  });
});

describe('deleting a gymnast', () => {
  test('without marks removes her and audits her start number', async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([{}]);
    expect((await deleteGymnast(competition, gymnasts[0].id)).gymnasts).toEqual(
      [],
    );
    expect(await loadLastAuditEntry(competition)).toMatchObject({
      action: 'gymnastDeleted',
      valueBefore: '101',
    });
  });

  test('leaves no name of hers in the audit log', async () => {
    const {competition, gymnasts} = await createCompetitionWithRows([{}]);
    await updateGymnast(competition, gymnasts[0].id, {
      lastName: 'Zwyer',
      reason: 'She is called Zwyer',
    });
    await deleteGymnast(competition, gymnasts[0].id);
    expect(
      JSON.stringify(await loadAuditEntries(server, competition.id)),
    ).not.toMatch(/Ada|Novak|Zwyer/);
  });

  test('with a mark withdraws her and keeps the mark', async () => {
    const competition = await createTestCompetition(server);
    const routineKey = competition.getRoutineKey();
    await competition.enterMarks(routineKey, {D: 4000});
    const routineBefore = await competition.fetchRoutine(routineKey);
    const {gymnasts} = await deleteGymnast(competition, routineKey.gymnastId);
    expect(gymnasts[0]).toMatchObject({
      id: routineKey.gymnastId,
      isWithdrawn: true,
    });
    expect(await competition.fetchRoutine(routineKey)).toEqual(routineBefore);
  });

  test('of another competition is rejected', async () => {
    const {gymnasts} = await createCompetitionWithRows([{}]);
    await expect(
      deleteGymnast(await createTestCompetition(server), gymnasts[0].id),
    ).rejects.toMatchObject({code: 'NOT_FOUND'});
  });
});
