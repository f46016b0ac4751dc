import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  computeESpread,
  computeScore,
  FIELDS,
  findMarkValueError,
  formatDecimal,
  parseDecimal,
  resolvePanelFields,
  selectEMarks,
} from '../src';

const MEDIAN = {threeJudgeMethod: 'median'};
const MEAN = {threeJudgeMethod: 'mean'};

function scoreAllFields(values, rules = MEDIAN) {
  return computeScore(values, Object.keys(values), rules);
}

describe('the E deduction', () => {
  test('of four judges drops the highest and the lowest', () => {
    expect(
      scoreAllFields({E1: 500, E2: 700, E3: 800, E4: 1200, D: 4000, NS: 100}),
    ).toEqual({
      eDeduction: 750,
      eScore: 9250,
      dScore: 4000,
      nsPenalty: 100,
      total: 13_150,
    });
  });

  test('of three judges is the median by default', () => {
    expect(
      scoreAllFields({E1: 1000, E2: 2000, E3: 1100, D: 0}).eDeduction,
    ).toBe(1100);
  });

  test('as a mean of three cuts the E score instead of rounding it', () => {
    expect(
      scoreAllFields({E1: 1300, E2: 1300, E3: 1400, D: 0}, MEAN).eScore,
    ).toBe(8666);
  });

  test('of two judges is their mean', () => {
    expect(scoreAllFields({E1: 1050, E3: 1100, D: 0}).eDeduction).toBe(1075);
  });

  test('does not depend on which judge gave which mark', () => {
    const deduction = fc
      .integer({min: 0, max: 200})
      .map(stepCount => stepCount * 50);
    fc.assert(
      fc.property(deduction, deduction, deduction, deduction, (a, b, c, d) => {
        expect(scoreAllFields({E1: a, E2: b, E3: c, E4: d, D: 0})).toEqual(
          scoreAllFields({E1: c, E2: a, E3: d, E4: b, D: 0}),
        );
      }),
      {seed: 1},
    );
  });
});

describe('the total', () => {
  test('of D 4.10 and a deduction of 1.80 is exactly 12.300', () => {
    expect(formatDecimal(scoreAllFields({E1: 1800, D: 4100}).total)).toBe(
      '12.300',
    );
  });

  test('is never below zero', () => {
    expect(scoreAllFields({E1: 9000, D: 500, NS: 4000}).total).toBe(0);
  });

  test.each(FIELDS)('does not exist while %s is missing', field => {
    expect(
      computeScore(
        {E1: 0, E2: 0, E3: 0, E4: 0, D: 0, NS: 0, [field]: undefined},
        FIELDS,
        MEDIAN,
      ),
    ).toBeNull();
  });
});

test('the dropped marks are named', () => {
  expect(
    selectEMarks({E1: 900, E2: 500, E3: 700, E4: 800}, FIELDS, MEDIAN),
  ).toMatchObject({droppedLow: 'E2', droppedHigh: 'E1'});
});

test('the spread of four judges ignores the dropped marks', () => {
  expect(computeESpread({E1: 100, E2: 700, E3: 800, E4: 3000}, FIELDS)).toBe(
    100,
  );
});

describe('a panel that changes', () => {
  const sent = {state: 'sent', value: 500};

  test("keeps a departed judge's field in a routine that has her mark", () => {
    expect(
      resolvePanelFields({panelFields: ['E1', 'E2', 'D'], fields: {E2: sent}}, [
        'E1',
        'D',
      ]),
    ).toEqual(['E1', 'E2', 'D']);
  });

  test("drops a departed judge's field from a routine that lacks her mark", () => {
    expect(
      resolvePanelFields({panelFields: ['E1', 'E2', 'D'], fields: {E1: sent}}, [
        'E1',
        'D',
      ]),
    ).toEqual(['E1', 'D']);
  });

  test('adds no field to a routine that has begun', () => {
    expect(
      resolvePanelFields({panelFields: ['E1', 'D'], fields: {D: sent}}, FIELDS),
    ).toEqual(['E1', 'D']);
  });
});

test.each([
  ['E1', 10_000, null],
  ['E1', 10_050, 'outOfRange'],
  ['E1', 520, 'offStep'],
  ['NS', 50, null],
  ['D', 19_990, null],
  ['D', 20_010, 'outOfRange'],
  ['D', 4105, 'offStep'],
])('%s of %i thousandths has the error %s', (field, value, expected) => {
  expect(findMarkValueError(field, value)).toBe(expected);
});

test.each([
  ['1,25', 1250],
  ['.5', 500],
  ['0', 0],
  ['', null],
  ['.', null],
  ['1.2345', null],
  ['1e3', null],
])('the decimal "%s" parses to %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('a formatted decimal parses to the same value', () => {
  fc.assert(
    fc.property(fc.integer({min: -999_999, max: 999_999}), value => {
      expect(parseDecimal(formatDecimal(value))).toBe(value);
    }),
    {seed: 1},
  );
});
