export const scoreDetail = {
  attempt: '%{apparatus} %{attempt}',
  title: 'Score detail',
  notFound: {
    title: 'This routine is not in the competition',
    message: 'The gymnast or the apparatus may have been removed or moved.',
  },
  score: 'Score',
  marks: 'Marks',
  history: 'History',
  noHistory: 'Nothing has happened to this routine yet.',
  noMark: 'No mark yet',
  notInPanel: 'Not in this panel',
  droppedHigh: 'Dropped: highest',
  droppedLow: 'Dropped: lowest',
  typedAt: 'typed at %{time}',
  unlockRequested: 'The judge asks to send %{field} again',
  grant: 'Grant',
  deny: 'Deny',
  fieldAction: '%{action} %{field}',
  unlock: 'Unlock',
  correct: 'Correct',
  enter: 'Enter',
  void: 'Void',
  wholeRoutine: 'Whole routine',
  final: 'The result of %{category} is final. Reopen it to make changes.',
  disputed: {
    title: 'Open dispute',
    admin:
      'The routine is out of the rankings. Correct any marks first, then end the dispute.',
    panelHead:
      'The routine is out of the rankings until the administrator ends the dispute.',
  },
  undo: 'Undo',
  outcomes: {
    zero: 'This routine is set to zero. Its marks do not count.',
    didNotStart:
      'This routine is set to did not start. Its marks do not count.',
  },
  value: {
    deduction: '%{field} deduction',
    current: 'Now %{value}',
  },
  target: {
    move: 'Right gymnast',
    swap: 'Other gymnast',
  },
  dialogs: {
    unlock: {
      title: 'Unlock %{field}',
      message:
        'The judge can then send this mark again. Until then the routine is out of the rankings.',
      done: '%{field} unlocked',
    },
    deny: {
      title: 'Deny the request for %{field}',
      message: 'The mark stays as it is, and the judge sees your answer.',
      done: 'Request denied',
    },
    void: {
      title: 'Void %{field}',
      message: 'The field becomes empty. The old value stays in the history.',
      done: '%{field} voided',
    },
    enter: {
      title: 'Enter %{field}',
      message:
        'The value counts at once. Any earlier value stays in the history.',
      done: '%{field} saved',
    },
    move: {
      title: 'Move to another gymnast',
      message:
        'All marks go to a routine that has none yet, and this routine becomes empty.',
      done: 'Marks moved',
    },
    swap: {
      title: 'Swap with another gymnast',
      message: 'The two routines exchange all their marks.',
      done: 'Marks swapped',
    },
    zero: {
      title: 'Set to zero',
      message:
        'The routine scores zero and is ranked. Its marks are kept, so you can undo this.',
      done: 'Set to zero',
    },
    didNotStart: {
      title: 'Set to did not start',
      message:
        'The gymnast is listed last on this apparatus, with no place. You can undo this.',
      done: 'Set to did not start',
    },
    judged: {
      title: 'Count the marks again',
      message:
        'The routine’s marks count again, and judges can send the missing ones.',
      done: 'The marks count again',
    },
    dispute: {
      title: 'Mark as disputed',
      message:
        'The routine is out of the rankings until the administrator ends the dispute.',
      done: 'Marked as disputed',
    },
    upheld: {
      title: 'Uphold the dispute',
      message:
        'The routine returns to the rankings with the marks that it has now.',
      done: 'The dispute was upheld',
    },
    rejected: {
      title: 'Reject the dispute',
      message:
        'The routine returns to the rankings with the marks that it has now.',
      done: 'The dispute was rejected',
    },
  },
  reasons: {
    typo: 'Typing mistake',
    wrongGymnast: 'Wrong gymnast',
    judgeRequest: 'Judge’s request',
    paperSlip: 'Paper slip',
    deviceFailed: 'Judge’s device failed',
    juryDecision: 'Jury decision',
    orderChanged: 'Start order changed',
    markCorrect: 'The mark is right',
    tooLate: 'Too late',
    invalidRoutine: 'Invalid routine',
    injury: 'Injury',
    absent: 'Absent',
    mistake: 'Set by mistake',
    dInquiry: 'Inquiry into the D score',
    nsInquiry: 'Inquiry into a neutral deduction',
    scoreCorrected: 'Score corrected',
  },
};
