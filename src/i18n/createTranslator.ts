import type {Thousandths} from '@chalkmark/scoring';
import {
  DECIMAL_SEPARATORS,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDay,
  formatMark,
  formatScore,
  formatTime,
  type Instant,
  type Language,
} from '@chalkmark/terms';
import {I18n, type TranslateOptions} from 'i18n-js';
import {cs} from './cs';
import {de} from './de';
import {en} from './en';
import type {MessagePath} from './types';

export type TranslationKey = MessagePath<typeof en>;

/** Values for `%{name}` placeholders. `count` also selects the plural form. */
export type TranslationParams = Record<string, string | number> & {
  count?: number;
};

export type Translate = (
  key: TranslationKey,
  params?: TranslationParams,
) => string;

export interface Translator {
  t: Translate;
  language: Language;
  decimalSeparator: string;
  formatScore: (value: Thousandths) => string;
  formatMark: (value: Thousandths) => string;
  formatDate: (date: Instant) => string;
  formatDay: (date: Instant) => string;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant) => string;
}

function getCzechPluralKeys(_i18n: I18n, count: number): string[] {
  if (!Number.isInteger(count)) {
    return ['many', 'other'];
  }
  if (count === 0) {
    return ['zero', 'other'];
  }
  if (count === 1) {
    return ['one'];
  }
  return count >= 2 && count <= 4 ? ['few', 'other'] : ['other'];
}

/** Substitutes in one pass. The default of i18n-js rescans its output and would expand a placeholder inside a user's text. */
function interpolateParams(
  i18n: I18n,
  message: string,
  {params}: TranslateOptions,
): string {
  return message.replace(i18n.placeholder, (placeholder, name: string) =>
    String(params?.[name] ?? placeholder),
  );
}

export function createTranslator(language: Language): Translator {
  const i18n = new I18n({en, cs, de}, {locale: language});
  i18n.pluralization.register('cs', getCzechPluralKeys);
  i18n.interpolate = interpolateParams;
  return {
    // `params` is nested so that names such as `scope` are not read as i18n-js options.
    t: (key, params) => i18n.t(key, {count: params?.count, params}),
    language,
    decimalSeparator: DECIMAL_SEPARATORS[language],
    formatScore: value => formatScore(value, language),
    formatMark: value => formatMark(value, language),
    formatDate: date => formatDate(date, language),
    formatDay: date => formatDay(date, language),
    formatDateRange: (startDate, endDate) =>
      formatDateRange(startDate, endDate, language),
    formatTime: instant => formatTime(instant, language),
    formatDateTime: instant => formatDateTime(instant, language),
  };
}
