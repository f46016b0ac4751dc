export const settings = {
  signOut: 'Sign out',
  licence: 'Last day of the licence: %{date}',
  account: 'Account',
  switchUser: {
    title: 'Sign in as someone else in this tab',
    hint: 'Your other tabs stay signed in.',
  },
  queuedMarks: {
    title: 'Marks are still waiting',
    message: {
      one: '%{count} mark has not reached the server. It stays on this device until you sign in again.',
      other:
        '%{count} marks have not reached the server. They stay on this device until you sign in again.',
    },
    allSent: 'All marks have now been sent.',
    signOut: 'Sign out anyway',
    switchUser: 'Switch anyway',
    stay: 'Stay signed in',
  },
  password: {
    title: 'Get a new password',
    hint: 'Signs you out on your other devices.',
    message:
      'Chalkmark makes a new password and shows it once. Your current password stops working, and your other devices are signed out.',
    confirm: 'Replace password',
    saved: 'I have saved it',
  },
  colleagues: {
    title: 'Colleagues',
    description: 'Every administrator can run all of the club’s competitions.',
    empty: 'You are the club’s only administrator.',
    invite: 'Invite a colleague',
    invitationMessage:
      'Your colleague gets a code by e-mail, and can then see and change all of the club’s competitions.',
    send: 'Send invitation',
    sent: 'Invitation sent to %{email}',
    invitedUntil: 'Invited · code expires %{date}',
    resend: 'Send a new code',
    cancel: 'Cancel invitation',
  },
  deletion: {
    hint: 'See what will go before you decide.',
    removed: 'What goes',
    kept: 'What stays',
    admin: {
      title: 'Delete my account',
      question: 'Delete your account?',
      removed: 'Your name, e-mail address and password.',
      kept: 'The club, its licence, your colleagues’ competitions and all scores.',
      done: 'Your account has been deleted.',
    },
    pass: {
      title: 'Delete my data',
      question: 'Delete your data?',
      removed: 'The name on your pass, and its link to this device.',
      kept: 'Sent marks, without your name. The password still works.',
      done: 'Your data has been deleted.',
    },
    lastAdmin:
      'You are the club’s only administrator. To keep its competitions, first invite a colleague in Settings. Otherwise live competitions close by themselves after their last day.',
    competitions: 'Your competitions',
    anonymisation:
      'Anonymising removes names, clubs, teams, birth years, pass labels, devices and typed reasons. Scores stay, but the competition can never reopen.',
    outcomes: {
      draft: 'Will be deleted now',
      live: 'Will be anonymised when it closes',
      closed: 'Will be anonymised now',
      transferred: 'Goes to %{name}, unchanged',
    },
    recipient: 'Hand over to',
    nobody: 'Nobody',
    irreversible: 'You are signed out at once. This cannot be undone.',
    confirm: 'Delete for good',
  },
};
