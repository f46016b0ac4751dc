import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildRotations, listRotationConflicts} from '../src';

const WOMEN = ['VT', 'UB', 'BB', 'FX'];
const MEN = ['FX', 'PH', 'SR', 'VT', 'PB', 'HB'];
const CATEGORIES = Object.entries({girls: WOMEN, boys: MEN}).map(
  ([id, apparatusIds]) => ({
    id,
    panels: apparatusIds.map(apparatusId => ({apparatusId})),
  }),
);

/** Creates one round. Squad `index` has the id `s<index>`, and its gymnasts the ids `<index>.<position>`. */
function createSchedule(squads, isStartOrderRotated = true) {
  return {
    categories: CATEGORIES,
    rounds: [
      {
        id: 'round',
        isStartOrderRotated,
        squads: squads.map(({first = null}, index) => ({
          id: `s${index}`,
          firstApparatusId: first,
        })),
      },
    ],
    gymnasts: squads.flatMap(({size = 3, categoryId = 'girls'}, index) =>
      range(size).map(position => ({
        id: `${index}.${position}`,
        categoryId,
        squadId: `s${index}`,
      })),
    ),
  };
}

function listSquadRotations(schedule, squadId) {
  return buildRotations(schedule).filter(
    rotation => rotation.squadId === squadId,
  );
}

function listSlots(schedule, squadId) {
  return listSquadRotations(schedule, squadId).map(
    rotation => rotation.apparatusId,
  );
}

const FIVE_SQUADS = [...WOMEN.map(first => ({first})), {}];

test('a squad moves on in apparatus order from its first apparatus', () => {
  expect(listSlots(createSchedule([{first: 'BB'}]), 's0')).toEqual([
    'BB',
    'FX',
    'VT',
    'UB',
  ]);
});

test('the fifth squad on four apparatus starts with a rest', () => {
  expect(listSlots(createSchedule(FIVE_SQUADS), 's4')).toEqual([
    null,
    ...WOMEN,
  ]);
});

test('the gymnast who went first goes last on the next apparatus, and a rest does not count', () => {
  const rotations = listSquadRotations(createSchedule(FIVE_SQUADS), 's3');
  expect(rotations.slice(0, 3).map(rotation => rotation.gymnastIds)).toEqual([
    ['3.0', '3.1', '3.2'],
    [],
    ['3.1', '3.2', '3.0'],
  ]);
});

test('the start order stays fixed when its rotation is off', () => {
  const rotations = listSquadRotations(createSchedule([{}], false), 's0');
  expect(rotations[2].gymnastIds).toEqual(['0.0', '0.1', '0.2']);
});

test('with no rounds all gymnasts form one squad, and each apparatus lists only its own gymnasts', () => {
  const gymnasts = [
    {id: 'girl', categoryId: 'girls', squadId: null},
    {id: 'boy', categoryId: 'boys', squadId: null},
  ];
  const rotations = buildRotations({
    categories: CATEGORIES,
    rounds: [],
    gymnasts,
  });
  expect(
    Object.fromEntries(
      rotations.map(rotation => [rotation.apparatusId, rotation.gymnastIds]),
    ),
  ).toMatchObject({
    VT: ['girl', 'boy'],
    BB: ['girl'],
    SR: ['boy'],
  });
});

test('a squad that empties moves no other squad', () => {
  const squads = [
    ...FIVE_SQUADS,
    ...MEN.slice(0, 2).map(first => ({first, categoryId: 'boys'})),
  ];
  const rotationsBefore = buildRotations(createSchedule(squads));
  for (const emptiedIndex of range(squads.length)) {
    const schedule = createSchedule(
      squads.map((squad, index) =>
        index === emptiedIndex ? {...squad, size: 0} : squad,
      ),
    );
    expect(buildRotations(schedule)).toEqual(
      rotationsBefore.filter(
        rotation => rotation.squadId !== `s${emptiedIndex}`,
      ),
    );
  }
});

test("a boy who joins a girls' squad leaves its plan alone, and his other apparatus come after it", () => {
  const schedule = createSchedule(FIVE_SQUADS);
  schedule.gymnasts.push({id: 'boy', categoryId: 'boys', squadId: 's1'});
  expect(listSlots(schedule, 's1')).toEqual([
    'UB',
    'BB',
    'FX',
    null,
    'VT',
    'PH',
    'SR',
    'PB',
    'HB',
  ]);
});

test.each([
  [1, 1],
  [2, 2],
  [3, 2],
  [2, 3],
])(
  "%i girls' and %i boys' squads share floor and vault without a conflict",
  (girlsSquadCount, boysSquadCount) => {
    const schedule = createSchedule([
      ...range(girlsSquadCount).map(() => ({})),
      ...range(boysSquadCount).map(() => ({categoryId: 'boys'})),
    ]);
    expect(listRotationConflicts(buildRotations(schedule))).toEqual([]);
  },
);

test('two squads with the same first apparatus conflict in every rotation', () => {
  const rotations = buildRotations(
    createSchedule([{first: 'UB'}, {first: 'UB'}]),
  );
  expect(listRotationConflicts(rotations)).toHaveLength(4);
});

test('squads of one apparatus set that pick their own start never conflict', () => {
  for (const squadCount of range(1, 13)) {
    const rotations = buildRotations(
      createSchedule(range(squadCount).map(() => ({}))),
    );
    expect(listRotationConflicts(rotations)).toEqual([]);
  }
});

test('every gymnast is listed exactly once on each of her apparatus', () => {
  const squadArbitrary = fc.record({
    first: fc.constantFrom(null, ...WOMEN, ...MEN),
  });
  const gymnastArbitrary = fc.record({
    categoryId: fc.constantFrom('girls', 'boys'),
    squadIndex: fc.nat(8),
  });
  fc.assert(
    fc.property(
      fc.array(squadArbitrary, {maxLength: 8}),
      fc.array(gymnastArbitrary, {maxLength: 40, size: 'max'}),
      (squads, entries) => {
        const gymnasts = entries.map(({categoryId, squadIndex}, index) => ({
          id: String(index),
          categoryId,
          squadId: squadIndex < squads.length ? `s${squadIndex}` : null,
        }));
        const actual = buildRotations({
          ...createSchedule(squads),
          gymnasts,
        }).flatMap(rotation =>
          rotation.gymnastIds.map(id => `${id} ${rotation.apparatusId}`),
        );
        const expected = gymnasts.flatMap(({id, categoryId}) =>
          (categoryId === 'girls' ? WOMEN : MEN).map(
            apparatusId => `${id} ${apparatusId}`,
          ),
        );
        expect(actual.sort()).toEqual(expected.sort());
      },
    ),
    {seed: 1},
  );
});

test('a late entry changes no slot and no other gymnast’s order', () => {
  const schedule = createSchedule(FIVE_SQUADS);
  const gymnasts = [
    ...schedule.gymnasts,
    {id: 'late', categoryId: 'girls', squadId: 's1'},
  ];
  const actual = buildRotations({...schedule, gymnasts}).map(rotation => ({
    ...rotation,
    gymnastIds: rotation.gymnastIds.filter(id => id !== 'late'),
  }));
  expect(actual).toEqual(buildRotations(schedule));
});
