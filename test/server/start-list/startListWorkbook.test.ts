import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {expect, it} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {readStartListFile} from '../../../backend/src/imports/readStartListFile';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = ['Startnummer', 'Name', 'Verein'];
const ROW = [1, 'Mia Krause', 'TV Au'];
const JUDGES = [
  ['Name', 'Verein'],
  ['Ute Roth', 'TV Au'],
  ['Eva Lenz', 'TV Au'],
];

function createWorkbook(rowsBySheet = {Meldung: [HEADER, ROW]}) {
  return writeXlsxFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd.mm.yyyy',
    })),
  ).toBuffer();
}

function replaceInEntry(workbook, path, pattern, replacement) {
  const entries = unzipSync(workbook);
  entries[path] = strToU8(
    strFromU8(entries[path]).replace(pattern, replacement),
  );
  return Buffer.from(zipSync(entries, {level: 1}));
}

async function createWorkbookWithXml(rowsXml) {
  return replaceInEntry(
    await createWorkbook(),
    SHEET_PATH,
    '</sheetData>',
    `${rowsXml}</sheetData>`,
  );
}

const readSheetNames = async workbook =>
  (await readStartListFile(workbook)).map(sheet => sheet.name);
const expectRejection = (bytes, code) =>
  expect(readStartListFile(bytes)).rejects.toMatchObject({code});

it('reads numbers and dates as text at their row numbers', async () => {
  const workbook = await createWorkbook({
    Meldung: [
      [],
      ['Nr.', 'Name', 'GebDat'],
      [],
      [7, 'Jörg Weiß', new Date('2014-01-01')],
    ],
  });
  const [{table}] = await readStartListFile(workbook);
  expect(table).toEqual([
    [],
    ['Nr.', 'Name', 'GebDat'],
    [],
    ['7', 'Jörg Weiß', '2014-01-01'],
  ]);
});

it('puts the sheet with the most known titles first', async () => {
  const workbook = await createWorkbook({
    Info: [['Meldeschluss: Montag']],
    Kampfrichter: JUDGES,
    Vorlage: [HEADER],
    Meldung: [HEADER, ROW],
  });
  expect(await readSheetNames(workbook)).toEqual([
    'Meldung',
    'Kampfrichter',
    'Info',
  ]);
});

it('gives a vertically merged club to every gymnast that it spans', async () => {
  const workbook = await createWorkbook({
    Info: [['Meldeschluss: Montag']],
    'A & B': [
      HEADER,
      [1, 'Mia Krause', {value: 'TV Au', rowSpan: 3}],
      [2, 'Lea Berg', null],
      [3, null, null],
      [4, 'Ida Roth', null],
    ],
  });
  const [{table}] = await readStartListFile(workbook);
  expect(table.map(row => row[2])).toEqual([
    'Verein',
    'TV Au',
    'TV Au',
    '',
    '',
  ]);
});

it('does not repeat a gymnast whose name is merged over two rows', async () => {
  const workbook = await createWorkbook({
    Meldung: [
      HEADER,
      [1, {value: 'Mia Krause', rowSpan: 2}, 'TV Au'],
      [null, null, 'Bayern'],
    ],
  });
  const [{table}] = await readStartListFile(workbook);
  expect(table[2]).toEqual(['', '', 'Bayern']);
});

it('ignores hidden sheets', async () => {
  const workbook = await createWorkbook({
    Vorjahr: [HEADER, ROW],
    Meldung: [HEADER, ROW],
  });
  const edited = replaceInEntry(
    workbook,
    'xl/workbook.xml',
    'name="Vorjahr"',
    'name="Vorjahr" state="hidden"',
  );
  expect(await readSheetNames(edited)).toEqual(['Meldung']);
});

it('rejects a list that is too long instead of reading another sheet', async () => {
  await expectRejection(
    await createWorkbook({
      Kampfrichter: JUDGES,
      Meldung: [HEADER, ...Array(2001).fill(ROW)],
    }),
    'TOO_MANY_ROWS',
  );
});

it('accepts a formatted empty cell at the end of the grid', async () => {
  const workbook = await createWorkbookWithXml(
    '<row r="1048576"><c r="XFD1048576"/></row>',
  );
  expect(await readStartListFile(workbook)).toMatchObject([
    {gymnastRowCount: 1},
  ]);
});

it.each([
  [
    'a value in the last cell',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
  ],
  [
    'a far cell in an unnumbered row',
    '<row><c r="A999999999"><v>1</v></c></row>',
  ],
  [
    'a far row with a prefix and an entity',
    "<x:row x:r='&#57;e9'><x:c r='A3'><x:v>1</x:v></x:c></x:row>",
  ],
])('rejects a small workbook with %s', async (_description, rowsXml) => {
  await expectRejection(
    await createWorkbookWithXml(rowsXml),
    'WORKBOOK_TOO_LARGE',
  );
});

it('rejects a workbook that unpacks past the limit although it declares 1 kB', async () => {
  const workbook = await createWorkbookWithXml(' '.repeat(21 * 1024 * 1024));
  // The size field is 8 bytes before the path in the local header, and 22 in the directory.
  workbook.writeUInt32LE(1000, workbook.indexOf(SHEET_PATH) - 8);
  workbook.writeUInt32LE(1000, workbook.lastIndexOf(SHEET_PATH) - 22);
  await expectRejection(workbook, 'WORKBOOK_TOO_LARGE');
});

it('rejects a workbook whose cells share one long string', async () => {
  const workbook = await createWorkbook({
    Meldung: [HEADER, ...Array(100).fill(ROW)],
  });
  await expectRejection(
    replaceInEntry(
      workbook,
      'xl/sharedStrings.xml',
      'TV Au',
      'a'.repeat(100_000),
    ),
    'WORKBOOK_TOO_LARGE',
  );
});

it('rejects a truncated workbook', async () => {
  const workbook = await createWorkbook();
  await expectRejection(
    workbook.subarray(0, workbook.indexOf(SHEET_PATH) + 60),
    'FILE_UNREADABLE',
  );
});

it('rejects an archive that is not a workbook', async () => {
  await expectRejection(
    zipSync({'content.xml': strToU8('<document/>')}),
    'FILE_TYPE_UNSUPPORTED',
  );
});
