import {MAX_FILE_BYTES} from '@chalkmark/contract';
import {omit, range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {loadAuditEntries} from '../../support/databaseRows';
import {listNames} from '../../support/setupSteps';
import {importRows} from '../../support/startListSteps';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const createEmptyCompetition = () =>
  createTestCompetition(server, {categoryNames: []});
const fetchProgram = ({adminApi, params}) => adminApi.getProgram({params});
const undoImport = ({adminApi, params}, importId) =>
  adminApi.undoImport({params: {...params, importId}});

describe('reading a start list', () => {
  async function readSource(body) {
    const {adminApi, params} = await createEmptyCompetition();
    return adminApi.readStartList({params, body});
  }

  test('an uploaded file is returned as text cells', async () => {
    const fileBase64 = Buffer.from('Jméno;Oddíl\nŽofie Černá;Brno').toString(
      'base64',
    );
    expect(await readSource({fileBase64})).toEqual([
      {
        name: null,
        gymnastRowCount: 1,
        table: [
          ['Jméno', 'Oddíl'],
          ['Žofie Černá', 'Brno'],
        ],
      },
    ]);
  });

  test('pasted rows are split at tabs', async () => {
    const [{table}] = await readSource({
      text: 'Name\tClub\nNovak, Ada\tRiverside',
    });
    expect(table[1]).toEqual(['Novak, Ada', 'Riverside']);
  });

  test.each([
    ['FILE_NOT_UTF8', Buffer.from('Name;Verein\nJörg Müller;TSV', 'latin1')],
    ['FILE_EMPTY', Buffer.alloc(0)],
    ['FILE_TOO_LARGE', Buffer.alloc(MAX_FILE_BYTES + 1, 'a')],
    [
      'TOO_MANY_ROWS',
      Buffer.from(`Name,Club\n${'Ada Novak,Riverside\n'.repeat(2001)}`),
    ],
  ])('the rejection %s reaches the client', async (code, bytes) => {
    await expect(
      readSource({fileBase64: bytes.toString('base64')}),
    ).rejects.toMatchObject({code});
  });

  test('an unmatched quotation mark is reported with its row', async () => {
    await expect(
      readSource({text: 'Name,Club\nAda Novak,A\n"Eva Mala,B'}),
    ).rejects.toMatchObject({
      code: 'QUOTE_UNMATCHED',
      details: {rowNumber: 3},
    });
  });

  test('a judge cannot upload a file', async () => {
    const {createPassApi, params} = await createTestCompetition(server);
    const judgeApi = await createPassApi();
    await expect(
      judgeApi.readStartList({params, body: {text: 'Name'}}),
    ).rejects.toMatchObject({code: 'FORBIDDEN'});
  });
});

describe('importing', () => {
  test('the order of the rows is the start order, after the existing gymnasts', async () => {
    const competition = await createTestCompetition(server, {
      gymnastsPerCategory: 2,
    });
    const {gymnasts} = await importRows(competition, [
      {startNo: 30},
      {startNo: 10},
      {startNo: 20},
    ]);
    expect(gymnasts.map(gymnast => gymnast.startNo)).toEqual([
      1, 2, 30, 10, 20,
    ]);
  });

  test('only a category whose name is new in any case is created', async () => {
    const competition = await createTestCompetition(server);
    const {categories} = await importRows(competition, [
      {category: 'UNDER 12'},
      {category: 'U10'},
      {category: 'u10'},
    ]);
    expect(listNames(categories)).toEqual(['Under 12', 'U10']);
  });

  test('squads of the same name in two rounds are two squads', async () => {
    const {rounds, gymnasts} = await importRows(
      await createEmptyCompetition(),
      [
        {round: 'Morning', squad: 'B'},
        {round: 'Morning', squad: 'A'},
        {round: 'Afternoon', squad: 'A'},
      ],
    );
    expect(rounds.map(round => [round.name, listNames(round.squads)])).toEqual([
      ['Morning', ['B', 'A']],
      ['Afternoon', ['A']],
    ]);
    expect(gymnasts[2].squadId).toBe(rounds[1].squads[0].id);
  });

  test('a squad without a round gets the default round', async () => {
    const {rounds} = await importRows(await createEmptyCompetition(), [
      {squad: 'A'},
    ]);
    expect(rounds).toMatchObject([{name: 'Round 1', squads: [{name: 'A'}]}]);
  });

  test('a round without squads gets the default squad', async () => {
    const {rounds} = await importRows(await createEmptyCompetition(), [
      {round: 'Morning'},
    ]);
    expect(rounds).toMatchObject([
      {name: 'Morning', squads: [{name: 'Squad 1'}]},
    ]);
  });

  test('a later import joins the squad and the team that it names', async () => {
    const competition = await createEmptyCompetition();
    await importRows(competition, [
      {round: 'Morning', squad: 'A'},
      {round: 'Afternoon', squad: 'B', team: 'Reds'},
    ]);
    const {gymnasts} = await importRows(competition, [
      {startNo: 1, squad: 'b', team: 'REDS'},
    ]);
    expect(gymnasts[2]).toMatchObject({
      squadId: gymnasts[1].squadId,
      teamId: gymnasts[1].teamId,
    });
  });

  test('a late row without a squad joins a squad of its category', async () => {
    const competition = await createEmptyCompetition();
    await importRows(competition, [
      {category: 'U8', squad: 'A'},
      {category: 'U10', squad: 'B'},
    ]);
    const {gymnasts} = await importRows(competition, [
      {startNo: 1, category: 'U10'},
    ]);
    expect(gymnasts[2].squadId).toBe(gymnasts[1].squadId);
  });

  test('teams share one best-three ranking that spans their categories', async () => {
    const {teamRankings, categories} = await importRows(
      await createEmptyCompetition(),
      [
        {category: 'U8', team: 'Reds'},
        {category: 'U10', team: 'Blues'},
        {category: 'U12'},
      ],
    );
    expect(teamRankings).toMatchObject([
      {
        name: 'Teams',
        countingScoreCount: 3,
        categoryIds: [categories[0].id, categories[1].id].sort(),
        teams: [{name: 'Blues'}, {name: 'Reds'}],
      },
    ]);
  });

  test('teams of other categories get a ranking of their own in a later import', async () => {
    const competition = await createEmptyCompetition();
    await importRows(competition, [{category: 'Girls', team: 'Reds'}]);
    const {teamRankings} = await importRows(competition, [
      {startNo: 1, category: 'Boys', team: 'Reds'},
    ]);
    expect(listNames(teamRankings)).toEqual(['Teams', 'Teams 2']);
  });

  test('concurrent requests with one id import and audit once', async () => {
    const competition = await createEmptyCompetition();
    const id = randomUUID();
    await Promise.all(
      range(3).map(() => importRows(competition, [{}, {}], id)),
    );
    const entries = await loadAuditEntries(server, competition.id);
    expect((await fetchProgram(competition)).gymnasts).toHaveLength(2);
    expect(
      entries.filter(entry => entry.action === 'startListImported'),
    ).toMatchObject([{valueAfter: '2'}]);
  });

  test("the id of another competition's import is rejected", async () => {
    const id = randomUUID();
    await importRows(await createEmptyCompetition(), [{}], id);
    await expect(
      importRows(await createEmptyCompetition(), [{}], id),
    ).rejects.toMatchObject({code: 'INVALID_INPUT', field: 'id'});
  });

  test.each([
    ['a start number that is in use', [{}, {startNo: 1}], 'START_NO_TAKEN'],
    ['a repeated start number', [{startNo: 9}, {startNo: 9}], 'START_NO_TAKEN'],
    ['the 2,001st gymnast', range(1997).map(() => ({})), 'LIMIT_REACHED'],
    [
      'too many squads',
      range(100).map(index => ({squad: `S${index}`})),
      'LIMIT_REACHED',
    ],
  ])('an import with %s changes nothing', async (_cause, rows, code) => {
    const competition = await createTestCompetition(server);
    const programBefore = await fetchProgram(competition);
    await expect(importRows(competition, rows)).rejects.toMatchObject({code});
    expect(await fetchProgram(competition)).toEqual(programBefore);
  });
});

describe('undoing an import', () => {
  async function createImport(
    rows = [{squad: 'A', team: 'Reds'}, {category: 'Under 12'}],
  ) {
    const competition = await createTestCompetition(server);
    const programBefore = await fetchProgram(competition);
    const importId = randomUUID();
    const program = await importRows(competition, rows, importId);
    return {competition, importId, programBefore, program};
  }

  async function markImportedGymnast({competition, program}) {
    await competition.enterMarks(
      {...competition.getRoutineKey(), gymnastId: program.gymnasts.at(-1).id},
      {D: 4000},
    );
  }

  test('restores the earlier set-up', async () => {
    const {competition, importId, programBefore} = await createImport();
    const program = await undoImport(competition, importId);
    expect(omit(program, ['version'])).toEqual(
      omit(programBefore, ['version']),
    );
  });

  test('leaves no name of a removed gymnast in the audit log', async () => {
    const {competition, importId, program} = await createImport();
    await competition.adminApi.updateGymnast({
      params: {...competition.params, gymnastId: program.gymnasts.at(-1).id},
      body: {lastName: 'Zwyer'},
    });
    await undoImport(competition, importId);
    expect(
      JSON.stringify(await loadAuditEntries(server, competition.id)),
    ).not.toMatch(/Ada|Novak|Zwyer/);
  });

  test('is audited with the number of removed gymnasts', async () => {
    const {competition, importId} = await createImport();
    await undoImport(competition, importId);
    expect(
      (await loadAuditEntries(server, competition.id)).at(-1),
    ).toMatchObject({action: 'importUndone', valueBefore: '2'});
  });

  test('keeps the category, squad and team that a later gymnast uses', async () => {
    const {competition, importId} = await createImport();
    const {categories, rounds, teamRankings} = await importRows(competition, [
      {startNo: 200, squad: 'A', team: 'Reds'},
    ]);
    expect(await undoImport(competition, importId)).toMatchObject({
      categories,
      rounds,
      teamRankings,
    });
  });

  test('keeps a category that a pass is limited to', async () => {
    const {competition, importId, program} = await createImport();
    await competition.createPass({categoryIds: [program.categories[1].id]});
    expect(
      listNames((await undoImport(competition, importId)).categories),
    ).toEqual(['Under 12', 'U10']);
  });

  test('is possible while only other gymnasts have marks', async () => {
    const {competition, importId} = await createImport();
    await competition.enterMarks(competition.getRoutineKey());
    expect((await undoImport(competition, importId)).gymnasts).toHaveLength(4);
  });

  test('is rejected once one of its gymnasts has a mark', async () => {
    const fixture = await createImport();
    await markImportedGymnast(fixture);
    await expect(
      undoImport(fixture.competition, fixture.importId),
    ).rejects.toMatchObject({code: 'IMPORT_HAS_MARKS'});
  });

  test('is listed as possible until the first mark', async () => {
    const fixture = await createImport();
    const {adminApi, params} = fixture.competition;
    expect(await adminApi.listImports({params})).toMatchObject([
      {id: fixture.importId, gymnastCount: 2, canUndo: true},
    ]);
    await markImportedGymnast(fixture);
    expect(await adminApi.listImports({params})).toMatchObject([
      {canUndo: false},
    ]);
  });

  test('is not possible from another competition', async () => {
    const {importId} = await createImport();
    await expect(
      undoImport(await createEmptyCompetition(), importId),
    ).rejects.toMatchObject({code: 'NOT_FOUND'});
  });
});
