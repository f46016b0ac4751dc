import {FIELDS} from '@chalkmark/scoring';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isInPassScope, planMissingPasses} from '../src';

const CLUB_FIELDS = ['E1', 'E2', 'D', 'NS'];
const VIEWER = {
  role: 'viewer',
  apparatusId: null,
  fields: [],
  categoryIds: null,
};

function createProgram(...panelFields) {
  return {
    apparatus: [{id: 'floor'}],
    categories: panelFields.map((fields, index) => ({
      id: `category${index}`,
      panels: [{apparatusId: 'floor', fields}],
    })),
  };
}

function planJudges(program, panelSize, passes = [], categoryIds = null) {
  return planMissingPasses(program, [VIEWER, ...passes], {
    panelSize,
    categoryIds,
  });
}

const programs = fc
  .array(fc.subarray([...FIELDS], {minLength: 1}), {minLength: 1, maxLength: 4})
  .map(panelFields => createProgram(...panelFields));
const panelSizes = fc.integer({min: 1, max: 6});

test('the panel head takes the fields that are left over', () => {
  expect(planJudges(createProgram([...FIELDS]), 3)).toMatchObject([
    {role: 'judge', fields: ['E1']},
    {role: 'judge', fields: ['E2']},
    {role: 'panelHead', fields: ['E3', 'E4', 'D', 'NS']},
  ]);
});

test('with a person for every field, the panel head keeps D', () => {
  expect(planJudges(createProgram(CLUB_FIELDS), 6)).toMatchObject([
    {fields: ['E1']},
    {fields: ['E2']},
    {fields: ['NS']},
    {role: 'panelHead', fields: ['D']},
  ]);
});

test('a judge whose field only some categories use is limited to those', () => {
  expect(
    planJudges(createProgram(CLUB_FIELDS, [...FIELDS]), 5).map(
      pass => pass.categoryIds,
    ),
  ).toEqual([null, null, ['category1'], ['category1'], null]);
});

test('girls and boys on a shared apparatus can each get their own panel', () => {
  const program = createProgram(CLUB_FIELDS, CLUB_FIELDS);
  const girlsPanel = planJudges(program, 2, [], ['category0']);
  expect([...girlsPanel, ...planJudges(program, 2, girlsPanel)]).toMatchObject([
    {role: 'judge', categoryIds: ['category0']},
    {role: 'panelHead', categoryIds: ['category0']},
    {role: 'judge', categoryIds: ['category1']},
    {role: 'panelHead', categoryIds: ['category1']},
  ]);
});

test('a revoked pass is planned again', () => {
  const program = createProgram(CLUB_FIELDS);
  const [first, ...others] = planJudges(program, 3);
  expect(
    planJudges(program, 3, [{...first, revoked: true}, ...others]),
  ).toEqual([first]);
});

test('a competition with no viewer gets one for the hall screen', () => {
  expect(
    planMissingPasses(createProgram(), [], {panelSize: 3, categoryIds: null}),
  ).toEqual([VIEWER]);
});

test('every field of every category gets exactly one judge', () => {
  fc.assert(
    fc.property(programs, panelSizes, (program, panelSize) => {
      const plan = planJudges(program, panelSize);
      expect(plan.length).toBeLessThanOrEqual(panelSize);
      for (const {id, panels} of program.categories) {
        for (const field of panels[0].fields) {
          expect(
            plan.filter(
              pass =>
                isInPassScope(pass, 'floor', id) && pass.fields.includes(field),
            ),
          ).toHaveLength(1);
        }
      }
    }),
    {seed: 1},
  );
});

test('one plan fills every gap that existing passes leave', () => {
  const existingPasses = fc.array(
    fc.record({
      role: fc.constantFrom('judge', 'panelHead'),
      apparatusId: fc.constant('floor'),
      fields: fc.subarray([...FIELDS], {minLength: 1, maxLength: 2}),
      categoryIds: fc.constantFrom(null, ['category0'], ['category1']),
      revoked: fc.boolean(),
    }),
    {maxLength: 5},
  );
  fc.assert(
    fc.property(
      programs,
      panelSizes,
      existingPasses,
      (program, panelSize, passes) => {
        const plan = planJudges(program, panelSize, passes);
        expect(planJudges(program, panelSize, [...passes, ...plan])).toEqual(
          [],
        );
      },
    ),
    {seed: 1},
  );
});
