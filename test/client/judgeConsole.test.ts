import {indexProgram} from '@chalkmark/contract';
import {deriveRoutineResult, RULE_PRESETS} from '@chalkmark/scoring';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {buildJudgeSchedule} from 'scenes/shared/judging/judgeSchedule';
import {buildRoutineView} from 'scenes/shared/judging/routineView';
import {
  findCurrentSlot,
  findInitialRotation,
  findNextSlot,
} from 'scenes/shared/judging/startOrder';

const FIRST_DAY = '2027-03-06';
const SECOND_DAY = '2027-03-07';
const PANEL_FIELDS = ['E1', 'D'];
const PASS = {
  role: 'judge',
  apparatusId: 'beam',
  fields: ['E1'],
  categoryIds: null,
};
const SENT_ENTRY = {revision: 0, state: 'sent', value: 500};

function createRound(date, squadIds) {
  return {
    id: date,
    date,
    isStartOrderRotated: false,
    squads: squadIds.map(id => ({id, firstApparatusId: null})),
  };
}

/** Gymnasts 1 to 6, 7 to 12 and 13 to 18 are in squads A, B and C. C competes on the second day, as the only juniors. */
function createProgram(withdrawnNumbers) {
  return indexProgram({
    apparatus: [],
    teamRankings: [],
    categories: ['children', 'juniors'].map(id => ({
      id,
      panels: ['beam', 'floor'].map(apparatusId => ({
        apparatusId,
        fields: PANEL_FIELDS,
        attemptCount: 1,
      })),
    })),
    rounds: [
      createRound(FIRST_DAY, ['A', 'B']),
      createRound(SECOND_DAY, ['C']),
    ],
    gymnasts: range(1, 19).map(startNo => ({
      id: String(startNo),
      startNo,
      categoryId: startNo > 12 ? 'juniors' : 'children',
      squadId: 'ABC'[Math.floor((startNo - 1) / 6)],
      isWithdrawn: withdrawnNumbers.includes(startNo),
    })),
  });
}

function createRoutine(fields, outcome = 'judged') {
  const input = {panelFields: PANEL_FIELDS, fields, outcome, isDisputed: false};
  return {...input, ...deriveRoutineResult(input, RULE_PRESETS.standard)};
}

function createConsole({
  markedNumbers = [],
  withdrawnNumbers = [],
  today = FIRST_DAY,
  pass = PASS,
} = {}) {
  const program = createProgram(withdrawnNumbers);
  const schedule = buildJudgeSchedule(program, pass);
  const getView = slot =>
    buildRoutineView(
      pass,
      slot,
      markedNumbers.includes(slot.gymnast.startNo)
        ? createRoutine({E1: SENT_ENTRY})
        : undefined,
    );
  const rotation = findInitialRotation(program, schedule, getView, today);
  return {
    schedule,
    getView,
    rotation,
    currentStartNo: findCurrentSlot(rotation, getView)?.gymnast.startNo,
  };
}

test.each([
  ['the first gymnast before any mark', {}, 1],
  ["the first gymnast of today's round", {today: SECOND_DAY}, 13],
  [
    'the gymnast after a withdrawn one',
    {markedNumbers: [1], withdrawnNumbers: [2]},
    3,
  ],
  [
    'the gymnast after the last mark, not a skipped one',
    {markedNumbers: [1, 3]},
    4,
  ],
  [
    'the first gymnast although the last one competed early',
    {markedNumbers: [6]},
    1,
  ],
  ['the next squad once one is done', {markedNumbers: range(1, 7)}, 7],
  [
    'the squad that has begun, despite a skipped gymnast before it',
    {markedNumbers: [1, 2, 4, 5, 6, 7]},
    8,
  ],
])('the console opens at %s', (_name, options, expectedStartNo) => {
  expect(createConsole(options).currentStartNo).toBe(expectedStartNo);
});

test('a skipped gymnast does not open after the last one of the rotation', () => {
  const {rotation, getView} = createConsole({markedNumbers: [1, 3, 4, 5, 6]});
  expect(findNextSlot(rotation, getView, rotation.slots[5])).toBeUndefined();
});

test("the console lists only the pass's categories", () => {
  const {schedule} = createConsole({pass: {...PASS, categoryIds: ['juniors']}});
  expect(
    [...schedule.slotsById.values()].map(slot => slot.gymnast.startNo),
  ).toEqual(range(13, 19));
});

test.each([
  [
    'notStarted',
    "only another judge's mark is in",
    createRoutine({D: SENT_ENTRY}),
    [],
  ],
  ['sent', 'her own mark is in', createRoutine({E1: SENT_ENTRY}), []],
  [
    'queued',
    'the event arrives before the response',
    createRoutine({E1: SENT_ENTRY}),
    [{field: 'E1', status: 'queued'}],
  ],
  [
    'rejected',
    'the server rejected her mark',
    undefined,
    [{field: 'E1', status: 'rejected'}],
  ],
  [
    'unlocked',
    'her field is unlocked',
    createRoutine({E1: {...SENT_ENTRY, state: 'unlocked'}}),
    [],
  ],
  [
    'didNotStart',
    'the gymnast did not start',
    createRoutine({}, 'didNotStart'),
    [],
  ],
])(
  "a judge's row is %s when %s",
  (expectedStatus, _name, routine, storedMarks) => {
    const [slot] = createConsole().rotation.slots;
    expect(buildRoutineView(PASS, slot, routine, storedMarks).status).toBe(
      expectedStatus,
    );
  },
);

test('a withdrawn gymnast takes no new mark', () => {
  const {rotation, getView} = createConsole({withdrawnNumbers: [1]});
  expect(getView(rotation.slots[0])).toMatchObject({
    status: 'withdrawn',
    ownFields: [{lockCause: 'GYMNAST_WITHDRAWN'}],
  });
});
