import {expect, test} from 'vitest';
import {searchGymnasts} from 'scenes/shared/forms/searchGymnasts';

const GYMNASTS = [
  {startNo: 120, firstName: 'Žofie', lastName: 'Černá', clubName: 'Sokol Brno'},
  {startNo: 12, firstName: 'Łucja', lastName: 'Groß', clubName: 'TSV 1860'},
  {startNo: 18, firstName: 'Ada', lastName: 'Cerna', clubName: 'Riverside'},
];

test.each([
  ['an empty query matches everyone', ' ', [120, 12, 18]],
  ['a name matches without its accents', 'CERNA', [120, 18]],
  ['a name matches with accents that it lacks', 'černá', [120, 18]],
  [
    'letters without a decomposition match their plain form',
    'lucja gross',
    [12],
  ],
  ['words match in any order across name and club', 'brno, zofie', [120]],
  ['an exact start number comes first', '12', [12, 120]],
  ['a number alone does not match a club', '18', [18]],
  ['a number matches a club beside another word', 'tsv 1860', [12]],
])('%s', (_name, query, expected) => {
  expect(
    searchGymnasts(GYMNASTS, query).map(gymnast => gymnast.startNo),
  ).toEqual(expected);
});
