import {expect, it} from 'vitest';

import {parseBirthYear, parseStartNumber} from '../src/cellNumbers';

it.each([
  '2014',
  '2014.0',
  '2 014',
  '14',
  '*2014',
  '2014-03-25',
  '2014/03/25',
  '2014-03-25T00:00:00+0100',
  '25.03.2014',
  '25. 3. 2014',
  '25.03.14',
  '3/25/14',
  '3/25/2014 12:00:00 AM',
  '25-Mar-14',
  'March 25th, 2014',
  '25. března 2014',
  '03/2014',
  '20140325',
  '25032014',
  '20032014',
  '41723',
])('reads the birth year 2014 from "%s"', cell => {
  expect(parseBirthYear(cell, 2027)).toBe(2014);
});

it('never puts a two-digit birth year in the future', () => {
  expect(parseBirthYear('1.2.98', 2027)).toBe(1998);
});

it.each([
  'soon',
  'U10',
  '25.03.',
  '2013-2014',
  '2013/14',
  '45.13.2014',
  '25.03.201',
])('reads no birth year from "%s"', cell => {
  expect(parseBirthYear(cell, 2027)).toBeNaN();
});

it.each(['12', '012', '12.', '12.0', '12,00', '#12', '1.2E+01', '１２'])(
  'reads the start number 12 from "%s"',
  cell => {
    expect(parseStartNumber(cell)).toBe(12);
  },
);

it.each(['12a', '1.5', '-3', '0x1F', 'Infinity', '1.000'])(
  'reads no start number from "%s"',
  cell => {
    expect(parseStartNumber(cell)).toBeNaN();
  },
);
