import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';

import {guessImportOptions, listPreviewRows, mapColumn} from '../src';
import {parseLines, toTable} from './parseLines';

function previewRows(rows) {
  const lines = ['Bib|Name|Born', ...rows];
  const table = toTable(lines);
  return listPreviewRows(
    table,
    guessImportOptions(table, 'Open'),
    parseLines(lines),
  );
}

describe('the preview', () => {
  it('has the first 20 gymnast rows', () => {
    const rows = previewRows([
      '',
      ...range(1, 31).map(startNo => `${startNo}|Ida Moss|2015`),
    ]);
    expect(rows.map(row => row.rowNumber)).toEqual(range(3, 23));
  });

  it('shows a valid row as it will be stored', () => {
    expect(previewRows(['|Moss, Ida|25. 3. 2014'])).toMatchObject([
      {startNo: '1', firstName: 'Ida', birthYear: '2014', errors: []},
    ]);
  });

  it('shows an invalid value as it is in the file', () => {
    expect(previewRows(['7a|Ida Moss|2014'])).toMatchObject([
      {startNo: '7a', lastName: 'Moss', errors: [{cause: 'START_NO_INVALID'}]},
    ]);
  });
});

describe('mapping a column', () => {
  it('swaps two parts of a name', () => {
    expect(mapColumn({firstName: 0, lastName: 1}, 'firstName', 1)).toEqual({
      firstName: 1,
      lastName: 0,
    });
  });

  it('lets the club and the team share a column', () => {
    expect(mapColumn({club: 2}, 'team', 2)).toEqual({club: 2, team: 2});
  });

  it('unmaps a field without giving its column to another', () => {
    expect(
      mapColumn({firstName: 0, lastName: 1}, 'firstName', undefined),
    ).toEqual({lastName: 1});
  });
});
