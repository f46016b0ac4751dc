import {LANGUAGES} from '@chalkmark/contract';
import {parseDecimal} from '@chalkmark/scoring';
import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';
import {
  formatDate,
  formatDateRange,
  formatMark,
  formatScore,
  resolveLanguage,
} from '../src';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ['en', '13.150'],
  ['cs', '13,150'],
  ['de', '13,150'],
] as const)('a score in %s is %s', (language, expected) => {
  expect(formatScore(13_150, language)).toBe(expected);
});

test('a mark has two fraction digits', () => {
  expect(formatMark(700, 'de')).toBe('0,70');
});

test('a formatted score parses to the same value in every language', () => {
  fc.assert(
    fc.property(
      fc.nat(999_999),
      fc.constantFrom(...LANGUAGES),
      (value, language) => {
        expect(parseDecimal(formatScore(value, language))).toBe(value);
      },
    ),
    {seed: 1},
  );
});

test.each(['America/Vancouver', 'Pacific/Auckland'])(
  'a plain date keeps its day in %s',
  timeZone => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDate('2027-01-01', 'en')).toBe('1 Jan 2027');
  },
);

test.each([
  ['2027-01-08', '2027-01-08', '8 Jan 2027'],
  ['2027-01-08', '2027-01-10', '8–10 Jan 2027'],
  ['2027-01-31', '2027-02-01', '31 Jan – 1 Feb 2027'],
  ['2026-12-31', '2027-01-01', '31 Dec 2026 – 1 Jan 2027'],
])('the range from %s to %s is %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate, 'en')).toBe(expected);
});

test('the first supported device language is the default', () => {
  expect(resolveLanguage(['sk-SK', 'de-AT', 'cs'])).toBe('de');
});

test('English is the default when no device language is supported', () => {
  expect(resolveLanguage(['ja-JP'])).toBe('en');
});
