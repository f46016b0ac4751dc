import {describe, expect, it} from 'vitest';

import {parseLines} from './parseLines';

const HEADER = 'Bib|Name|Club|Category|Born';
const parseRows = (rows, overrides) => parseLines([HEADER, ...rows], overrides);
const getValues = ({gymnasts}, key) => gymnasts.map(gymnast => gymnast[key]);

describe('skipped rows', () => {
  it('counts each kind', () => {
    const result = parseLines([
      'sep=',
      'Spring Cup',
      '',
      HEADER,
      '1|Ida Moss|Oak|U10|',
      'Afternoon',
      HEADER,
      '2|Bea Lind|Oak|U12|',
      '3||||',
      'Total|2',
    ]);
    expect(result.skippedCounts).toEqual({
      separatorHint: 1,
      title: 2,
      empty: 2,
      repeatedHeader: 1,
      total: 1,
    });
  });

  it('reports a gymnast with only a name instead of skipping the row', () => {
    const {errors} = parseLines(['Name|Bib', 'Ida Moss|1', 'Bea Lind|']);
    expect(errors).toMatchObject([
      {rowNumber: 3, field: 'startNo', cause: 'VALUE_MISSING'},
    ]);
  });

  it('skips a group title in the name column', () => {
    const result = parseLines([
      'Jméno|Oddíl',
      'Starší žákyně|',
      'Eva Malá|Sokol',
      'Jana Tichá|',
    ]);
    expect(getValues(result, 'lastName')).toEqual(['Malá', 'Tichá']);
  });

  it('keeps a row of two cells that starts with its round', () => {
    expect(
      getValues(parseLines(['Round|Name', 'Round 1|Ida Moss']), 'round'),
    ).toEqual(['Round 1']);
  });

  it('follows the column order of a repeated header', () => {
    const {gymnasts} = parseRows([
      '1|Ida Moss|Oak|U10|2017',
      'Name|Number|Level|Gym|',
      'Bea Lind|2|U12|Elm|',
    ]);
    expect(gymnasts[1]).toMatchObject({
      startNo: 2,
      lastName: 'Lind',
      clubName: 'Elm',
      category: 'U12',
    });
  });
});

describe('categories, rounds, squads and teams', () => {
  it('merges spellings that differ in case, spaces or Unicode form', () => {
    const spellings = ['Žákyně A', 'žákyně  a ', 'Žákyně A'.normalize('NFD')];
    const result = parseRows(
      spellings.map((name, index) => `${index + 1}|Eva Malá|Sokol|${name}|`),
    );
    expect(getValues(result, 'category')).toEqual([
      'Žákyně A',
      'Žákyně A',
      'Žákyně A',
    ]);
  });

  it('uses the fallback category for a list without categories', () => {
    expect(
      getValues(
        parseLines(['Spring Cup', 'Bib|Name', '1|Ida Moss']),
        'category',
      ),
    ).toEqual(['Open']);
  });

  it('takes categories from title rows if no column holds them', () => {
    const result = parseLines([
      'Bib|Name',
      'Category: U10',
      '1|Ida Moss',
      'Juniors',
      '2|Bea Lind',
    ]);
    expect(getValues(result, 'category')).toEqual(['U10', 'Juniors']);
  });

  it('takes squads from title rows that name them', () => {
    const result = parseLines([
      'Riege 1',
      'Nr.|Name',
      '1|Mia Krause',
      'Riege 2',
      '2|Lea Vogt',
    ]);
    expect(getValues(result, 'squad')).toEqual(['Riege 1', 'Riege 2']);
  });

  it('reads round, squad and team columns', () => {
    const {gymnasts} = parseLines([
      'Name|Round|Group|Team',
      'Ida Moss|Morning|2|Oak A',
    ]);
    expect(gymnasts).toMatchObject([
      {round: 'Morning', squad: '2', team: 'Oak A'},
    ]);
  });
});

describe('start numbers', () => {
  it('keeps twins as two gymnasts', () => {
    const result = parseRows([
      '|Ida Moss|Oak|U10|2017',
      '|Ida Moss|Oak|U10|2017',
    ]);
    expect(getValues(result, 'startNo')).toEqual([1, 2]);
  });

  it('flags a later row with the same number', () => {
    const {errors} = parseRows(['7|Ida Moss|Oak|U10|', '07|Bea Lind|Oak|U10|']);
    expect(errors).toEqual([
      {
        rowNumber: 3,
        columnIndex: 0,
        field: 'startNo',
        value: '07',
        cause: 'START_NO_DUPLICATE',
        firstRowNumber: 2,
      },
    ]);
  });

  it('gives a number to the first valid row', () => {
    expect(
      getValues(parseRows(['7||Oak|U10|', '7|Bea Lind|Oak|U10|']), 'rowNumber'),
    ).toEqual([3]);
  });

  it('flags the number of an existing gymnast', () => {
    const {errors} = parseRows(['7|Ida Moss|Oak|U10|'], {
      context: {existingStartNumbers: [7]},
    });
    expect(errors).toMatchObject([{cause: 'START_NO_TAKEN'}]);
  });

  it('assigns numbers above those of the competition and of invalid rows', () => {
    const result = parseRows(['|Ida Moss|Oak|U10|', '31||Oak|U10|'], {
      options: {canAssignStartNumbers: true},
      context: {existingStartNumbers: [30]},
    });
    expect(getValues(result, 'startNo')).toEqual([32]);
  });

  it('assigns the lowest free number once the maximum is taken', () => {
    const result = parseRows(['|Ida Moss|Oak|U10|'], {
      context: {existingStartNumbers: [1, 99_999]},
    });
    expect(getValues(result, 'startNo')).toEqual([2]);
  });
});

describe('row errors', () => {
  it.each([
    ['START_NO_INVALID', '100000|Ida Moss|Oak|U10|', 0, '100000'],
    ['VALUE_MISSING', '2||Oak|U10|', 1, ''],
    ['VALUE_MISSING', '2|Ida Moss|Oak||', 3, ''],
    ['CONTROL_CHARACTER', '2|Ida Moss\0|Oak|U10|', 1, 'Ida Moss\0'],
    ['TEXT_GARBLED', '2|Mia MÃ¼ller|Oak|U10|', 1, 'Mia MÃ¼ller'],
    ['TEXT_TOO_LONG', `2|Ida Moss|${'x'.repeat(121)}|U10|`, 2, 'x'.repeat(121)],
    ['FORMULA_ERROR', '2|Ida Moss|#REF!|U10|', 2, '#REF!'],
    ['BIRTH_YEAR_INVALID', '2|Ida Moss|Oak|U10|1817', 4, '1817'],
    ['EXTRA_CELL', '2|Ida Moss|Oak|Leeds|U10|2017', 5, '2017'],
  ])(
    'names the row, column and value for %s',
    (cause, row, columnIndex, value) => {
      const {errors} = parseRows(['1|Bea Lind|Oak|U10|', '', row]);
      expect(errors).toMatchObject([{rowNumber: 4, columnIndex, value, cause}]);
    },
  );

  it('counts a row with two errors once', () => {
    expect(parseRows(['x|Ida Moss|Oak|U10|soon'])).toMatchObject({
      errors: {length: 2},
      invalidRowCount: 1,
    });
  });
});
