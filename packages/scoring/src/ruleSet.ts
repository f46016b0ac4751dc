export const THREE_JUDGE_METHODS = ['median', 'mean'] as const;
export const TIE_RULES = ['standard', 'shared', 'international'] as const;
export const ATTEMPT_METHODS = ['mean', 'best'] as const;
export const ALL_AROUND_ATTEMPTS = ['combined', 'first'] as const;
export const MISSED_APPARATUS_RULES = ['ranked', 'unranked'] as const;

/** The scoring rules of one category. */
export interface RuleSet {
  threeJudgeMethod: (typeof THREE_JUDGE_METHODS)[number];
  tieRule: (typeof TIE_RULES)[number];
  /** How two attempts combine into the apparatus result. */
  attemptMethod: (typeof ATTEMPT_METHODS)[number];
  /** Whether the all-around counts the combined result or only the first attempt. */
  allAroundAttempt: (typeof ALL_AROUND_ATTEMPTS)[number];
  missedApparatus: (typeof MISSED_APPARATUS_RULES)[number];
}

export const RULE_PRESET_NAMES = ['standard', 'club', 'international'] as const;
export type RulePresetName = (typeof RULE_PRESET_NAMES)[number];

export const RULE_PRESETS: Record<RulePresetName, RuleSet> = {
  standard: {
    threeJudgeMethod: 'median',
    tieRule: 'standard',
    attemptMethod: 'mean',
    allAroundAttempt: 'combined',
    missedApparatus: 'ranked',
  },
  club: {
    threeJudgeMethod: 'mean',
    tieRule: 'shared',
    attemptMethod: 'mean',
    allAroundAttempt: 'combined',
    missedApparatus: 'unranked',
  },
  international: {
    threeJudgeMethod: 'mean',
    tieRule: 'international',
    attemptMethod: 'mean',
    allAroundAttempt: 'first',
    missedApparatus: 'unranked',
  },
};
