import {compact} from 'es-toolkit';

import {hasDigit, toPlainWords} from './cellText';
import {matchTitle} from './columnTitles';
import {getHeaderScore} from './header';
import {GROUP_FIELDS, type ColumnMapping, type GroupField} from './types';

const TOTAL_LABEL =
  /^(grand |sub)?(totals?|sum|celkem|spolu|summe|gesamt|totaal|razem)\b/i;

const AGE_GROUP_WORDS = new Set(
  'girls boys women juniors seniors zakyne zaci juniorky juniori zeny muzi divky chlapci ziacky ziaci madchen jungen frauen weiblich mannlich jugend filles garcons femenino masculino meisjes jongens dziewczeta chlopcy'.split(
    ' ',
  ),
);

/** The field that a title such as "GRUPO 1" or "Kategorie: U10" names. */
export function getTitleField(title: string): GroupField | undefined {
  const firstWord = toPlainWords(title).find(word => !hasDigit(word)) ?? '';
  const meaning = matchTitle(firstWord)?.meaning;
  return GROUP_FIELDS.find(field => field === meaning);
}

/** Turns "Kategorie: U10" into "U10". */
export function removeTitleLabel(title: string): string {
  const colonIndex = title.indexOf(':');
  const hasLabel = colonIndex > 0 && matchTitle(title.slice(0, colonIndex));
  return hasLabel ? title.slice(colonIndex + 1).trim() : title;
}

export function isTotalRow(cells: readonly string[]): boolean {
  const [label = '', ...values] = compact(cells);
  return TOTAL_LABEL.test(label) && values.every(value => /^\d/.test(value));
}

function canBeFullName(text: string): boolean {
  return (
    text.includes(' ') &&
    !/[\d:]/.test(text) &&
    !toPlainWords(text).some(word => AGE_GROUP_WORDS.has(word))
  );
}

/**
 * A title is a row with one filled cell, or a label and its value. A name that
 * is alone in its row is a gymnast with missing data, and must not be skipped.
 */
export function isTitleRow(
  cells: readonly string[],
  nextCells: readonly string[],
  columns: ColumnMapping,
): boolean {
  const values = compact(cells);
  if (values.length > 2) {
    return false;
  }
  const [text = ''] = values;
  const index = cells.indexOf(text);
  if (/[\d:]/.test(text) && getTitleField(text)) {
    const isInGroupColumn = GROUP_FIELDS.some(
      field => columns[field] === index,
    );
    return values.length === 1 || !isInGroupColumn;
  }
  if (values.length === 2 || Object.keys(columns).length < 2) {
    return false;
  }
  if (getHeaderScore(nextCells) > 1 || nextCells.includes(text)) {
    return true;
  }
  if (index === columns.fullName) {
    return !canBeFullName(text);
  }
  const isNamePart = index === columns.firstName || index === columns.lastName;
  return !isNamePart || index === 0 || hasDigit(text);
}
