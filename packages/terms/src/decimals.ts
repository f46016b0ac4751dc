import {formatDecimal, type Thousandths} from '@chalkmark/scoring';
import type {Language} from './languages';

export const DECIMAL_SEPARATORS: Record<Language, '.' | ','> = {
  en: '.',
  cs: ',',
  de: ',',
};

/** Formats `value` with three fraction digits: 13.150 or 13,150. */
export function formatScore(value: Thousandths, language: Language): string {
  return formatDecimal(value, 3).replace('.', DECIMAL_SEPARATORS[language]);
}

/** Formats `value` with two fraction digits: 0.75 or 0,75. */
export function formatMark(value: Thousandths, language: Language): string {
  return formatDecimal(value, 2).replace('.', DECIMAL_SEPARATORS[language]);
}
