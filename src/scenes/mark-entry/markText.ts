import {
  isEField,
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

/** Two digits of a deduction are ambiguous: "45" may mean 4.5, or .45 with a missed point. */
export function isMarkTextIncomplete(field: Field, text: string): boolean {
  return isEField(field) && /^[1-9]\d$/.test(text);
}

/**
 * Returns the decimal that the typed `text` represents. A point is implied only after a leading zero ("08" is 0.8)
 * and before the hundredths of a deduction ("125" is 1.25). Any other number stays whole.
 */
export function insertDecimalPoint(field: Field, text: string): string {
  if (text.includes('.')) {
    return text.startsWith('.') ? `0${text}` : text;
  }
  const hasLeadingZero = text.startsWith('0');
  if (text.length < 2 || !(hasLeadingZero || isEField(field))) {
    return text;
  }
  const pointIndex = hasLeadingZero ? 1 : Math.max(1, text.length - 2);
  return `${text.slice(0, pointIndex)}.${text.slice(pointIndex)}`;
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
