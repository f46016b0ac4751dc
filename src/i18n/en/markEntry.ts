export const markEntry = {
  title: 'Mark entry: %{gymnast}',
  panel: 'Panel',
  preview: 'Calculated score',
  scoreDetail: 'Score detail',
  fieldKinds: {
    E: 'Deduction',
    D: 'Difficulty',
    NS: 'Penalty',
  },
  hints: {
    E: 'Type 1.25, or just 125',
    D: 'Type the D score, such as 4.1',
    NS: 'Type 0.3, or just 03',
  },
  keypad: {
    label: 'Keypad',
    decimalSeparator: 'Decimal point',
    backspace: 'Delete last digit',
  },
  send: 'Send',
  nextField: 'Next: %{field}',
  noPenalty: 'No penalty',
  outOfRange: '%{field} must be between %{min} and %{max}.',
  offStep: '%{field} goes in steps of %{step}.',
  incomplete: '%{field} needs a third digit: %{digits} is %{value}.',
  confirmTitle: 'Check and confirm',
  change: 'Change',
  likelyEScore:
    'Really deduct %{value}? If that is the E score, the deduction is %{deduction}.',
  unusuallyHigh:
    '%{value} is unusually high for %{field}. Is the decimal point right?',
  blankFields: 'Still to enter: %{fields}',
  notSent: 'Not sent',
  previousStatus: 'No. %{startNo}: %{status}',
  queued: 'Saved on this device and on its way. It can no longer be changed.',
  queuedEditable: 'Saved on this device. Type a new value to replace it.',
  unlocked: 'Type the right value and send it again.',
  locked: 'The server has this mark, and it is locked.',
  requestUnlock: 'Request unlock',
  unlockInScoreDetail: 'Unlock or dispute',
  unlockRequested:
    'Unlock requested. The keypad opens as soon as it is granted.',
  unlockDenied: 'Unlock denied. The mark stands.',
  announcements: {
    sent: 'Sent: %{field} %{value} for number %{startNo}',
    queued: 'Queued: %{field} %{value} for number %{startNo}',
    rejected: 'Not accepted: %{field} %{value} for number %{startNo}',
  },
  discard: {
    title: 'Discard what you typed?',
    message: 'Your mark for %{gymnast} has not been sent.',
  },
  notFound: {
    title: 'This routine is not on your list',
    message: 'The gymnast may have been removed or moved to another category.',
    action: 'Show the start order',
  },
};
