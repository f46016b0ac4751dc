import {expect, test} from 'vitest';
import {listSetupBlockers, listSetupWarnings} from '../src';

const GIRLS = {
  id: 'girls',
  panels: [{apparatusId: 'beam', fields: ['E1', 'D']}],
};
const BOYS = {id: 'boys', panels: []};
const GIRL = {categoryId: 'girls', squadId: null, isWithdrawn: false};
const BOY = {...GIRL, categoryId: 'boys'};
const PROGRAM = {
  competition: {endDate: '2027-05-02'},
  apparatus: [{id: 'beam'}],
  categories: [GIRLS, BOYS],
  gymnasts: [GIRL],
  rounds: [],
};
const PASS = {
  apparatusId: 'beam',
  fields: ['E1', 'D'],
  categoryIds: null,
  revoked: false,
  validity: 'upcoming',
};

function listWarnings({
  program = {},
  pass = {},
  licenceValidUntil = '2027-05-02',
}) {
  return listSetupWarnings(
    {...PROGRAM, ...program},
    [{...PASS, ...pass}],
    licenceValidUntil,
  );
}

test('a complete set-up has no warning, even with an empty category', () => {
  expect(listWarnings({})).toEqual([]);
});

test('apparatus that no gymnast uses do not allow going live', () => {
  expect(listSetupBlockers({...PROGRAM, gymnasts: [BOY]})).toEqual([
    'noApparatus',
  ]);
});

test('one category without apparatus warns but does not block', () => {
  const program = {...PROGRAM, gymnasts: [GIRL, BOY]};
  expect(listSetupBlockers(program)).toEqual([]);
  expect(listWarnings({program})).toEqual([
    {type: 'categoriesWithoutApparatus', categories: [BOYS]},
  ]);
});

test.each([
  [{fields: ['D']}, ['E1']],
  [{revoked: true}, ['E1', 'D']],
  [{categoryIds: ['boys']}, ['E1', 'D']],
])('a pass with %j leaves %j without a judge', (pass, fields) => {
  expect(listWarnings({pass})).toMatchObject([
    {type: 'fieldsWithoutJudge', panels: [{fields}]},
  ]);
});

test('a pass whose days are over is reported', () => {
  expect(listWarnings({pass: {validity: 'expired'}})).toMatchObject([
    {type: 'passesWithoutValidDay'},
  ]);
});

test('a gymnast in no squad is reported once rounds exist', () => {
  expect(listWarnings({program: {rounds: [{id: 'morning'}]}})).toEqual([
    {type: 'gymnastsWithoutSquad', gymnastCount: 1},
  ]);
});

test('a licence that ends before the last day is reported', () => {
  expect(listWarnings({licenceValidUntil: '2027-05-01'})).toMatchObject([
    {type: 'licenceEnding'},
  ]);
});
