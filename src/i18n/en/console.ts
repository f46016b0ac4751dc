export const consoleMessages = {
  attempt: 'Attempt %{number}',
  rotation: 'Rotation %{number}',
  noSquad: 'No squad',
  chooseRotation: 'Choose a rotation',
  nextRotation: 'Next: %{rotation}',
  progress: '%{doneCount} of %{routineCount} done',
  markGymnast: 'Mark no. %{startNo}',
  chooseGymnast: 'Choose a gymnast',
  endOfRotation: 'End of the rotation',
  rotationDone: 'Nothing is left to mark in this rotation.',
  skippedCount: {
    one: '%{count} routine was skipped. Tap its row to mark it.',
    other: '%{count} routines were skipped. Tap a row to mark one.',
  },
  search: 'Number or name',
  menu: 'Menu',
  rankings: 'Rankings',
  open: 'Open',
  review: 'Review',
  offline: 'Offline. Keep marking: marks are saved here and sent later.',
  rejectedCount: {
    one: '%{count} mark was not accepted.',
    other: '%{count} marks were not accepted.',
  },
  orphanedCount: {
    one: 'Another pass left %{count} mark on this device.',
    other: 'Another pass left %{count} marks on this device.',
  },
  missingFields: 'Waiting for %{fields}',
  spread: 'E marks %{spread} apart',
  empty: {
    title: 'No gymnasts to mark yet',
    message:
      'Nobody in your categories is on this apparatus. The list fills as soon as the administrator adds them.',
  },
  noMatches: {
    title: 'Nobody found',
    message: 'Check the number, or try fewer letters.',
  },
  unlock: {
    requested: 'Unlock requested',
    denied: 'Unlock denied',
    requestTitle: '%{field} asks for an unlock',
    requestCount: {
      one: '%{count} unlock request',
      other: '%{count} unlock requests',
    },
    grant: 'Unlock',
    deny: 'Deny',
    grantReason: 'Judge’s request',
    notice: 'Send %{field} for no. %{startNo} again.',
    announcements: {
      open: 'Unlock request: %{field} for no. %{startNo}',
      unlocked: '%{field} for no. %{startNo} is unlocked',
      denied: '%{field} for no. %{startNo} stays locked',
    },
  },
};
