export const results = {
  title: 'Results',
  description: 'Make each category final once its last routine is scored.',
  progress: 'Routines finished',
  empty: {
    title: 'No categories yet',
    message:
      'Add gymnasts to the start list, and their categories appear here.',
  },
  holdBack: {
    label: 'Hold back until the awards',
    hint: 'Viewers see no totals, places or team sums.',
    release: 'Release results',
  },
  unfinished: {
    title: 'Not ready to be final',
    message: {
      one: '%{count} routine is unfinished or under review. Open it to settle it.',
      other:
        '%{count} routines are unfinished or under review. Open one to settle it.',
    },
    showAll: 'All unfinished routines (%{count})',
    more: 'and %{count} more',
  },
  didNotStart: {
    action: 'Mark the rest as did not start',
    title: 'Mark as did not start?',
    message: {
      one: '%{count} routine has no marks. Judges can no longer mark it. You can undo this in its score detail.',
      other:
        '%{count} routines have no marks. Judges can no longer mark them. You can undo this for each in its score detail.',
    },
    confirm: 'Mark as did not start',
  },
  finalise: {
    action: 'Make final',
    title: 'Make the result final?',
    message:
      'Every routine is finished. After this, no mark in the category can change unless you reopen it with a reason.',
    unlockRequests: 'These requests to unlock a mark have no answer yet:',
    offlineJudges:
      'These judges are offline. Marks still waiting on their devices will not be accepted:',
  },
  reopen: {
    action: 'Reopen result',
    title: 'Reopen the result?',
    message:
      'The result becomes provisional, and its marks can be corrected until you make it final again.',
    protest: 'Dispute',
    wrongMark: 'Wrong mark',
    tooEarly: 'Made final too early',
  },
};
