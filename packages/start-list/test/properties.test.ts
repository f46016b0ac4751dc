import {compact, range, uniq} from 'es-toolkit';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {splitName} from '../src/splitName';
import {parseLines} from './parseLines';

fc.configureGlobal({seed: 6, numRuns: 200});

const HEADER = ['Bib', 'Name', 'Club', 'Category', 'Born'];
const cell = fc.oneof(
  fc.constantFrom(
    '',
    '',
    '1',
    '2',
    'Ida Moss',
    'U10',
    '2014',
    'Group 1',
    ...HEADER,
  ),
  fc.string({unit: 'binary', maxLength: 8}),
);
const lines = fc.array(
  fc.array(cell, {maxLength: 6}).map(cells => cells.join('|')),
  {maxLength: 30},
);

it('accounts for every row exactly once', () => {
  fc.assert(
    fc.property(lines, rows => {
      const {gymnasts, errors, skippedRows} = parseLines([
        HEADER.join('|'),
        ...rows,
      ]);
      const rowNumbers = [
        ...[...gymnasts, ...skippedRows].map(row => row.rowNumber),
        ...uniq(errors.map(error => error.rowNumber)),
      ];
      expect(rowNumbers.sort((a, b) => a - b)).toEqual(
        range(2, rows.length + 2),
      );
    }),
  );
});

it('never gives one start number to two gymnasts', () => {
  const startNo = fc.constantFrom(1, 2, 3, 4, 99_998, 99_999);
  fc.assert(
    fc.property(
      fc.array(fc.option(startNo)),
      fc.uniqueArray(startNo),
      (numbers, existingStartNumbers) => {
        const {gymnasts} = parseLines(
          ['Bib|Name', ...numbers.map(number => `${number ?? ''}|Ida Moss`)],
          {
            options: {canAssignStartNumbers: true},
            context: {existingStartNumbers},
          },
        );
        const allNumbers = [
          ...existingStartNumbers,
          ...gymnasts.map(gymnast => gymnast.startNo),
        ];
        expect(allNumbers).toEqual(uniq(allNumbers));
      },
    ),
  );
});

it('reads the same gymnasts in any column order', () => {
  const table = [
    HEADER,
    ['4', 'Ida Moss', 'Oak', 'U10', '2017'],
    ['2', 'Bea Lind', '', 'U12', ''],
  ];
  const parseInOrder = order =>
    parseLines(table.map(row => order.map(index => row[index]).join('|')))
      .gymnasts;
  fc.assert(
    fc.property(fc.shuffledSubarray(range(5), {minLength: 5}), order => {
      expect(parseInOrder(order)).toEqual(parseInOrder(range(5)));
    }),
  );
});

it('keeps every word of a name that it splits', () => {
  const words = fc.array(
    fc.constantFrom('Ana', 'Gil', 'ROUX', 'de', 'la', 'van', '-', 'Jr.'),
    {minLength: 1},
  );
  const format = fc.record({
    nameOrder: fc.constantFrom('firstLast', 'lastFirst'),
    hasTwoSurnames: fc.boolean(),
  });
  fc.assert(
    fc.property(words, format, (nameWords, nameFormat) => {
      const {firstName, lastName} = splitName(nameWords.join(' '), nameFormat);
      const parts =
        nameFormat.nameOrder === 'firstLast'
          ? [firstName, lastName]
          : [lastName, firstName];
      expect(compact(parts).join(' ')).toBe(nameWords.join(' '));
    }),
  );
});
