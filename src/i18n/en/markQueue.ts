export const markQueue = {
  title: 'Waiting marks',
  markCount: {
    one: '%{count} waiting mark',
    other: '%{count} waiting marks',
  },
  markLabel: '%{field} for number %{startNo}',
  needsAttention: 'Needs attention',
  rejectedHint:
    'The server did not accept these. Send each again, or tell the administrator its value and discard it.',
  queuedHint:
    'These are saved on this device and are sent as soon as the connection is back. If it stays down, read them out to the administrator.',
  signedOut:
    'The server has not confirmed these marks. Sign in again to send them, or read them out to the administrator.',
  otherPass: 'Left by another pass',
  sendAgain: 'Send again',
  empty: {
    title: 'No marks are waiting',
    message:
      'A mark that cannot be sent at once is kept here until the server has it.',
  },
  discard: {
    title: 'Discard %{field} %{value} for no. %{startNo}?',
    message: 'It is removed from this device and does not count.',
  },
  discardAll: {
    action: 'Discard all',
    title: {
      one: 'Discard %{count} mark?',
      other: 'Discard %{count} marks?',
    },
    message:
      'This cannot be undone. Make sure that the administrator has every value first.',
  },
  adopt: {
    action: 'Send with my pass',
    title: {
      one: 'Send %{count} mark as yours?',
      other: 'Send %{count} marks as yours?',
    },
    message: 'The audit log will name your pass as the sender.',
  },
};
