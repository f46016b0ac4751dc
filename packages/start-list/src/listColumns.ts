import {maxBy, range} from 'es-toolkit';

import {getColumnLetter} from './cellText';
import {classifyRows} from './classifyRows';
import {guessColumns} from './guessColumns';
import {findHeaderRowNumber, getHeaderCells} from './header';
import {NAME_FIELDS, type ColumnMapping, type Table} from './types';

export interface TableColumn {
  index: number;
  letter: string;
  title: string;
  sampleValue: string;
}

/** The columns that have a title or a value, for the user to map. */
export function listColumns(
  table: Table,
  headerRowNumber: number | null,
): TableColumn[] {
  const {header, dataRows} = classifyRows(table, headerRowNumber);
  const columnCount = maxBy(table, row => row.length)?.length ?? 0;
  return range(columnCount)
    .map(index => ({
      index,
      letter: getColumnLetter(index),
      title: header[index] ?? '',
      sampleValue: dataRows.find(row => row.cells[index])?.cells[index] ?? '',
    }))
    .filter(({title, sampleValue}) => title || sampleValue);
}

/** Without a name column, every row is an error. */
export function hasNameColumn(columns: ColumnMapping): boolean {
  return columns.fullName !== undefined || columns.lastName !== undefined;
}

/** The indexes of the columns whose titles name a start number or a part of a name. */
export function listPersonalColumns(table: Table): number[] {
  const columns = guessColumns(
    getHeaderCells(table, findHeaderRowNumber(table)),
  );
  return [...NAME_FIELDS, 'startNo' as const].flatMap(
    field => columns[field] ?? [],
  );
}
