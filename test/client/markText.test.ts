import {
  findMarkValueError,
  formatDecimal,
  getFieldLimit,
} from '@chalkmark/scoring';
import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  getDecimalPadding,
  insertDecimalPoint,
  isMarkTextIncomplete,
  normalizeMarkText,
  parseMarkText,
} from 'scenes/mark-entry/markText';

function typeKeys(keys) {
  return [...keys].reduce(
    (text, key) => normalizeMarkText(text + key) ?? text,
    '',
  );
}

test.each([
  ['E1', '0.5', 500],
  ['E1', '.5', 500],
  ['E1', '05', 500],
  ['E1', '1,25', 1250],
  ['E1', '125', 1250],
  ['E1', '105', 1050],
  ['E1', '120', 1200],
  ['E1', '1', 1000],
  ['E1', '10.', 10_000],
  ['E1', '1000', 10_000],
  ['E1', '0', 0],
  ['E1', '12.', 12_000],
  ['E1', '0.255', 255],
  ['E1', '-0..3x', 300],
  ['D', '41', 41_000],
  ['D', '100', 100_000],
  ['D', '12', 12_000],
  ['D', '12.5', 12_500],
  ['NS', '03', 300],
  ['E1', '', null],
  ['E1', '.', null],
] as const)(
  'for %s, the keys "%s" give %s thousandths',
  (field, keys, expected) => {
    expect(parseMarkText(field, typeKeys(keys))).toBe(expected);
  },
);

test('a mark typed with its decimal separator is taken as typed', () => {
  fc.assert(
    fc.property(
      fc.nat(2000),
      fc.constantFrom('.', ','),
      (hundredths, separator) => {
        const keys = formatDecimal(hundredths * 10, 2).replace('.', separator);
        expect(parseMarkText('D', typeKeys(keys))).toBe(hundredths * 10);
      },
    ),
    {seed: 1},
  );
});

test('three digits give any deduction under 10', () => {
  fc.assert(
    fc.property(fc.nat(999), hundredths => {
      expect(parseMarkText('E1', String(hundredths).padStart(3, '0'))).toBe(
        hundredths * 10,
      );
    }),
    {seed: 1},
  );
});

test.each(['10', '12', '45'])('the deduction "%s" is incomplete', text => {
  expect(isMarkTextIncomplete('E1', text)).toBe(true);
});

test('a missed point in 1.25, 1.2 or .45 never gives another valid deduction', () => {
  const {max, step} = getFieldLimit('E1');
  const misreadTexts = range(0, max, step).flatMap(value => {
    const decimal = formatDecimal(value, 2);
    return [
      decimal,
      decimal.replace(/0$/, ''),
      decimal.replace(/^0(?=\.[1-9])/, ''),
    ].filter(text => {
      const digits = text.replace('.', '');
      const actual = parseMarkText('E1', digits);
      return (
        actual !== value &&
        !isMarkTextIncomplete('E1', digits) &&
        !findMarkValueError('E1', actual)
      );
    });
  });
  expect(misreadTexts).toEqual([]);
});

test('the display shows the value that is sent', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d[\d.,]{0,8}$/), keys => {
      const text = typeKeys(keys);
      const decimal = insertDecimalPoint('E1', text);
      expect(
        Math.round(Number(decimal + getDecimalPadding(decimal)) * 1000),
      ).toBe(parseMarkText('E1', text));
    }),
    {seed: 1},
  );
});
