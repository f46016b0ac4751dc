import fc from 'fast-check';
import Papa from 'papaparse';
import {expect, it} from 'vitest';
import {
  readStartListFile,
  readStartListText,
} from '../../../backend/src/imports/readStartListFile';

const readTable = async text => (await readStartListText(text))[0].table;
const createList = rowCount =>
  `Spring Cup\nBib,Name\n${'1,Ida Moss\n'.repeat(rowCount)}`;

it('reads the same cells with any delimiter, line ending, quoting and byte order mark', async () => {
  const cell = fc.constantFrom(
    'Žofie Křížová',
    'Weiß, Jörg',
    'TV "Jahn"; Au',
    'Sokol\nBrno',
    '12',
  );
  const rows = fc.array(fc.tuple(cell, cell, cell), {minLength: 1});
  const format = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      rows,
      format,
      fc.constantFrom('', '\ufeff'),
      async (dataRows, config, byteOrderMark) => {
        const table = [
          ['Pohár, 1. kolo; Brno'],
          ['Číslo', 'Jméno', 'Oddíl'],
          ...dataRows,
        ];
        expect(
          await readTable(byteOrderMark + Papa.unparse(table, config)),
        ).toEqual(table);
      },
    ),
    {seed: 6, numRuns: 200},
  );
});

it('keeps the row numbers of the spreadsheet', async () => {
  const table = await readTable(
    'Name;Club\n\n"Ida\nMoss";Oak\nBea Lind;Elm\n;\n\n',
  );
  expect(table).toEqual([
    ['Name', 'Club'],
    [],
    ['Ida\nMoss', 'Oak'],
    ['Bea Lind', 'Elm'],
  ]);
});

it('keeps a pasted column of "Last, First" whole', async () => {
  expect(await readTable('Name\nMoss, Ida')).toEqual([['Name'], ['Moss, Ida']]);
});

it('reads a quoted cell after a space', async () => {
  expect((await readTable('Bib, Name\n1, "Moss, Ida"'))[1]).toEqual([
    '1',
    'Moss, Ida',
  ]);
});

it('accepts 2,000 gymnasts below a title', async () => {
  expect(await readStartListText(createList(2000))).toMatchObject([
    {gymnastRowCount: 2000},
  ]);
});

it('names the row of an unclosed quotation mark', async () => {
  await expect(
    readTable('Bib,Name\n1,Ida Moss\n2,"Bea Lind\n3,Eva Hart'),
  ).rejects.toMatchObject({code: 'QUOTE_UNMATCHED', rowNumber: 3});
});

it.each([
  [
    'Windows-1252 text',
    'FILE_NOT_UTF8',
    Buffer.from('Name\nMia Müller', 'latin1'),
  ],
  [
    'UTF-16 text',
    'FILE_NOT_UTF8',
    Buffer.from('\ufeffName\nIda Moss', 'utf16le'),
  ],
  ['more than 5 MB', 'FILE_TOO_LARGE', Buffer.alloc(5 * 1024 * 1024 + 1, 'a')],
  ['2,001 gymnasts', 'TOO_MANY_ROWS', Buffer.from(createList(2001))],
  ['100,000 gymnasts', 'TOO_MANY_ROWS', Buffer.from(createList(100_000))],
  ['201 columns', 'SHEET_TOO_LARGE', Buffer.from('a,'.repeat(201))],
  ['an empty file', 'FILE_EMPTY', Buffer.alloc(0)],
  ['a header without rows', 'FILE_EMPTY', Buffer.from(createList(0))],
  [
    'an .xls file',
    'FILE_TYPE_UNSUPPORTED',
    Buffer.from('d0cf11e0a1b11ae1', 'hex'),
  ],
  ['a PDF', 'FILE_TYPE_UNSUPPORTED', Buffer.from('%PDF-1.7')],
])('rejects %s with %s', async (_description, code, bytes) => {
  await expect(readStartListFile(bytes)).rejects.toMatchObject({code});
});
