export const categories = {
  title: 'Categories',
  count: {
    one: '%{count} category',
    other: '%{count} categories',
  },
  add: 'Add category',
  orderHint: 'Rankings and exports list the categories in this order.',
  deleteHint: 'Only a category with no gymnasts',
  deleteMessage:
    'A pass for only this category is revoked, and a team ranking of only this category is deleted.',
  noApparatus:
    'This category has no apparatus yet, so nobody in it can be scored.',
  usedApparatus: 'Competes on',
  empty: {
    title: 'No categories yet',
    message: 'Importing a start list creates them. You can also add one here.',
  },
  rules: {
    title: 'Rules',
    preset: 'Rule set',
    custom: 'Own rules',
    single: 'Change single rules',
    applyToAll: 'Apply to all categories',
  },
  presets: {
    standard: 'Standard',
    club: 'Club',
    international: 'International',
  },
  presetHints: {
    standard: 'Median of three; ties by E, then D',
    club: 'Mean of three; ties share the place',
    international: 'Mean of three; international tie-breaks',
  },
  threeJudgeMethod: {
    label: 'Three E judges',
    median: 'The middle mark counts',
    mean: 'The mean of all three counts',
  },
  tieRule: {
    label: 'Equal totals',
    standard: 'Higher E score, then higher D score',
    shared: 'Always share the place',
    international:
      'Drop the lowest apparatus or compare the better attempt, then E, then D',
  },
  attemptMethod: {
    label: 'Two attempts',
    mean: 'Their mean counts',
    best: 'The better one counts',
  },
  allAroundAttempt: {
    label: 'Two attempts in the all-around',
    combined: 'The apparatus result counts',
    first: 'Only the first attempt counts',
  },
  missedApparatus: {
    label: 'All-around with a missed apparatus',
    ranked: 'Ranked on the sum',
    unranked: 'No place, shown as DNF',
  },
  merge: {
    title: 'Merge into another',
    target: 'Merge into',
    message:
      'The gymnasts move there with their marks and follow its rules, and this category is deleted. Passes, team rankings and a hold on the results move too.',
    confirm: 'Merge',
  },
  split: {
    title: 'Split by birth year',
    year: 'The younger category starts with the year',
    olderName: 'Older category',
    youngerName: 'Younger category',
    unknownYears: {
      one: '%{count} gymnast has no birth year and stays in the older category.',
      other:
        '%{count} gymnasts have no birth year and stay in the older category.',
    },
    tooFewYears:
      'A split needs gymnasts of at least two birth years. Enter the years in the start list.',
    confirm: 'Split',
  },
};
