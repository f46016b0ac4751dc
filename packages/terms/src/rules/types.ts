import type {RuleSet} from '@chalkmark/scoring';

export type EMethod =
  'single' | 'meanOfTwo' | 'meanOfThree' | 'medianOfThree' | 'middleTwoOfFour';

/** Formatted numbers of one example routine. */
export interface ExampleValues {
  eMarks: string;
  eDeduction: string;
  calculation: string;
}

/** The clauses from which one language builds the sentence that states a rule set. */
export interface RulePhrases {
  eMethods: Record<EMethod, string>;
  /** Joins the E methods of a category whose panels differ in size. */
  methodSeparator: string;
  formatEClause(methods: string): string;
  attemptMethod: Record<RuleSet['attemptMethod'], string>;
  /** Appended to the attempt clause. */
  allAroundAttempt: Record<RuleSet['allAroundAttempt'], string>;
  tieRule: Record<RuleSet['tieRule'], string>;
  missedApparatus: Record<RuleSet['missedApparatus'], string>;
  formatExample(values: ExampleValues): string;
}
