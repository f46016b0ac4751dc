import type {Thousandths} from './decimal';
import type {Field} from './fields';

export const SCORE_STATUSES = [
  'notStarted',
  'partial',
  'complete',
  'disputed',
] as const;
export const ROUTINE_OUTCOMES = ['judged', 'zero', 'didNotStart'] as const;
export const FIELD_STATES = ['empty', 'sent', 'unlocked'] as const;

export type ScoreStatus = (typeof SCORE_STATUSES)[number];
export type RoutineOutcome = (typeof ROUTINE_OUTCOMES)[number];
export type FieldState = (typeof FIELD_STATES)[number];

/** How one category is judged on one apparatus. */
export interface Panel {
  apparatusId: string;
  fields: Field[];
  attemptCount: number;
}

/** The natural key of a routine. `attempt` starts at 1. */
export interface RoutineKey {
  gymnastId: string;
  apparatusId: string;
  attempt: number;
}

/** The components are null when the outcome is `zero`. */
export interface Score {
  eDeduction: Thousandths | null;
  eScore: Thousandths | null;
  dScore: Thousandths | null;
  nsPenalty: Thousandths | null;
  total: Thousandths;
}

/** Everything that is derived from a routine's marks, outcome and dispute. */
export interface RoutineResult {
  /** `zero` and `didNotStart` outcomes are `complete`. */
  status: ScoreStatus;
  outcome: RoutineOutcome;
  /** True while the routine is disputed or has an unlocked field. */
  isUnderReview: boolean;
  /** Null until every configured field is sent, and for `didNotStart`. */
  score: Score | null;
}
