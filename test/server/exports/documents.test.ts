import {formatFullName, LANGUAGES} from '@chalkmark/contract';
import {buildRotations} from '@chalkmark/scoring';
import {describeRules} from '@chalkmark/terms';
import {range} from 'es-toolkit';
import {afterAll, expect, test} from 'vitest';
import {createExportCompetition} from '../../support/exportCompetition';
import {readPdfPages} from '../../support/exportFiles';
import {createSubmission} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function exportPages(competition, route, query) {
  return readPdfPages(await competition.exportFile(route, query));
}

function exportPassSlips({adminApi, params}, passes) {
  return adminApi.exportPassSlips({
    params,
    body: {serverUrl: server.url, passes},
  });
}

test.each(LANGUAGES)(
  'the protocol in %s states the rule in force',
  async language => {
    const competition = await createExportCompetition(server);
    const [page] = await exportPages(competition, 'exportResults', {
      format: 'pdf',
      language,
    });
    const removeSpaces = text => text.replaceAll(' ', '');
    expect(removeSpaces(page)).toContain(
      removeSpaces(describeRules(competition.program.categories[0], language)),
    );
  },
);

test('every page of a protocol has the headings and a page number', async () => {
  const competition = await createExportCompetition(server, {
    name: 'Pohár 1/2: Žákyně',
    gymnastsPerCategory: 40,
  });
  const pages = await exportPages(competition, 'exportResults', {
    format: 'pdf',
  });
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    expect(page).toContain('Pohár 1/2: Žákyně');
    expect(page).toContain('Under 12 · All-around PROVISIONAL Rank');
    expect(page).toContain(`Page ${index + 1} of 3`);
  });
});

test('a protocol with more than six apparatus continues in a second table', async () => {
  const competition = await createExportCompetition(server, {
    apparatusNames: range(1, 9).map(number => `Station ${number}`),
  });
  const [page] = await exportPages(competition, 'exportResults', {
    format: 'pdf',
  });
  expect(page).toMatch(/Station 6 D E NS Total .* Station 8 D E NS Total/);
});

test("a sign-off sheet has the judge's marks and signature line, and flags the administrator's marks", async () => {
  const competition = await createExportCompetition(server);
  const judge = await competition.createPassApi({label: 'Jana Říhová'});
  const key = competition.getRoutineKey();
  await judge.submitMark({body: createSubmission(key, 'E1', 750)});
  await judge.submitMark({body: createSubmission(key, 'D', 3000)});
  await competition.enterMarks(key, {D: 4000});
  const [page] = await exportPages(competition, 'exportSignOffSheets');
  expect(page).toContain('0.750 *4.000 9.250 13.250');
  expect(page).toContain('E1 · Jana Říhová');
});

test('the start order lists each rotation in the order of the judge console', async () => {
  const competition = await createExportCompetition(server, {
    gymnastsPerCategory: 9,
  });
  const {adminApi, params} = competition;
  const {rounds, categories} = await adminApi.addRound({
    params,
    body: {
      name: 'Morning',
      date: competition.program.competition.startDate,
      startTime: '09:00',
      isStartOrderRotated: true,
    },
  });
  const program = await adminApi.fillRound({
    params: {...params, roundId: rounds[0].id},
    body: {
      categoryIds: [categories[0].id],
      squadCount: 3,
      squadNamePrefix: 'Squad',
    },
  });
  const apparatusId = program.apparatus[1].id;
  const expectedStartNumbers = buildRotations(program)
    .filter(rotation => rotation.apparatusId === apparatusId)
    .flatMap(rotation => rotation.gymnastIds)
    .map(id => program.gymnasts.find(gymnast => gymnast.id === id).startNo);

  const [page] = await exportPages(competition, 'exportStartOrder', {
    apparatusId,
  });

  expect(
    [...page.matchAll(/\d\. (\d+) /g)].map(match => Number(match[1])),
  ).toEqual(expectedStartNumbers);
});

test("blank score slips have one page per apparatus, with the panel's fields", async () => {
  const competition = await createExportCompetition(server);
  expect(await exportPages(competition, 'exportScoreSlips')).toEqual([
    expect.stringContaining('Beam Start number Name E1 D Time Signature'),
    expect.stringContaining('Floor Start number Name E1 D Time Signature'),
  ]);
});

test('every gymnast who shares the last awarded rank gets a diploma', async () => {
  const competition = await createExportCompetition(server);
  await competition.enterTotals([[13_000], [12_000], [12_000], [11_000]]);
  const [first, second, third] =
    competition.program.gymnasts.map(formatFullName);
  expect(
    await exportPages(competition, 'exportDiplomas', {maxRank: 2}),
  ).toEqual([
    expect.stringMatching(`1st ?place ${first}`),
    expect.stringMatching(`2nd ?place ${second}`),
    expect.stringMatching(`2nd ?place ${third}`),
  ]);
});

test('diplomas for all gymnasts include a guest and exclude unscored gymnasts', async () => {
  const competition = await createExportCompetition(server);
  await competition.updateGymnast(0, {isGuest: true});
  await competition.enterTotals([[13_000], [12_000]]);
  expect(await exportPages(competition, 'exportDiplomas')).toEqual([
    expect.stringMatching(/1st ?place/),
    expect.stringContaining('for taking part'),
  ]);
});

test('each member of a team gets a diploma', async () => {
  const competition = await createExportCompetition(server);
  const {rankingId} = await competition.addTeam();
  await competition.enterTotals([[13_000], [12_000], [11_000]]);
  expect(
    await exportPages(competition, 'exportDiplomas', {rankingId, maxRank: 1}),
  ).toEqual(
    competition.program.gymnasts
      .slice(0, 3)
      .map(gymnast =>
        expect.stringContaining(
          `${formatFullName(gymnast)} Swifts Club cup · Teams 25.000 points`,
        ),
      ),
  );
});

test('there are no diplomas before the first score', async () => {
  const competition = await createExportCompetition(server);
  await expect(competition.exportFile('exportDiplomas')).rejects.toMatchObject({
    code: 'NOTHING_TO_EXPORT',
  });
});

test.each([
  'exportResults',
  'exportSignOffSheets',
  'exportStartOrder',
  'exportDiplomas',
])('%s prints names of the maximum length whole', async route => {
  const name = 'Großröhrsdorfer'.repeat(8);
  const lastName = 'Křižíkováš'.repeat(8);
  const competition = await createExportCompetition(server, {
    name,
    gymnastsPerCategory: 1,
    apparatusNames: ['Beam'],
  });
  await competition.updateGymnast(0, {firstName: lastName, lastName});
  await competition.enterTotals([[13_000]]);
  const pages = await exportPages(competition, route, {format: 'pdf'});
  expect(pages).toHaveLength(1);
  const text = pages[0].replaceAll(' ', '');
  expect(text).toContain(name);
  expect(text).toContain(lastName.repeat(2));
});

test('a pass slip has the assignment, the code and the password', async () => {
  const competition = await createExportCompetition(server);
  const pass = await competition.createPass({label: 'Jana', fields: ['D']});
  const [page] = await readPdfPages(await exportPassSlips(competition, [pass]));
  expect(page).toContain('Jana Judge · Beam · D');
  expect(page).toContain(
    `Competition code ${pass.code} Access password ${pass.password}`,
  );
});

test('a password that has been replaced is not printed', async () => {
  const competition = await createExportCompetition(server);
  const pass = await competition.createPass();
  await competition.adminApi.resetPassPasswords({
    params: competition.params,
    body: {passIds: [pass.id]},
  });
  await expect(exportPassSlips(competition, [pass])).rejects.toMatchObject({
    code: 'PASSWORD_OUTDATED',
  });
});

test("another competition's pass is not printed", async () => {
  const competition = await createExportCompetition(server);
  const otherPass = await (await createExportCompetition(server)).createPass();
  await expect(exportPassSlips(competition, [otherPass])).rejects.toMatchObject(
    {code: 'NOT_FOUND', field: 'passes.0.id'},
  );
});

test('a protocol lists gymnasts and teams before any apparatus is set up', async () => {
  const competition = await createExportCompetition(server, {
    status: 'draft',
    apparatusNames: [],
  });
  await competition.addTeam();
  expect(
    await exportPages(competition, 'exportResults', {format: 'pdf'}),
  ).toEqual([
    expect.stringContaining(formatFullName(competition.program.gymnasts[0])),
    expect.stringContaining('Swifts'),
  ]);
});
