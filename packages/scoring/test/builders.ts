import {computeStanding, rankCategory, RULE_PRESETS} from '../src';

/** A complete routine with the given total, E score and no neutral deduction. */
export function createScored(total, eScore = 8000) {
  const score = {
    eDeduction: 10_000 - eScore,
    eScore,
    dScore: total - eScore,
    nsPenalty: 0,
    total,
  };
  return {status: 'complete', outcome: 'judged', isUnderReview: false, score};
}

export const ZERO = {
  status: 'complete',
  outcome: 'zero',
  isUnderReview: false,
  score: {
    eDeduction: null,
    eScore: null,
    dScore: null,
    nsPenalty: null,
    total: 0,
  },
};
export const DID_NOT_START = {
  status: 'complete',
  outcome: 'didNotStart',
  isUnderReview: false,
  score: null,
};
export const DISPUTED = {
  ...createScored(14_000),
  status: 'disputed',
  isUnderReview: true,
};

/**
 * `gymnasts` maps an id to her results by apparatus id, one result or a list of attempts, and to any competitor flags.
 * Start numbers follow the order of the keys.
 */
export function createStandings(
  gymnasts,
  {apparatusIds = ['beam'], attemptCounts = {}, ...rules} = {},
) {
  const ruleSet = {...RULE_PRESETS.standard, ...rules};
  const panels = apparatusIds.map(apparatusId => ({
    apparatusId,
    fields: [],
    attemptCount: attemptCounts[apparatusId] ?? 1,
  }));
  return Object.entries(gymnasts).map(
    (
      [id, {isGuest = false, isWithdrawn = false, teamId = null, ...results}],
      index,
    ) => {
      const routines = Object.entries(results).flatMap(
        ([apparatusId, attempts]) =>
          [attempts].flat().map((result, attemptIndex) => ({
            ...result,
            gymnastId: id,
            apparatusId,
            attempt: attemptIndex + 1,
          })),
      );
      return computeStanding(
        {id, startNo: index + 1, isGuest, isWithdrawn, teamId},
        routines,
        {ruleSet, panels},
      );
    },
  );
}

export function rankGymnasts(apparatusId, gymnasts, options = {}) {
  return rankCategory(
    createStandings(gymnasts, options),
    {...RULE_PRESETS.standard, ...options},
    apparatusId,
  ).rows;
}

export function listRanks(rows) {
  return rows.map(row => `${row.rank ?? row.status} ${row.id}`);
}
