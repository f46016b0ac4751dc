import {compact, isEqual} from 'es-toolkit';

import {normalizeCell} from './cellText';
import {matchTitle} from './columnTitles';
import {guessColumns} from './guessColumns';
import {CONCLUSIVE_TITLE_COUNT, getHeaderCells, getHeaderScore} from './header';
import {isTitleRow, isTotalRow} from './titleRows';
import {
  COLUMN_FIELDS,
  type ColumnMapping,
  type DataRow,
  type SkippedRow,
  type SkipReason,
  type Table,
} from './types';

export interface ClassifiedRows {
  header: string[];
  dataRows: DataRow[];
  skippedRows: SkippedRow[];
}

interface Layout {
  header: string[];
  headerRowNumber: number | null;
  columns: ColumnMapping;
}

function getSkipReason(
  rows: Table,
  index: number,
  {header, headerRowNumber, columns}: Layout,
): SkipReason | undefined {
  const cells = rows[index] ?? [];
  const text = compact(cells).join(' ');
  // Entry forms come with numbered rows, of which clubs fill in only some.
  if (/^(\d+\.?)?$/.test(text)) {
    return 'empty';
  }
  if (/^sep=.?$/i.test(text)) {
    return 'separatorHint';
  }
  if (headerRowNumber !== null && index + 1 < headerRowNumber) {
    return 'title';
  }
  if (isEqual(cells, header) || isKnownHeader(cells)) {
    return 'repeatedHeader';
  }
  if (isTotalRow(cells)) {
    return 'total';
  }
  return isTitleRow(cells, rows[index + 1] ?? [], columns)
    ? 'title'
    : undefined;
}

/** Most cells must be titles, because "Kat" and "Turner" are names too. */
function isKnownHeader(cells: readonly string[]): boolean {
  const values = compact(cells);
  const hasLeadingTitle = values.slice(0, 3).some(matchTitle);
  if (!hasLeadingTitle || values.some(value => /^\d+$/.test(value))) {
    return false;
  }
  return (
    getHeaderScore(values) >=
    Math.max(CONCLUSIVE_TITLE_COUNT, values.length / 2)
  );
}

/**
 * For each column of the first header, its index under `repeatedHeader`, or -1.
 * Lists from several clubs that are pasted together can differ in column order.
 */
function getSourceIndexes(
  repeatedHeader: string[],
  {header, columns}: Layout,
): number[] {
  const repeatedColumns = guessColumns(repeatedHeader);
  return header.map((title, index) => {
    if (title === repeatedHeader[index]) {
      return index;
    }
    const field = COLUMN_FIELDS.find(candidate => columns[candidate] === index);
    return field
      ? (repeatedColumns[field] ?? -1)
      : repeatedHeader.indexOf(title);
  });
}

/** Separates gymnasts' rows from the rest. The user's mapping has no effect on it. */
export function classifyRows(
  table: Table,
  headerRowNumber: number | null,
): ClassifiedRows {
  const rows = table.map(row => row.map(normalizeCell));
  const header = getHeaderCells(table, headerRowNumber);
  const layout = {header, headerRowNumber, columns: guessColumns(header)};
  const dataRows: DataRow[] = [];
  const skippedRows: SkippedRow[] = [];
  let groupTitle = '';
  let sourceIndexes: number[] | undefined;

  for (const [index, cells] of rows.entries()) {
    const rowNumber = index + 1;
    if (rowNumber === headerRowNumber) {
      continue;
    }
    const reason = getSkipReason(rows, index, layout);
    if (!reason) {
      const alignedCells = sourceIndexes?.map(source => cells[source] ?? '');
      dataRows.push({rowNumber, cells: alignedCells ?? cells, groupTitle});
      continue;
    }
    const text = compact(cells).join(' ');
    skippedRows.push({rowNumber, reason, text});
    if (reason === 'title') {
      groupTitle = text;
    } else if (reason === 'repeatedHeader') {
      const hasOtherLayout = header.length > 0 && !isEqual(cells, header);
      sourceIndexes = hasOtherLayout
        ? getSourceIndexes(cells, layout)
        : undefined;
    }
  }
  return {header, dataRows, skippedRows};
}
