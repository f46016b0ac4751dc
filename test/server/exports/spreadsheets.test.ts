import {range} from 'es-toolkit';
import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {afterAll, expect, test} from 'vitest';
import {auditEntries} from '../../../backend/src/audit/tables';
import {toFileNamePart} from '../../../backend/src/exports/fileName';
import {createExportCompetition} from '../../support/exportCompetition';
import {
  readCsvRecords,
  readCsvRows,
  readXlsxSheets,
} from '../../support/exportFiles';
import {createSubmission} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

test.each([
  {language: 'en', delimiter: ',', title: 'Total', total: '13.150'},
  {language: 'cs', delimiter: ';', title: 'Celkem', total: '13,150'},
  {language: 'de', delimiter: ';', title: 'Gesamt', total: '13,150'},
])(
  'a CSV in $language has a byte order mark and the separators that Excel expects',
  async ({language, delimiter, title, total}) => {
    const competition = await createExportCompetition(server, {
      gymnastsPerCategory: 1,
    });
    await competition.enterTotals([[13_150]]);
    const file = await competition.exportFile('exportResults', {language});
    expect([...file.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(readCsvRows(file, delimiter).map(row => row[7])).toEqual([
      title,
      total,
    ]);
  },
);

test.each(['=SUM(A1)', '+1', '-1', '@A1', '=1\u2028+1'])(
  'the name %j stays text in CSV and XLSX',
  async name => {
    const competition = await createExportCompetition(server, {
      gymnastsPerCategory: 1,
    });
    await competition.updateGymnast(0, {firstName: '', lastName: name});
    const [{data}] = await readXlsxSheets(
      await competition.exportFile('exportResults', {format: 'xlsx'}),
    );
    expect(data[1][2]).toBe(name);
    expect(await competition.exportRecords()).toMatchObject([
      {Name: `'${name}`},
    ]);
  },
);

test('quotation marks and separators stay inside their cell', async () => {
  const competition = await createExportCompetition(server, {
    gymnastsPerCategory: 1,
  });
  const clubName = 'TJ "Sokol", Brno; <A&B>';
  await competition.updateGymnast(0, {clubName});
  expect(await competition.exportRecords()).toMatchObject([{Club: clubName}]);
});

test('a workbook formats scores with three decimals', async () => {
  const competition = await createExportCompetition(server);
  await competition.enterTotals([[13_000]]);
  const {bytes} = await competition.exportFile('exportResults', {
    format: 'xlsx',
  });
  expect(strFromU8(unzipSync(bytes)['xl/styles.xml'])).toContain(
    'formatCode="0.000"',
  );
});

test('a name with a slash, a colon and accents gives a valid file name and header', async () => {
  const competition = await createExportCompetition(server, {
    name: 'Pohár 1/2: Žákyně',
  });
  const response = await fetch(
    `${server.url}/competitions/${competition.id}/exports/results?language=cs`,
    {
      headers: {authorization: `Bearer ${competition.adminApi.token}`},
    },
  );
  expect(response.headers.get('content-disposition')).toContain(
    `filename*=UTF-8''${encodeURIComponent('Pohár-1-2-Žákyně_výsledky_průběžné.csv')}`,
  );
});

test('any text gives a short file name part without reserved characters', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.string({size: 'medium'}),
        fc.string({unit: 'binary', size: 'medium'}),
      ),
      text => {
        const part = toFileNamePart(text);
        expect(part).not.toMatch(/[<>:"/\\|?*.\s\p{C}]/u);
        expect(Buffer.byteLength(part)).toBeLessThanOrEqual(64);
      },
    ),
    {seed: 6},
  );
});

test('the marks export keeps a corrected mark, with its judge and its local time', async () => {
  const competition = await createExportCompetition(server, {
    timeZone: 'Pacific/Auckland',
  });
  const judge = await competition.createPassApi({label: 'Jana'});
  const key = competition.getRoutineKey();
  await judge.submitMark({
    body: createSubmission(key, 'D', 4000, {
      clientCreatedAt: '2027-01-08T20:30:05.000Z',
    }),
  });
  await competition.enterMarks(key, {D: 4100});
  expect(
    readCsvRecords(await competition.exportFile('exportMarks')),
  ).toMatchObject([
    {
      Field: 'D',
      Mark: '4.000',
      Status: 'Replaced',
      'Entered by': 'Jana',
      'Time on the device': '2027-01-09 09:30:05',
    },
    {Field: 'D', Mark: '4.100', Status: 'Sent'},
  ]);
});

test('the marks export holds only the category and apparatus in scope', async () => {
  const competition = await createExportCompetition(server, {
    categoryNames: ['U10', 'U12'],
    gymnastsPerCategory: 1,
  });
  await competition.enterTotals([
    [11_000, 12_000],
    [13_000, 14_000],
  ]);
  const {categories, apparatus} = competition.program;
  const file = await competition.exportFile('exportMarks', {
    rankingId: categories[1].id,
    apparatusId: apparatus[0].id,
  });
  expect(readCsvRecords(file)).toMatchObject([
    {Field: 'E1', Mark: '2.000'},
    {Field: 'D', Mark: '5.000'},
  ]);
});

test('an audit log of several batches is exported whole, oldest first', async () => {
  const competition = await createExportCompetition(server);
  const reasons = range(400).map(index => `Reason ${index}`);
  await server.database.insert(auditEntries).values(
    reasons.map(reason => ({
      competitionId: competition.id,
      targetId: competition.id,
      action: 'markUnlocked',
      reason,
      at: new Date(),
    })),
  );
  const records = readCsvRecords(
    await competition.exportFile('exportAuditLog'),
  );
  expect(records.map(record => record.Reason)).toEqual(reasons);
});

test('an export is rejected while the queue is full', async () => {
  const competition = await createExportCompetition(server);
  let releaseQueue;
  const blocker = new Promise(resolve => {
    releaseQueue = resolve;
  });
  const tasks = range(22).map(() => server.context.exportQueue(() => blocker));
  await expect(competition.exportRecords()).rejects.toMatchObject({
    code: 'TOO_MANY_REQUESTS',
  });
  releaseQueue();
  await Promise.all(tasks);
});
