import {sortBy} from 'es-toolkit';

import {matchTitle, type TitleMeaning} from './columnTitles';
import type {ColumnField, ColumnMapping, Table} from './types';

type IndexByMeaning = Partial<Record<TitleMeaning, number>>;

/** "Name" is the surname beside "Vorname", and the first name beside "Surname". */
function resolveNameColumns({
  anyName,
  fullName,
  ...columns
}: IndexByMeaning): ColumnMapping {
  const {firstName, lastName, ...otherColumns} = columns;
  if (firstName !== undefined && lastName !== undefined) {
    return columns;
  }
  if (anyName !== undefined && firstName !== undefined) {
    return {...columns, lastName: anyName};
  }
  if (anyName !== undefined && lastName !== undefined) {
    return {...columns, firstName: anyName};
  }
  const fullNameIndex = fullName ?? anyName;
  return fullNameIndex === undefined
    ? columns
    : {...otherColumns, fullName: fullNameIndex};
}

/** Of several columns with one meaning, prefers one with values in `rows`. */
export function guessColumns(
  header: readonly string[],
  rows: Table = [],
): ColumnMapping {
  const candidates = header.flatMap((title, index) => {
    const match = matchTitle(title);
    return match
      ? [{...match, index, isEmpty: rows.every(row => !row[index])}]
      : [];
  });
  const indexByMeaning: IndexByMeaning = {};
  for (const {meaning, index} of sortBy(candidates, ['isEmpty', 'priority'])) {
    indexByMeaning[meaning] ??= index;
  }
  return resolveNameColumns(indexByMeaning);
}

export function getMappedCell(
  cells: readonly string[],
  columns: ColumnMapping,
  field: ColumnField,
): string {
  const index = columns[field];
  return index === undefined ? '' : (cells[index] ?? '');
}
