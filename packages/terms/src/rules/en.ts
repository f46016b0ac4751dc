import type {RulePhrases} from './types';

export const en: RulePhrases = {
  eMethods: {
    single: 'the one judge’s mark',
    meanOfTwo: 'the mean of two marks',
    meanOfThree: 'the mean of three marks',
    medianOfThree: 'the middle one of three marks',
    middleTwoOfFour: 'the mean of the middle two of four marks',
  },
  methodSeparator: ' or ',
  formatEClause: methods => `The E deduction is ${methods}`,
  attemptMethod: {
    mean: 'two attempts count as their mean',
    best: 'the better of two attempts counts',
  },
  allAroundAttempt: {
    combined: 'in the all-around too',
    first: 'but the all-around takes only the first',
  },
  tieRule: {
    standard: 'a tie goes to the higher E score, then the higher D score',
    shared: 'equal totals share a place',
    international:
      'a tie goes to the higher sum without the lowest apparatus or to the better attempt, then to E, then D',
  },
  missedApparatus: {
    ranked: 'a gymnast who misses an apparatus is ranked on the rest',
    unranked: 'a gymnast who misses an apparatus gets no all-around place',
  },
  formatExample: ({eMarks, eDeduction, calculation}) =>
    `Example: with ${eMarks} from the E panel, the deduction is ${eDeduction}, so ${calculation}.`,
};
