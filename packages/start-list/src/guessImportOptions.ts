import {uniq} from 'es-toolkit';

import {parseStartNumber} from './cellNumbers';
import {classifyRows} from './classifyRows';
import {getMappedCell, guessColumns} from './guessColumns';
import {guessNameFormat} from './guessNameFormat';
import {findHeaderRowNumber} from './header';
import {getTitleField} from './titleRows';
import type {
  ColumnMapping,
  DataRow,
  GroupField,
  ImportOptions,
  Table,
} from './types';

function guessTitleRowField(
  dataRows: readonly DataRow[],
  columns: ColumnMapping,
): GroupField | null {
  const titles = uniq(dataRows.map(row => row.groupTitle));
  if (titles.includes('')) {
    return null;
  }
  const namedFields = uniq(titles.map(getTitleField));
  const namedField = namedFields.length === 1 ? namedFields[0] : undefined;
  // A single title that names no field is the title of the competition.
  const field = namedField ?? (titles.length > 1 ? 'category' : null);
  return field && columns[field] === undefined ? field : null;
}

/** `fallbackCategory` is used only if nothing in `table` gives a category. */
export function guessImportOptions(
  table: Table,
  fallbackCategory: string,
): ImportOptions {
  const headerRowNumber = findHeaderRowNumber(table);
  const {header, dataRows} = classifyRows(table, headerRowNumber);
  const rows = dataRows.map(row => row.cells);
  const columns = guessColumns(header, rows);
  const titleRowField = guessTitleRowField(dataRows, columns);
  const hasCategories =
    titleRowField === 'category' ||
    rows.some(cells => getMappedCell(cells, columns, 'category'));
  const hasStartNumbers = rows.some(
    cells =>
      parseStartNumber(getMappedCell(cells, columns, 'startNo')) !== null,
  );
  const nameFormat = guessNameFormat(
    header,
    getMappedCell(header, columns, 'fullName'),
    rows.map(cells => getMappedCell(cells, columns, 'fullName')),
  );
  return {
    ...nameFormat,
    headerRowNumber,
    columns,
    canAssignStartNumbers: !hasStartNumbers,
    titleRowField,
    defaultCategory: hasCategories ? '' : fallbackCategory,
  };
}
