import {indexProgram} from '@chalkmark/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {mergeRoutines} from 'data/queries/routineIndex';
import {listApparatusProgress} from 'scenes/competition-detail/apparatusProgress';

const APPARATUS_IDS = ['beam', 'floor'];
const GYMNAST_IDS = ['g1', 'g2', 'g3', 'g4'];

function createProgram() {
  return indexProgram({
    apparatus: APPARATUS_IDS.map(id => ({id})),
    categories: [
      {
        id: 'c',
        panels: APPARATUS_IDS.map(apparatusId => ({
          apparatusId,
          attemptCount: 1,
        })),
      },
    ],
    gymnasts: GYMNAST_IDS.map(id => ({
      id,
      categoryId: 'c',
      squadId: null,
      isWithdrawn: false,
    })),
    rounds: [],
    teamRankings: [],
  });
}

function createScore(gymnastId, apparatusId, isComplete, version = 1) {
  return {
    gymnastId,
    apparatusId,
    attempt: 1,
    version,
    status: isComplete ? 'complete' : 'partial',
    score: isComplete ? {total: 13_150} : null,
  };
}

test('progress that follows each score equals progress computed from nothing', () => {
  const change = fc.tuple(
    fc.constantFrom(...GYMNAST_IDS),
    fc.constantFrom(...APPARATUS_IDS),
    fc.boolean(),
  );
  fc.assert(
    fc.property(fc.array(change), changes => {
      const program = createProgram();
      let scores;
      changes.forEach((values, version) => {
        scores = mergeRoutines(scores, [createScore(...values, version)]);
        expect(listApparatusProgress(program, scores)).toEqual(
          listApparatusProgress(createProgram(), scores),
        );
      });
    }),
    {seed: 1},
  );
});

test('a score on one apparatus does not recompute the others', () => {
  const program = createProgram();
  const [, floorBefore] = listApparatusProgress(program, new Map());

  const [, floorAfter] = listApparatusProgress(
    program,
    mergeRoutines(undefined, [createScore('g1', 'beam', true)]),
  );

  expect(floorAfter).toBe(floorBefore);
});
