import {expect, test} from 'vitest';
import {rankTeams} from '../src';
import {createScored, createStandings, DISPUTED, listRanks} from './builders';

function rankTwoTeams(gymnasts, {redPenalty = 0, tieRule = 'standard'} = {}) {
  const teams = [
    {id: 'red', penalty: redPenalty},
    {id: 'white', penalty: 0},
  ];
  return rankTeams(createStandings(gymnasts), {
    teams,
    apparatusIds: ['beam'],
    countingScoreCount: 2,
    tieRule,
  }).rows;
}

function createMember(total, overrides = {}) {
  return {teamId: 'red', beam: createScored(total), ...overrides};
}

test('a team counts its best totals on each apparatus, and shows which', () => {
  const [row] = rankTwoTeams({
    ada: createMember(10_000),
    bea: createMember(12_000),
    cleo: createMember(11_000),
  });
  expect(row.total).toBe(23_000);
  expect(
    row.teamResults[0].members
      .filter(member => member.isCounted)
      .map(member => member.gymnastId),
  ).toEqual(['bea', 'cleo']);
});

test('a team with too few totals counts all that it has, less its penalty', () => {
  expect(
    rankTwoTeams({ada: createMember(10_000)}, {redPenalty: 500})[0].total,
  ).toBe(9500);
});

test('a penalty never takes a team below zero', () => {
  expect(
    rankTwoTeams({ada: createMember(9000)}, {redPenalty: 10_000})[0].total,
  ).toBe(0);
});

test("a guest's total does not count for a team", () => {
  expect(
    rankTwoTeams({
      ada: createMember(10_000),
      bea: createMember(12_000, {isGuest: true}),
    })[0].total,
  ).toBe(10_000);
});

test('a disputed routine leaves the team sum and puts the team under review', () => {
  expect(
    rankTwoTeams({
      ada: createMember(10_000),
      bea: {teamId: 'red', beam: DISPUTED},
    })[0],
  ).toMatchObject({total: 10_000, isUnderReview: true});
});

const tiedTeams = {
  ada: createMember(12_000),
  bea: {teamId: 'white', beam: createScored(12_000, 9000)},
};

test('tied teams compare their E sums', () => {
  expect(listRanks(rankTwoTeams(tiedTeams))).toEqual(['1 white', '2 red']);
});

test('tied teams share a rank under the club rule', () => {
  expect(listRanks(rankTwoTeams(tiedTeams, {tieRule: 'shared'}))).toEqual([
    '1 red',
    '1 white',
  ]);
});
