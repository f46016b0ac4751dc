import fc from 'fast-check';
import {expect, test} from 'vitest';
import {E_FIELDS, JudgeStatisticsAccumulator} from '../src';

const JUDGE_IDS = ['ada', 'bea', 'cat', 'dee'];

function createRoutine(
  values,
  {threeJudgeMethod = 'median', fields = E_FIELDS} = {},
) {
  return {
    panelFields: [...E_FIELDS.slice(0, values.length), 'D'],
    rules: {threeJudgeMethod},
    eMarks: values.map((value, index) => ({
      field: fields[index],
      value,
      judgeId: JUDGE_IDS[index],
    })),
  };
}

function computeJudgeStatistics(routines) {
  const accumulator = new JudgeStatisticsAccumulator();
  routines.forEach(routine => accumulator.addRoutine(routine));
  return new Map(JUDGE_IDS.map(id => [id, accumulator.getStatistics(id)]));
}

test('opposite distances cancel in the signed mean but not in the absolute mean', () => {
  const routines = [
    createRoutine([1300, 900, 1000]),
    createRoutine([900, 1100, 1000]),
  ];
  expect(computeJudgeStatistics(routines).get('ada')).toEqual({
    routineCount: 2,
    meanSignedDistance: 100,
    meanAbsoluteDistance: 200,
    droppedHighCount: 1,
    droppedLowCount: 1,
  });
});

test('a mean of three drops no mark', () => {
  const routine = createRoutine([1300, 900, 1000], {threeJudgeMethod: 'mean'});
  expect(computeJudgeStatistics([routine]).get('ada').droppedHighCount).toBe(0);
});

test('a routine that lacks an E mark is not counted', () => {
  const routine = {
    ...createRoutine([500, 600]),
    panelFields: [...E_FIELDS, 'D'],
  };
  expect(computeJudgeStatistics([routine]).get('ada')).toBeUndefined();
});

test("a judge's statistics do not depend on her field, also among equal marks", () => {
  const valuesArbitrary = fc.array(fc.constantFrom(500, 600, 750), {
    minLength: 4,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      valuesArbitrary,
      fc.shuffledSubarray([...E_FIELDS], {minLength: 4}),
      (values, fields) => {
        expect(
          computeJudgeStatistics([createRoutine(values, {fields})]),
        ).toEqual(computeJudgeStatistics([createRoutine(values)]));
      },
    ),
    {seed: 1},
  );
});
