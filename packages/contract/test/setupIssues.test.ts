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
  competition: {startDate: '2027-05-01', endDate: '2027-05-02'},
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
  validDays: ['2027-05-01', '2027-05-02'],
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
  expect(
    listWarnings({program: {rounds: [{id: 'morning', squads: []}]}}),
  ).toEqual([{type: 'gymnastsWithoutSquad', gymnastCount: 1}]);
});

test('a licence that ends before the last day is reported', () => {
  expect(listWarnings({licenceValidUntil: '2027-05-01'})).toMatchObject([
    {type: 'licenceEnding'},
  ]);
});

test('a field is reported for the day on which the rest of its panel is valid', () => {
  const passes = [
    {...PASS, fields: ['D']},
    {...PASS, fields: ['E1'], validDays: ['2027-05-01']},
  ];
  expect(listSetupWarnings(PROGRAM, passes, '2027-05-02')).toMatchObject([
    {type: 'dayWithoutJudge', date: '2027-05-02', panels: [{fields: ['E1']}]},
  ]);
});

test('with no round, a whole panel may be valid on only one day', () => {
  expect(listWarnings({pass: {validDays: ['2027-05-01']}})).toEqual([]);
});

test.each([
  ['2027-05-01', []],
  ['2027-05-02', [{date: '2027-05-02', panels: [{fields: ['E1', 'D']}]}]],
])(
  'a round on %s needs passes that are valid on that day',
  (date, expectedWarnings) => {
    const program = {
      rounds: [{date, squads: [{id: 'squad'}]}],
      gymnasts: [{...GIRL, squadId: 'squad'}],
    };
    expect(
      listWarnings({program, pass: {validDays: ['2027-05-01']}}),
    ).toMatchObject(expectedWarnings);
  },
);
