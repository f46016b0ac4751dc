export const passes = {
  create: 'New pass',
  edit: 'Edit pass',
  passCount: {
    one: '%{count} pass',
    other: '%{count} passes',
  },
  onlineCount: '%{count} online now',
  closed: 'Passes do not work while the competition is closed.',
  lastContact: 'Last contact: %{time}',
  empty: {
    title: 'No passes yet',
    message:
      'Each judge and hall screen signs in with a pass. Issue them all in one step, then print the slips.',
    noPanels:
      'Add the start list and the apparatus first. A judge’s pass belongs to one apparatus.',
  },
  groups: {
    viewers: 'Hall screens and viewers',
    revoked: 'Revoked passes',
  },
  states: {
    revoked: 'Revoked',
    expired: 'No valid day',
    notValidToday: 'Not valid today',
    online: 'Online',
    offline: 'Offline',
    unused: 'Not used yet',
  },
  form: {
    label: 'Label',
    labelHint: 'The judge’s name or seat. It is shown beside their marks.',
    role: 'Role',
    roleHints: {
      judge: 'Sends marks on one apparatus.',
      panelHead:
        'Also sees the whole panel’s marks, and can unlock or dispute them.',
      viewer: 'Sees the live rankings, on any number of screens.',
    },
    fields: 'Fields',
    categories: 'Categories',
    allCategories: 'All categories',
    categoriesHint:
      'Choose some only if other judges mark the rest, such as the boys on a shared floor.',
    validDays: 'Valid days',
    addDay: 'Add another day',
    submit: 'Issue pass',
  },
  issueAll: {
    action: 'Issue all passes',
    panelSize: 'How many people sit at a panel?',
    panelSizeHint:
      'Count the panel head, who takes the fields that are left over.',
    surplusEFields:
      'One person would send several E marks. If you have fewer E judges, edit the panels.',
    hallScreen: 'Hall screen',
    nothingMissing: 'Every field already has a judge.',
    submit: {
      one: 'Issue %{count} pass',
      other: 'Issue %{count} passes',
    },
  },
  passwords: {
    title: {
      one: 'This password is shown only once',
      other: 'These %{count} passwords are shown only once',
    },
    message:
      'Print the slips or let the judges scan their QR codes before you close the app.',
    password: 'Access password',
    qrCode: 'Sign-in QR code: %{label}',
    hideTitle: {
      one: 'Hide the password for good?',
      other: 'Hide the passwords for good?',
    },
    hideMessage:
      'A password cannot be shown or printed again. If one gets lost, give its pass a new password.',
    hide: 'Hide',
    keep: 'Keep showing',
  },
  reset: {
    action: {
      one: 'New password',
      other: 'New passwords',
    },
    hint: 'For a lost slip or a dead phone',
    title: {
      one: 'Replace the password?',
      other: 'Replace %{count} passwords?',
    },
    message: {
      one: 'The old password stops working, and its devices are signed out. Sent and waiting marks are kept.',
      other:
        'The old passwords stop working, on slips that are already printed too.',
    },
    unusedAction: 'New passwords for unused passes',
    unusedHint: 'If the slips were lost or never printed',
  },
  revoke: {
    action: 'Revoke',
    title: 'Revoke this pass?',
    message:
      'Its password stops working for good. Marks that were already sent stay.',
    online: 'It is connected now',
    onlineHint: 'Whoever uses it is signed out at once.',
    offline: 'The judge is offline',
    offlineHint:
      'Marks that are still waiting on the phone can no longer be sent with this pass.',
    unassigned: 'Nobody else sends %{fields}',
    done: 'Pass revoked.',
  },
};
