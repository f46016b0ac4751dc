import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  applyRowChanges,
  diffRankingRows,
  MISSED_APPARATUS_RULES,
  TIE_RULES,
} from '../src';
import {
  createScored,
  DID_NOT_START,
  DISPUTED,
  rankGymnasts,
  ZERO,
} from './builders';

const GYMNAST_IDS = ['a', 'b', 'c', 'd', 'e', 'f'];
const APPARATUS_IDS = ['beam', 'floor'];

// Few distinct scores, so that ties of every kind are common.
const changeArbitrary = fc.record({
  gymnastId: fc.constantFrom(...GYMNAST_IDS),
  apparatusId: fc.constantFrom(...APPARATUS_IDS),
  result: fc.constantFrom(
    createScored(12_000),
    createScored(12_000, 8500),
    createScored(11_000),
    createScored(13_000),
    ZERO,
    DID_NOT_START,
    DISPUTED,
  ),
});
const rulesArbitrary = fc.record({
  tieRule: fc.constantFrom(...TIE_RULES),
  missedApparatus: fc.constantFrom(...MISSED_APPARATUS_RULES),
});

test('a table that is patched change by change equals one computed from nothing', () => {
  const transactionsArbitrary = fc.array(
    fc.array(changeArbitrary, {minLength: 1, maxLength: 2}),
    {minLength: 15, maxLength: 30},
  );
  fc.assert(
    fc.property(
      transactionsArbitrary,
      rulesArbitrary,
      fc.constantFrom('beam', null),
      (transactions, rules, tableId) => {
        const gymnasts = Object.fromEntries(
          GYMNAST_IDS.map(id => [id, {isGuest: id === 'c'}]),
        );
        const computeRows = () =>
          rankGymnasts(tableId, gymnasts, {
            apparatusIds: APPARATUS_IDS,
            ...rules,
          });
        let patchedRows = computeRows();
        for (const changes of transactions) {
          for (const {gymnastId, apparatusId, result} of changes) {
            gymnasts[gymnastId][apparatusId] = result;
          }
          const expectedRows = computeRows();
          patchedRows = applyRowChanges(
            patchedRows,
            diffRankingRows(
              patchedRows,
              expectedRows,
              new Set(changes.map(change => change.gymnastId)),
            ),
          );
          expect(patchedRows).toEqual(expectedRows);
        }
      },
    ),
    {seed: 1},
  );
});

test('a change lists only the moved row, although the rows below it are renumbered', () => {
  const gymnasts = {
    a: {beam: createScored(12_000)},
    b: {beam: createScored(11_000)},
  };
  const before = rankGymnasts('beam', {...gymnasts, c: {}});
  const after = rankGymnasts('beam', {
    ...gymnasts,
    c: {beam: createScored(13_000)},
  });
  expect(diffRankingRows(before, after, new Set(['c']))).toMatchObject([
    {index: 0, row: {id: 'c', rank: 1}},
  ]);
});
