import {describe, expect, test} from 'vitest';
import {
  createScored,
  DID_NOT_START,
  DISPUTED,
  listRanks,
  rankGymnasts,
  ZERO,
} from './builders';

const TWO_APPARATUS = {apparatusIds: ['beam', 'floor']};
const TWO_VAULTS = {apparatusIds: ['vault'], attemptCounts: {vault: 2}};

describe('ties', () => {
  const equalTotals = {
    ada: {beam: createScored(12_000, 8000)},
    bea: {beam: createScored(12_000, 8500)},
  };

  test('are broken by the E score, and both rows record the tie-break', () => {
    expect(rankGymnasts('beam', equalTotals)).toMatchObject([
      {id: 'bea', rank: 1, tieBreak: 'eScore'},
      {id: 'ada', rank: 2, tieBreak: 'eScore'},
    ]);
  });

  test('are broken by D when the E scores are equal', () => {
    const penalised = createScored(12_000);
    penalised.score = {...penalised.score, dScore: 4300, nsPenalty: 300};
    expect(
      rankGymnasts('beam', {
        ada: {beam: createScored(12_000)},
        bea: {beam: penalised},
      })[0],
    ).toMatchObject({id: 'bea', tieBreak: 'dScore'});
  });

  test('are shared under the club rule, in start number order, and the next rank is skipped', () => {
    const rows = rankGymnasts(
      'beam',
      {...equalTotals, cleo: {beam: createScored(11_000)}},
      {tieRule: 'shared'},
    );
    expect(listRanks(rows)).toEqual(['1 ada', '1 bea', '3 cleo']);
  });

  const equalSums = {
    ada: {beam: createScored(12_650), floor: createScored(12_650)},
    bea: {beam: createScored(13_100), floor: createScored(12_200)},
  };

  test('hold between 13.100 + 12.200 and 12.650 + 12.650', () => {
    expect(listRanks(rankGymnasts(null, equalSums, TWO_APPARATUS))).toEqual([
      '1 ada',
      '1 bea',
    ]);
  });

  test('in an international all-around drop the lowest apparatus first', () => {
    expect(
      rankGymnasts(null, equalSums, {
        ...TWO_APPARATUS,
        tieRule: 'international',
      })[0],
    ).toMatchObject({id: 'bea', tieBreak: 'dropLowest'});
  });

  test('between two international vaults go to the better vault', () => {
    const gymnasts = {
      ada: {vault: [createScored(13_000, 9000), createScored(13_000, 9000)]},
      bea: {vault: [createScored(12_500), createScored(13_500)]},
    };
    expect(
      rankGymnasts('vault', gymnasts, {
        ...TWO_VAULTS,
        tieRule: 'international',
      })[0],
    ).toMatchObject({id: 'bea', tieBreak: 'bestAttempt'});
  });
});

describe('two attempts', () => {
  const bothVaults = {
    ada: {vault: [createScored(11_266), createScored(11_433)]},
  };
  const oneVault = {ada: {vault: [createScored(11_000), DID_NOT_START]}};

  test('give a mean that is cut to three decimals', () => {
    expect(rankGymnasts('vault', bothVaults, TWO_VAULTS)[0].total).toBe(11_349);
  });

  test('give the better one under that rule', () => {
    expect(
      rankGymnasts('vault', bothVaults, {
        ...TWO_VAULTS,
        attemptMethod: 'best',
      })[0].total,
    ).toBe(11_433);
  });

  test('count only the first in the all-around under that rule', () => {
    expect(
      rankGymnasts(null, bothVaults, {
        ...TWO_VAULTS,
        allAroundAttempt: 'first',
      })[0].total,
    ).toBe(11_266);
  });

  test('have no mean without a second attempt', () => {
    expect(rankGymnasts('vault', oneVault, TWO_VAULTS)[0]).toMatchObject({
      rank: null,
      total: null,
    });
  });

  test('have the first as the better one without a second attempt', () => {
    expect(
      rankGymnasts('vault', oneVault, {
        ...TWO_VAULTS,
        attemptMethod: 'best',
      })[0],
    ).toMatchObject({rank: 1, total: 11_000});
  });
});

describe('the all-around', () => {
  const missedFloor = {ada: {beam: createScored(12_000), floor: DID_NOT_START}};

  test('counts the apparatus that are complete so far', () => {
    expect(
      rankGymnasts(null, {ada: {beam: createScored(12_000)}}, TWO_APPARATUS)[0],
    ).toMatchObject({rank: 1, total: 12_000, apparatusCount: 1});
  });

  test('ranks a gymnast who missed an apparatus by default', () => {
    expect(listRanks(rankGymnasts(null, missedFloor, TWO_APPARATUS))).toEqual([
      '1 ada',
    ]);
  });

  test('shows DNF for a missed apparatus under that rule', () => {
    expect(
      listRanks(
        rankGymnasts(null, missedFloor, {
          ...TWO_APPARATUS,
          missedApparatus: 'unranked',
        }),
      ),
    ).toEqual(['didNotFinish ada']);
  });

  test('leaves a disputed routine out of the sum', () => {
    expect(
      rankGymnasts(
        null,
        {ada: {beam: createScored(12_000), floor: DISPUTED}},
        TWO_APPARATUS,
      )[0],
    ).toMatchObject({total: 12_000, isUnderReview: true});
  });

  test('never shows DNF for a gymnast who is under review', () => {
    const rows = rankGymnasts(
      null,
      {ada: {beam: DID_NOT_START, floor: DISPUTED}},
      {...TWO_APPARATUS, missedApparatus: 'unranked'},
    );
    expect(rows[0]).toMatchObject({status: 'incomplete', isUnderReview: true});
  });
});

test('a zero is ranked, and did not start is listed last without a rank', () => {
  expect(
    listRanks(
      rankGymnasts('beam', {
        ada: {beam: DID_NOT_START},
        bea: {},
        cleo: {beam: ZERO},
      }),
    ),
  ).toEqual(['1 cleo', 'incomplete bea', 'didNotStart ada']);
});

test('a guest is listed with her total and takes no rank', () => {
  expect(
    rankGymnasts('beam', {
      ada: {isGuest: true, beam: createScored(14_000)},
      bea: {beam: createScored(12_000)},
    }),
  ).toMatchObject([
    {id: 'bea', rank: 1},
    {id: 'ada', rank: null, total: 14_000},
  ]);
});

test('a withdrawn gymnast keeps her finished score, and did not start elsewhere', () => {
  const gymnasts = {ada: {isWithdrawn: true, beam: createScored(12_000)}};
  expect(
    ['beam', 'floor'].flatMap(apparatusId =>
      listRanks(rankGymnasts(apparatusId, gymnasts, TWO_APPARATUS)),
    ),
  ).toEqual(['1 ada', 'didNotStart ada']);
});
