import {range, sumBy} from 'es-toolkit';
import type {Thousandths} from './decimal';
import {getRoutineProgress} from './routine';
import type {Panel, RoutineKey, RoutineResult, Score} from './routineTypes';
import type {RuleSet} from './ruleSet';

export interface Competitor {
  id: string;
  startNo: number;
  isGuest: boolean;
  isWithdrawn: boolean;
  isHidden: boolean;
  teamId: string | null;
}

interface CategoryRules {
  ruleSet: RuleSet;
  panels: Panel[];
}

export type KeyedRoutineResult = RoutineKey & RoutineResult;

/** A total with its components, for one routine or aggregated over several. */
export interface ScoreComponents {
  total: Thousandths;
  dScore: Thousandths;
  eScore: Thousandths;
  nsPenalty: Thousandths;
}

/** One gymnast's result on one apparatus. */
export interface ApparatusResult {
  status: 'scored' | 'incomplete' | 'didNotFinish' | 'didNotStart';
  isUnderReview: boolean;
  /** Null unless `status` is `scored`. */
  components: ScoreComponents | null;
  countingAttempts: ScoreComponents[];
  attemptTotals: (Thousandths | null)[];
}

/** One gymnast's results, keyed by apparatus id. */
export interface Standing {
  competitor: Competitor;
  routines: KeyedRoutineResult[];
  apparatusResults: Map<string, ApparatusResult>;
  /** What the all-around and the team count. */
  allAroundResults: Map<string, ApparatusResult>;
}

export function sumComponents(
  items: readonly ScoreComponents[],
): ScoreComponents {
  return {
    total: sumBy(items, item => item.total),
    dScore: sumBy(items, item => item.dScore),
    eScore: sumBy(items, item => item.eScore),
    nsPenalty: sumBy(items, item => item.nsPenalty),
  };
}

/** Orders by total, then E score, then D score, highest first. */
export function compareComponents(
  a: ScoreComponents,
  b: ScoreComponents,
): number {
  return b.total - a.total || b.eScore - a.eScore || b.dScore - a.dScore;
}

function computeTruncatedMean(
  items: readonly ScoreComponents[],
): ScoreComponents {
  if (items[0] && items.length === 1) {
    return items[0];
  }
  const sums = sumComponents(items);
  return {
    total: Math.floor(sums.total / items.length),
    dScore: Math.floor(sums.dScore / items.length),
    eScore: Math.floor(sums.eScore / items.length),
    nsPenalty: Math.floor(sums.nsPenalty / items.length),
  };
}

function toComponents(score: Score): ScoreComponents {
  return {
    total: score.total,
    dScore: score.dScore ?? 0,
    eScore: score.eScore ?? 0,
    nsPenalty: score.nsPenalty ?? 0,
  };
}

function combineAttempts(
  attempts: (RoutineResult | undefined)[],
  isWithdrawn: boolean,
  ruleSet: RuleSet,
): ApparatusResult {
  const progress = attempts.map(attempt =>
    getRoutineProgress(attempt, isWithdrawn),
  );
  const scores = attempts.map((attempt, index) =>
    progress[index] === 'scored' ? (attempt?.score ?? null) : null,
  );
  const scoredAttempts = scores.flatMap(score =>
    score ? [toComponents(score)] : [],
  );
  const unscored: ApparatusResult = {
    status: 'incomplete',
    isUnderReview: progress.includes('underReview'),
    components: null,
    countingAttempts: [],
    attemptTotals: scores.map(score => score?.total ?? null),
  };
  if (unscored.isUnderReview || progress.includes('pending')) {
    return unscored;
  }
  if (scoredAttempts.length === 0) {
    return {...unscored, status: 'didNotStart'};
  }
  if (
    ruleSet.attemptMethod === 'mean' &&
    scoredAttempts.length < attempts.length
  ) {
    return {...unscored, status: 'didNotFinish'};
  }
  const countingAttempts =
    ruleSet.attemptMethod === 'mean'
      ? scoredAttempts
      : scoredAttempts.sort(compareComponents).slice(0, 1);
  return {
    ...unscored,
    status: 'scored',
    components: computeTruncatedMean(countingAttempts),
    countingAttempts,
  };
}

/** The server caches standings. These copies hold no marks, and share the id strings of the program. */
function copyRoutineResults(
  routines: readonly KeyedRoutineResult[],
  gymnastId: string,
  panels: readonly Panel[],
): KeyedRoutineResult[] {
  return routines.map(
    ({apparatusId, attempt, status, outcome, isUnderReview, score}) => ({
      gymnastId,
      apparatusId:
        panels.find(panel => panel.apparatusId === apparatusId)?.apparatusId ??
        apparatusId,
      attempt,
      status,
      outcome,
      isUnderReview,
      score,
    }),
  );
}

/** Computes the standing of `competitor` from her own `routines`. */
export function computeStanding(
  competitor: Competitor,
  routines: KeyedRoutineResult[],
  {ruleSet, panels}: CategoryRules,
): Standing {
  const apparatusResults = new Map<string, ApparatusResult>();
  const allAroundResults = new Map<string, ApparatusResult>();
  for (const {apparatusId, attemptCount} of panels) {
    const attempts = range(1, attemptCount + 1).map(attempt =>
      routines.find(
        routine =>
          routine.apparatusId === apparatusId && routine.attempt === attempt,
      ),
    );
    const result = combineAttempts(attempts, competitor.isWithdrawn, ruleSet);
    apparatusResults.set(apparatusId, result);
    allAroundResults.set(
      apparatusId,
      ruleSet.allAroundAttempt === 'first'
        ? combineAttempts(attempts.slice(0, 1), competitor.isWithdrawn, ruleSet)
        : result,
    );
  }
  return {
    competitor,
    routines: copyRoutineResults(routines, competitor.id, panels),
    apparatusResults,
    allAroundResults,
  };
}
