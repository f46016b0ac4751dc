import {sum} from 'es-toolkit';
import type {Thousandths} from './decimal';
import type {RuleSet} from './ruleSet';

export const TIE_BREAKS = [
  'eScore',
  'dScore',
  'bestAttempt',
  'dropLowest',
] as const;
export type TieBreak = (typeof TIE_BREAKS)[number];

type RankingKind = 'apparatus' | 'allAround' | 'team';

export interface TieValues {
  eScoreSum: Thousandths;
  dScoreSum: Thousandths;
  /** The totals of the counting attempts or apparatus, highest first. */
  partTotals: Thousandths[];
}

/** Returns a negative number if `a` ranks above `b`. */
type TieComparator = (a: TieValues, b: TieValues) => number;

function compareDroppingLowest(a: TieValues, b: TieValues): number {
  const partCount = Math.max(a.partTotals.length, b.partTotals.length);
  for (let keptCount = partCount - 1; keptCount > 0; keptCount--) {
    const difference =
      sum(b.partTotals.slice(0, keptCount)) -
      sum(a.partTotals.slice(0, keptCount));
    if (difference !== 0) {
      return difference;
    }
  }
  return 0;
}

export const TIE_COMPARATORS: Record<TieBreak, TieComparator> = {
  eScore: (a, b) => b.eScoreSum - a.eScoreSum,
  dScore: (a, b) => b.dScoreSum - a.dScoreSum,
  bestAttempt: (a, b) => (b.partTotals[0] ?? 0) - (a.partTotals[0] ?? 0),
  dropLowest: compareDroppingLowest,
};

/** The comparisons that separate equal totals, in order. Rows that none separates share a rank. */
export const TIE_BREAKS_BY_RULE: Record<
  RuleSet['tieRule'],
  Record<RankingKind, TieBreak[]>
> = {
  standard: {
    apparatus: ['eScore', 'dScore'],
    allAround: ['eScore', 'dScore'],
    team: ['eScore', 'dScore'],
  },
  shared: {apparatus: [], allAround: [], team: []},
  international: {
    apparatus: ['bestAttempt', 'eScore', 'dScore'],
    allAround: ['dropLowest', 'eScore', 'dScore'],
    team: ['eScore', 'dScore'],
  },
};
