import {compact, maxBy} from 'es-toolkit';

import {hasDigit, normalizeCell} from './cellText';
import {matchTitle, type TitleMeaning} from './columnTitles';
import type {Table} from './types';

/** The header is looked for in this many rows from the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** A row with this many known titles is the header, whatever follows it. */
export const CONCLUSIVE_TITLE_COUNT = 3;

const NAME_MEANINGS: TitleMeaning[] = [
  'fullName',
  'anyName',
  'firstName',
  'lastName',
];

/** The number of known titles in `row`, or 0 if none is a name column's. */
export function getHeaderScore(row: readonly string[]): number {
  const meanings = new Set(compact(row.map(cell => matchTitle(cell)?.meaning)));
  // "Turner" beside a number is a gymnast's surname, not the German title.
  const isDataRow =
    meanings.size < CONCLUSIVE_TITLE_COUNT &&
    row.some(cell => /^\d+$/.test(cell));
  const hasNameTitle = NAME_MEANINGS.some(meaning => meanings.has(meaning));
  return hasNameTitle && !isDataRow ? meanings.size : 0;
}

interface KnownHeader {
  rowNumber: number;
  score: number;
}

export function findKnownHeader(table: Table): KnownHeader | undefined {
  const candidates = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => ({rowNumber: index + 1, score: getHeaderScore(row)}))
    .filter(({score}) => score > 0);
  return (
    candidates.find(({score}) => score >= CONCLUSIVE_TITLE_COUNT) ??
    maxBy(candidates, ({score}) => score)
  );
}

/** The first widest row, if it has no digits and the row below it has some. */
function findUnknownHeaderRowNumber(table: Table): number | null {
  const rows = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => compact(row.map(normalizeCell)));
  const widestRow = maxBy(rows, row => row.length);
  if (!widestRow || widestRow.some(hasDigit)) {
    return null;
  }
  const index = rows.indexOf(widestRow);
  return rows[index + 1]?.some(hasDigit) ? index + 1 : null;
}

export function findHeaderRowNumber(table: Table): number | null {
  return findKnownHeader(table)?.rowNumber ?? findUnknownHeaderRowNumber(table);
}

export function getHeaderCells(
  table: Table,
  headerRowNumber: number | null,
): string[] {
  const row = headerRowNumber === null ? undefined : table[headerRowNumber - 1];
  return row?.map(normalizeCell) ?? [];
}
