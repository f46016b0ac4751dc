import {groupBy, keyBy} from 'es-toolkit';

import {classifyRows} from './classifyRows';
import {getMappedCell} from './guessColumns';
import {readTextValues, type RowTextValues} from './parseRow';
import type {ImportOptions, ParsedStartList, RowError, Table} from './types';

const PREVIEW_ROW_COUNT = 20;

export interface PreviewRow extends RowTextValues {
  rowNumber: number;
  /** An invalid row shows these two as they are in the file. */
  startNo: string;
  birthYear: string;
  errors: RowError[];
}

/** Returns the first gymnast rows, valid or not. `parsed` must come from the same `table` and `options`. */
export function listPreviewRows(
  table: Table,
  options: ImportOptions,
  parsed: ParsedStartList,
): PreviewRow[] {
  const gymnastsByRowNumber = keyBy(
    parsed.gymnasts,
    gymnast => gymnast.rowNumber,
  );
  const errorsByRowNumber = groupBy(parsed.errors, error => error.rowNumber);
  const {dataRows} = classifyRows(table, options.headerRowNumber);
  return dataRows.slice(0, PREVIEW_ROW_COUNT).map(row => {
    const gymnast = gymnastsByRowNumber[row.rowNumber];
    const formatNumber = (field: 'startNo' | 'birthYear'): string =>
      gymnast
        ? String(gymnast[field] ?? '')
        : getMappedCell(row.cells, options.columns, field);
    return {
      ...readTextValues(row, options),
      ...gymnast,
      rowNumber: row.rowNumber,
      startNo: formatNumber('startNo'),
      birthYear: formatNumber('birthYear'),
      errors: errorsByRowNumber[row.rowNumber] ?? [],
    };
  });
}
