import {maxBy, range} from 'es-toolkit';

import {getColumnLetter} from './cellText';
import {classifyRows} from './classifyRows';
import type {ColumnMapping, Table} from './types';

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
