export const shared = {
  settings: 'Settings',
  stale: 'Offline – what you see may be stale. Reconnecting…',
  competitionNotFound: {
    title: 'Competition not found',
    message:
      'The link is incomplete, or the competition was deleted or belongs to another club.',
    action: 'Show my competitions',
  },
  scrollHint: 'Swipe sideways for more columns',
  ruleImpact: {
    title: 'Change the rules?',
    confirm: 'Apply change',
    change: '%{before} → %{after}',
    more: 'and %{count} more',
    wrongSetup: 'Set up wrongly',
    juryDecision: 'Jury decision',
    scoreCount: {
      zero: 'No routine’s score changes',
      one: '%{count} score changes',
      other: '%{count} scores change',
    },
    rankCount: {
      zero: 'No place or total moves',
      one: '%{count} place or total moves',
      other: '%{count} places or totals move',
    },
  },
};
