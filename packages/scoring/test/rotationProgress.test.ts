import {describe, expect, test} from 'vitest';
import {
  findCurrentRotation,
  findRunningRound,
  getRoutineStage,
  listRotationProgress,
  listSkippedRoutines,
} from '../src';

const SATURDAY = '2027-03-06';
const SUNDAY = '2027-03-07';
const ROUNDS = [
  {id: 'morning', date: SATURDAY, squads: [{id: 'a'}]},
  {id: 'afternoon', date: SATURDAY, squads: [{id: 'b'}]},
  {id: 'sunday', date: SUNDAY, squads: [{id: 'c'}]},
];
const STAGES = {'.': 'pending', s: 'started', F: 'finished', x: 'exempt'};

/** Each round has one word per rotation and one letter of STAGES per gymnast. A gymnast's id is "round/rotation/position". */
function createProgressList(patternsByRoundId) {
  const gymnastsById = new Map();
  const rotations = Object.entries(patternsByRoundId).flatMap(
    ([roundId, pattern]) =>
      pattern.split(' ').map((letters, index) => ({
        roundId: roundId === 'noSquad' ? null : roundId,
        number: index + 1,
        apparatusId: 'beam',
        gymnastIds: [...letters].map((letter, position) => {
          const id = `${roundId}/${index + 1}/${position + 1}`;
          gymnastsById.set(id, {categoryId: 'girls', stage: STAGES[letter]});
          return id;
        }),
      })),
  );
  const categoriesById = new Map([
    ['girls', {panels: [{apparatusId: 'beam', attemptCount: 1}]}],
  ]);
  return listRotationProgress(
    {gymnastsById, categoriesById},
    rotations,
    'beam',
    key => gymnastsById.get(key.gymnastId).stage,
  );
}

describe('the current rotation', () => {
  test.each([
    ['is the first before any mark', {morning: '... ...'}, 1],
    ['stays until its last routine is finished', {morning: 'FFs ...'}, 1],
    ['advances once it is finished', {morning: 'FFF ...'}, 2],
    ['is not pinned by a skipped gymnast', {morning: 'F.F s..'}, 2],
    ['is not pinned by a withdrawal', {morning: 'FxF xx ...'}, 3],
    [
      'does not follow one gymnast who competes early',
      {morning: 'F.. ... .F.'},
      1,
    ],
    [
      'advances past a rotation that was judged on paper',
      {morning: '... FF.'},
      2,
    ],
    [
      'does not follow a late entry with no squad',
      {morning: 'FFF F..', noSquad: 'F'},
      2,
    ],
    [
      'is the last once the day is finished',
      {morning: 'FF FF', sunday: '..'},
      2,
    ],
  ])('%s', (_rule, patterns, number) => {
    const current = findCurrentRotation(
      createProgressList(patterns),
      ROUNDS,
      SATURDAY,
    );
    expect(current.rotation).toMatchObject({roundId: 'morning', number});
  });

  test("ignores yesterday's unfinished rounds", () => {
    const progressList = createProgressList({morning: 'F..', sunday: '...'});
    expect(
      findCurrentRotation(progressList, ROUNDS, SUNDAY).rotation.roundId,
    ).toBe('sunday');
  });
});

describe('a skipped routine', () => {
  test.each([
    ['precedes a finished one', {morning: 'F.F.'}, ['morning/1/2']],
    ['may have some of its marks', {morning: 'sF..'}, ['morning/1/1']],
    [
      'may be the last of a rotation that is over',
      {morning: 'FF. s..'},
      ['morning/1/3'],
    ],
    ['may be in a rotation with no marks', {morning: '. FF'}, ['morning/1/1']],
    ['is not one that is still to come', {morning: 'Fs. ...'}, []],
    ['is not one before a withdrawal', {morning: '.x.'}, []],
    [
      'is not in a parallel round that has not begun',
      {morning: '..', afternoon: 'FF'},
      [],
    ],
    ['is not before a panel that began mid-list', {noSquad: '......FF..'}, []],
  ])('%s', (_rule, patterns, expected) => {
    expect(
      listSkippedRoutines(createProgressList(patterns)).map(
        routine => routine.gymnastId,
      ),
    ).toEqual(expected);
  });
});

describe('the running round', () => {
  const schedule = {
    rounds: ROUNDS,
    gymnastsById: new Map([
      ['ada', {squadId: 'a'}],
      ['bea', {squadId: 'b'}],
    ]),
  };
  const scores = [
    {gymnastId: 'bea', updatedAt: '2027-03-06T14:00:00Z'},
    {gymnastId: 'ada', updatedAt: '2027-03-06T10:00:00Z'},
  ];

  test('has the newest score of the day', () => {
    expect(findRunningRound(schedule, scores, SATURDAY).id).toBe('afternoon');
  });

  test("is the day's first before the day's first score", () => {
    expect(findRunningRound(schedule, scores, SUNDAY).id).toBe('sunday');
  });
});

test("a withdrawn gymnast's unfinished routine is exempt", () => {
  expect(
    getRoutineStage({status: 'partial', outcome: 'judged', score: null}, true),
  ).toBe('exempt');
});
