import {toNameKey} from '@chalkmark/contract';
import {compact, countBy, memoize} from 'es-toolkit';

import {parseStartNumber} from './cellNumbers';
import {classifyRows, type ClassifiedRows} from './classifyRows';
import {getMappedCell} from './guessColumns';
import {createRowError, parseRow, type RowValues} from './parseRow';
import {createStartNumberAllocator} from './startNumbers';
import type {
  DataRow,
  ImportContext,
  ImportOptions,
  ParsedStartList,
  RowError,
  Table,
} from './types';

interface ValidatedRows {
  validRows: (RowValues & {rowNumber: number})[];
  errors: RowError[];
}

/** A cell beyond the header means that an unquoted separator shifted the row. */
function findExtraCell(
  {rowNumber, cells}: DataRow,
  header: readonly string[],
): RowError | undefined {
  const columnIndex = cells.findIndex(
    (cell, index) => index >= header.length && cell !== '',
  );
  const value = cells[columnIndex];
  return header.length > 0 && value
    ? {rowNumber, columnIndex, field: null, value, cause: 'EXTRA_CELL'}
    : undefined;
}

/** The first valid row with a start number keeps it. */
function validateRows(
  {header, dataRows}: ClassifiedRows,
  options: ImportOptions,
  context: ImportContext,
): ValidatedRows {
  const takenNumbers = new Set(context.existingStartNumbers);
  const rowNumbersByStartNo = new Map<number, number>();
  const result: ValidatedRows = {validRows: [], errors: []};

  function findConflict(row: DataRow, startNo: number): RowError | undefined {
    if (takenNumbers.has(startNo)) {
      return createRowError(row, options, 'startNo', 'START_NO_TAKEN');
    }
    const firstRowNumber = rowNumbersByStartNo.get(startNo);
    return firstRowNumber === undefined
      ? undefined
      : {
          ...createRowError(row, options, 'startNo', 'START_NO_DUPLICATE'),
          firstRowNumber,
        };
  }

  for (const row of dataRows) {
    const {values, errors} = parseRow(row, options, context.currentYear);
    const conflict =
      values.startNo === null ? undefined : findConflict(row, values.startNo);
    const extraCell = findExtraCell(row, header);
    const rowErrors = extraCell ? [extraCell] : compact([conflict, ...errors]);
    if (rowErrors.length > 0) {
      result.errors.push(...rowErrors);
      continue;
    }
    if (values.startNo !== null) {
      rowNumbersByStartNo.set(values.startNo, row.rowNumber);
    }
    result.validRows.push({...values, rowNumber: row.rowNumber});
  }
  return result;
}

/** Returns a function that maps every spelling of a name to the first one that it was given. */
function createSpellingUnifier(): (name: string) => string {
  return memoize((name: string) => name, {getCacheKey: toNameKey});
}

/** Each row of `table` but the header is a gymnast, an invalid row or a skipped row. */
export function parseStartList(
  table: Table,
  options: ImportOptions,
  context: ImportContext,
): ParsedStartList {
  const {existingStartNumbers = []} = context;
  const rows = classifyRows(table, options.headerRowNumber);
  const {validRows, errors} = validateRows(rows, options, context);

  // Invalid rows reserve their numbers too, so they can be imported once corrected.
  const listedStartNumbers = rows.dataRows.map(({cells}) =>
    parseStartNumber(getMappedCell(cells, options.columns, 'startNo')),
  );
  const allocateStartNumber = createStartNumberAllocator([
    ...existingStartNumbers,
    ...compact(listedStartNumbers),
  ]);
  const unifyCategory = createSpellingUnifier();
  const unifyRound = createSpellingUnifier();
  const unifySquad = createSpellingUnifier();
  const unifyTeam = createSpellingUnifier();
  const gymnasts = validRows.map(({club, ...row}) => ({
    ...row,
    startNo: row.startNo ?? allocateStartNumber(),
    isStartNoAssigned: row.startNo === null,
    clubName: club,
    category: unifyCategory(row.category),
    round: row.round && unifyRound(row.round),
    squad: row.squad && unifySquad(row.squad),
    team: row.team && unifyTeam(row.team),
  }));

  return {
    gymnasts,
    errors,
    invalidRowCount: rows.dataRows.length - gymnasts.length,
    skippedRows: rows.skippedRows,
    skippedCounts: countBy(rows.skippedRows, row => row.reason),
  };
}
