import {
  getFieldLimit,
  parseDecimal,
  type Field,
  type Thousandths,
} from '@chalkmark/scoring';

/** A third fraction digit is accepted, so that it is reported as off the step and not silently dropped. */
const MARK_TEXT_PATTERN = /^\d{0,4}(\.\d{0,3})?$/;

/** Returns `text` with a point for a comma, or null if it is not the start of a decimal. */
export function normalizeMarkText(text: string): string | null {
  const normalizedText = text.trim().replace(',', '.');
  return MARK_TEXT_PATTERN.test(normalizedText) ? normalizedText : null;
}

/**
 * Returns the decimal that the typed `text` stands for. Digits that cannot be a whole mark
 * get a point after the first one: "125" is 1.25 and "08" is 0.8, but "10" is 10.
 */
export function insertDecimalPoint(field: Field, text: string): string {
  if (text.includes('.')) {
    return text.startsWith('.') ? `0${text}` : text;
  }
  const isWholeMark =
    text.length < 2 ||
    (!text.startsWith('0') &&
      (parseDecimal(text) ?? 0) <= getFieldLimit(field).max);
  return isWholeMark ? text : `${text.slice(0, 1)}.${text.slice(1)}`;
}

/** Returns null while `text` has no digit. */
export function parseMarkText(field: Field, text: string): Thousandths | null {
  return text === '.' ? null : parseDecimal(insertDecimalPoint(field, text));
}

/** Returns the characters that complete `decimal` to two fraction digits. An empty one gets dashes, because 0.00 is a mark. */
export function getDecimalPadding(decimal: string): string {
  const [whole, fraction] = decimal.split('.');
  if (fraction === undefined) {
    return whole ? '.00' : '-.--';
  }
  return '00'.slice(fraction.length);
}
