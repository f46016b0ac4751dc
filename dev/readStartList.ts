import {readFile} from 'node:fs/promises';

import {
  getColumnLetter,
  guessImportOptions,
  hasNameColumn,
  parseStartList,
  type ParsedStartList,
  type RowError,
} from '@chalkmark/start-list';
import {Command} from 'commander';
import Papa from 'papaparse';

import {readStartListFile} from '../backend/src/imports/readStartListFile';

const OUTPUT_HEADER = [
  'start_no',
  'first_name',
  'last_name',
  'club',
  'category',
  'birth_year',
];

function formatRowError({
  rowNumber,
  columnIndex,
  field,
  value,
  cause,
  firstRowNumber,
}: RowError): string {
  const column =
    columnIndex === null
      ? 'no column'
      : `column ${getColumnLetter(columnIndex)}`;
  const firstRow = firstRowNumber ? ` (first in row ${firstRowNumber})` : '';
  return `Row ${rowNumber}, ${column} (${field ?? 'no title'}), value ${JSON.stringify(value)}: ${cause}${firstRow}`;
}

function printStartList({gymnasts, errors}: ParsedStartList): void {
  const rows = gymnasts.map(gymnast => [
    gymnast.startNo,
    gymnast.firstName,
    gymnast.lastName,
    gymnast.clubName,
    gymnast.category,
    gymnast.birthYear,
  ]);
  console.log(Papa.unparse([OUTPUT_HEADER, ...rows], {newline: '\n'}));
  for (const error of errors) {
    console.error(formatRowError(error));
  }
}

async function readStartList(
  path: string,
  fallbackCategory: string,
): Promise<ParsedStartList> {
  const [{name, table}, ...otherSheets] = await readStartListFile(
    await readFile(path),
  );
  const options = guessImportOptions(table, fallbackCategory);
  if (!hasNameColumn(options.columns)) {
    throw new Error(
      'No header row with a name column, such as "Name" or "Last name", was found.',
    );
  }
  if (otherSheets.length > 0) {
    console.error(
      `Read sheet "${name}". Sheets not read: ${otherSheets.map(sheet => sheet.name).join(', ')}.`,
    );
  }
  return parseStartList(table, options, {
    currentYear: new Date().getFullYear(),
  });
}

const program = new Command('read-start-list')
  .description('Print the gymnasts that importing a start list would add.')
  .argument('<file>', 'a CSV or XLSX start list')
  .option('--category <name>', 'category of a list that has none', 'Open')
  .action(async (path: string, {category}: {category: string}) => {
    printStartList(await readStartList(path, category));
  });

await program
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
