import {countBy, range, uniq} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {fillSquads, SQUAD_SIZE_TOLERANCE, suggestSquadCount} from '../src';

const CATEGORIES = Object.entries({
  juniors: ['VT', 'UB', 'BB', 'FX'],
  seniors: ['FX', 'VT', 'UB', 'BB'],
  boys: ['FX', 'PH', 'SR', 'VT', 'PB', 'HB'],
}).map(([id, apparatusIds]) => ({
  id,
  panels: apparatusIds.map(apparatusId => ({apparatusId})),
}));

/** A gymnast's id starts with her club's letter. */
function createClubs(sizesByClub, categoryId = 'juniors') {
  return Object.entries(sizesByClub).flatMap(([clubKey, size]) =>
    range(Number(size)).map(index => ({
      id: `${clubKey}${index}`,
      clubKey,
      categoryId,
      teamId: null,
    })),
  );
}

function formatSquads(squads) {
  return squads.map(ids => ids.map(id => id[0]).join('')).sort();
}

/** Runs `check` on the squads that random start lists give. */
function assertForAnyStartList(categoryIds, check) {
  const entryArbitrary = fc.record({
    categoryId: fc.constantFrom<string>(...categoryIds),
    clubKey: fc.constantFrom('', 'a', 'b', 'c', 'd', 'constructor'),
    teamId: fc.option(
      fc.nat(12).map(number => `team${number}`),
      {freq: 2},
    ),
  });
  fc.assert(
    fc.property(
      fc.array(entryArbitrary, {minLength: 1, maxLength: 60, size: 'max'}),
      fc.integer({min: 2, max: 8}),
      (entries, squadCount) => {
        const gymnasts = entries.map((entry, index) => ({
          ...entry,
          id: String(index),
        }));
        const squads = fillSquads(CATEGORIES, gymnasts, squadCount).map(ids =>
          ids.map(id => gymnasts[Number(id)]),
        );
        check({gymnasts, squads, squadCount});
      },
    ),
    {seed: 1},
  );
}

const ALL_CATEGORY_IDS = CATEGORIES.map(category => category.id);

test('every gymnast is in exactly one squad', () => {
  assertForAnyStartList(ALL_CATEGORY_IDS, ({gymnasts, squads}) => {
    expect(squads.flat().sort((a, b) => a.id - b.id)).toEqual(gymnasts);
  });
});

test('there are no more squads than requested', () => {
  assertForAnyStartList(ALL_CATEGORY_IDS, ({squads, squadCount}) => {
    expect(squads.length).toBeLessThanOrEqual(squadCount);
  });
});

test('a squad has exactly one apparatus set', () => {
  assertForAnyStartList(ALL_CATEGORY_IDS, ({squads}) => {
    for (const squad of squads) {
      expect(
        uniq(squad.map(gymnast => gymnast.categoryId === 'boys')),
      ).toHaveLength(1);
    }
  });
});

test('a team stays together, across categories too', () => {
  assertForAnyStartList(['juniors', 'seniors'], ({squads}) => {
    const teamIds = squads.flatMap(squad =>
      uniq(squad.flatMap(gymnast => gymnast.teamId ?? [])),
    );
    expect(teamIds).toEqual(uniq(teamIds));
  });
});

test('squad sizes differ by at most the tolerance or the largest team', () => {
  assertForAnyStartList(['juniors', 'seniors'], ({gymnasts, squads}) => {
    const sizes = squads.map(squad => squad.length);
    const teamSizes = Object.values(
      countBy(
        gymnasts.flatMap(gymnast => gymnast.teamId ?? []),
        String,
      ),
    );
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(
      Math.max(SQUAD_SIZE_TOLERANCE, ...teamSizes),
    );
  });
});

test('clubs that fit stay together', () => {
  expect(
    formatSquads(
      fillSquads(CATEGORIES, createClubs({a: 2, b: 5, c: 3, d: 4, e: 1}), 3),
    ),
  ).toEqual(['bbbbb', 'cccaa', 'dddde']);
});

test('no child is taken from her club only to even out a difference of two', () => {
  expect(
    formatSquads(fillSquads(CATEGORIES, createClubs({a: 5, b: 3}), 2)),
  ).toEqual(['aaaaa', 'bbb']);
});

test('a club that is too large for one squad is split evenly', () => {
  expect(formatSquads(fillSquads(CATEGORIES, createClubs({a: 12}), 3))).toEqual(
    ['aaaa', 'aaaa', 'aaaa'],
  );
});

test('each apparatus set gets squads in proportion to its gymnasts', () => {
  const gymnasts = [...createClubs({a: 9}), ...createClubs({b: 3}, 'boys')];
  expect(formatSquads(fillSquads(CATEGORIES, gymnasts, 4))).toEqual([
    'aaa',
    'aaa',
    'aaa',
    'bbb',
  ]);
});

test('one squad per apparatus is suggested unless the squads would be tiny', () => {
  expect(
    suggestSquadCount(CATEGORIES, [
      ...createClubs({a: 40}),
      ...createClubs({b: 9}, 'boys'),
    ]),
  ).toBe(4 + 2);
});
