import {formatFullName} from '@chalkmark/contract';
import {FIELDS, RULE_PRESETS} from '@chalkmark/scoring';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {createExportCompetition} from '../../support/exportCompetition';
import {
  readCsvRecords,
  readCsvRows,
  readPdfPages,
  readXlsxSheets,
} from '../../support/exportFiles';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const formatScore = value => (value / 1000).toFixed(3);

describe('with random marks', () => {
  let competition;
  let expectedRows;

  beforeAll(async () => {
    competition = await createExportCompetition(server, {
      panelFields: [...FIELDS],
      gymnastsPerCategory: 8,
    });
    const mark = fc.integer({min: 0, max: 80}).map(step => step * 50);
    const routines = fc.sample(
      fc.record(Object.fromEntries(FIELDS.map(field => [field, mark]))),
      {seed: 11, numRuns: 16},
    );
    for (const [index, marks] of routines.entries()) {
      await competition.enterMarks(
        competition.getRoutineKey(Math.floor(index / 2), index % 2),
        marks,
      );
    }
    const [allAround, ...apparatusTables] = (await competition.fetchRanking())
      .tables;
    expectedRows = allAround.rows.map(row => {
      const gymnast = competition.program.gymnasts.find(
        ({id}) => id === row.id,
      );
      const apparatusRows = apparatusTables.map(({rows}) =>
        rows.find(({id}) => id === row.id),
      );
      return {
        labels: [
          row.rank,
          gymnast.startNo,
          formatFullName(gymnast),
          gymnast.clubName,
        ],
        apparatusRows,
        totals: [...apparatusRows, row].map(({total}) => total),
      };
    });
  });

  test('the CSV has the figures of the live ranking', async () => {
    const rows = readCsvRows(await competition.exportFile('exportResults'));
    expect(rows.slice(1)).toEqual(
      expectedRows.map(({labels, totals}) => [
        ...labels.map(String),
        'Under 12',
        ...totals.map(formatScore),
        expect.any(String),
        'Provisional',
      ]),
    );
  });

  test('the XLSX has the figures of the live ranking, as numbers', async () => {
    const [{data}] = await readXlsxSheets(
      await competition.exportFile('exportResults', {format: 'xlsx'}),
    );
    expect(data.slice(1).map(row => row.slice(0, -2))).toEqual(
      expectedRows.map(({labels, totals}) => [
        ...labels,
        'Under 12',
        ...totals.map(total => total / 1000),
      ]),
    );
  });

  test('the PDF has the figures of the live ranking, with the rank, D, E and NS on each apparatus', async () => {
    const [page] = await readPdfPages(
      await competition.exportFile('exportResults', {format: 'pdf'}),
    );
    const expectedWords = expectedRows.flatMap(
      ({labels, apparatusRows, totals}) => [
        ...labels,
        ...apparatusRows.flatMap(({total, rank, dScore, eScore, nsPenalty}) => [
          formatScore(total),
          `(${rank})`,
          ...[dScore, eScore, nsPenalty].map(formatScore),
        ]),
        formatScore(totals.at(-1)),
      ],
    );
    expect(page).toContain(expectedWords.join(' '));
  });
});

test('a rank decided by a tie-break names it, and a shared rank skips the next', async () => {
  const competition = await createExportCompetition(server);
  await competition.enterTotals([[13_000], [13_000], [12_000]]);
  await competition.enterMarks(competition.getRoutineKey(3), {
    E1: 1000,
    D: 3000,
  });
  expect(await competition.exportRecords()).toMatchObject([
    {Rank: '1', 'Start number': '1', Note: ''},
    {Rank: '1', 'Start number': '2', Note: ''},
    {Rank: '3', 'Start number': '4', Note: 'Tie broken by E score'},
    {Rank: '4', 'Start number': '3', Note: 'Tie broken by E score'},
  ]);
});

test('a zero is ranked; a guest, a DNF and a DNS follow without a rank', async () => {
  const competition = await createExportCompetition(server, {
    ruleSet: {...RULE_PRESETS.standard, missedApparatus: 'unranked'},
  });
  await competition.enterTotals([[], [12_000], [14_000, 14_000]]);
  await competition.updateGymnast(0, {isWithdrawn: true});
  await competition.setOutcome('didNotStart', 1, 1);
  await competition.updateGymnast(2, {isGuest: true});
  await competition.setOutcome('zero', 3, 0);
  expect(await competition.exportRecords()).toMatchObject([
    {Rank: '1', Beam: '0.000', Floor: '', Total: '0.000'},
    {Rank: '', Total: '28.000', Note: 'Guest'},
    {Rank: '', Beam: '12.000', Floor: 'DNS', Total: 'DNF'},
    {Rank: '', Total: 'DNS', Note: 'Withdrawn, Did not start'},
  ]);
});

test('a disputed routine leaves the total and is shown as under review', async () => {
  const competition = await createExportCompetition(server, {
    gymnastsPerCategory: 1,
  });
  await competition.enterTotals([[13_000, 12_000]]);
  await competition.openDispute(0, 0);
  expect(await competition.exportRecords()).toMatchObject([
    {Beam: 'Under review', Total: '12.000', Note: 'Under review'},
  ]);
});

describe('with two vaults of which the all-around counts the first', () => {
  let competition;

  beforeAll(async () => {
    competition = await createExportCompetition(server, {
      apparatusNames: ['Vault'],
      gymnastsPerCategory: 1,
      attemptCount: 2,
      ruleSet: {
        ...RULE_PRESETS.standard,
        attemptMethod: 'mean',
        allAroundAttempt: 'first',
      },
    });
    await competition.enterTotal(competition.getRoutineKey(0, 0, 1), 13_000);
    await competition.enterTotal(competition.getRoutineKey(0, 0, 2), 12_010);
  });

  test('the all-around lists the first', async () => {
    expect(await competition.exportRecords()).toMatchObject([
      {Vault: '13.000', Total: '13.000'},
    ]);
  });

  test('the apparatus lists both and their mean', async () => {
    expect(
      await competition.exportRecords({
        apparatusId: competition.program.apparatus[0].id,
      }),
    ).toMatchObject([
      {
        Apparatus: 'Vault',
        'Attempt 1': '13.000',
        'Attempt 2': '12.010',
        Total: '12.505',
      },
    ]);
  });

  test('the protocol lists the mean and the D, E and NS of both', async () => {
    const [page] = await readPdfPages(
      await competition.exportFile('exportResults', {format: 'pdf'}),
    );
    expect(page).toContain(
      '12.505 (1) Attempt 1: 13.000 5.000 8.000 0.000 Attempt 2: 12.010 4.010 8.000 0.000 13.000',
    );
  });
});

describe('with a team', () => {
  let competition;
  let rankingId;

  beforeAll(async () => {
    competition = await createExportCompetition(server);
    const team = await competition.addTeam();
    rankingId = team.rankingId;
    await competition.enterTotals([[13_000], [11_000], [12_000]]);
    await competition.adminApi.setTeamPenalty({
      params: {...competition.params, teamId: team.teamId},
      body: {penalty: 500, reason: 'Leotards differ'},
    });
  });

  test('the team scores its best totals less its penalty', async () => {
    expect(await competition.exportRecords({rankingId})).toMatchObject([
      {
        Rank: '1',
        Team: 'Swifts',
        Beam: '25.000',
        Floor: '',
        'Team penalty': '0.500',
        Total: '24.500',
      },
    ]);
  });

  test('the workbook of the whole competition has a sheet for the teams', async () => {
    const sheets = await readXlsxSheets(
      await competition.exportFile('exportResults', {format: 'xlsx'}),
    );
    expect(sheets.map(({sheet}) => sheet)).toEqual(['Results', 'Teams']);
  });

  test('the protocol brackets only the total that does not count', async () => {
    const [page] = await readPdfPages(
      await competition.exportFile('exportResults', {format: 'pdf', rankingId}),
    );
    expect(page).toContain('1 Swifts 25.000 0.500 24.500');
    expect(page.match(/\([\d.]+\)/g)).toEqual(['(11.000)']);
  });

  test('a team ranking cannot be limited to one apparatus', async () => {
    await expect(
      competition.exportRecords({
        rankingId,
        apparatusId: competition.program.apparatus[0].id,
      }),
    ).rejects.toMatchObject({code: 'INVALID_INPUT', field: 'apparatusId'});
  });
});

test('a final category is exported as final while the competition stays provisional', async () => {
  const competition = await createExportCompetition(server, {
    categoryNames: ['U10', 'U12'],
    gymnastsPerCategory: 1,
  });
  const categoryId = competition.program.categories[0].id;
  await competition.enterTotals([[13_000, 12_000]]);
  await competition.adminApi.finaliseCategory({
    params: {...competition.params, categoryId},
  });

  const categoryFile = await competition.exportFile('exportResults', {
    rankingId: categoryId,
  });
  const competitionFile = await competition.exportFile('exportResults');

  expect(categoryFile.name).toBe('Spring-Cup_results_U10_final.csv');
  expect(competitionFile.name).toBe('Spring-Cup_results_provisional.csv');
  expect(readCsvRecords(competitionFile)).toMatchObject([
    {Category: 'U10', Status: 'Final'},
    {Category: 'U12', Status: 'Provisional'},
  ]);
});

test('after closing, only a scope that holds a disputed routine stays provisional', async () => {
  const competition = await createExportCompetition(server, {
    gymnastsPerCategory: 1,
  });
  await competition.enterTotals([[13_000, 12_000]]);
  await competition.openDispute(0, 0);
  await competition.adminApi.closeCompetition({params: competition.params});
  expect(await competition.exportRecords()).toMatchObject([
    {Status: 'Provisional'},
  ]);
  expect(
    await competition.exportRecords({
      apparatusId: competition.program.apparatus[1].id,
    }),
  ).toMatchObject([{Status: 'Final'}]);
});

test.each(['rankingId', 'apparatusId'])(
  'an unknown %s is rejected',
  async field => {
    const competition = await createExportCompetition(server);
    await expect(
      competition.exportRecords({[field]: randomUUID()}),
    ).rejects.toMatchObject({code: 'NOT_FOUND', field});
  },
);

test.each(['csv', 'xlsx', 'pdf'])(
  'a competition without gymnasts has no %s results',
  async format => {
    const competition = await createExportCompetition(server, {
      gymnastsPerCategory: 0,
    });
    await expect(
      competition.exportFile('exportResults', {format}),
    ).rejects.toMatchObject({code: 'NOTHING_TO_EXPORT'});
  },
);
