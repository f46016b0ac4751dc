export const signIn = {
  overline: 'Gymnastics judging and live results',
  headline: 'Every mark counts.',
  features: {
    marks: {
      title: 'Judge on any Wi-Fi',
      message: 'Marks wait safely on the device and send themselves.',
    },
    rankings: {
      title: 'Live in the hall',
      message: 'Places move the moment a routine is scored.',
    },
    results: {
      title: 'Ready for the awards',
      message: 'No slips to copy and nothing to add up.',
    },
  },
  language: 'Language',
  languageNamed: 'Language: %{name}',
  role: 'Your role',
  passTab: 'Judge / viewer',
  adminTab: 'Administrator',
  code: 'Competition code',
  accessPassword: 'Access password',
  email: 'E-mail',
  password: 'Password',
  submit: 'Sign in',
  passHint:
    'Both are on your pass. Or scan its QR code with your phone’s camera.',
  forgotPassword: 'Forgot password',
  haveCode: 'I have a code',
  offline: 'Offline – sign-in needs a connection',
  orphanedMarks: {
    one: '%{count} mark is waiting on this device.',
    other: '%{count} marks are waiting on this device.',
  },
  showMarks: 'Show marks',
  passInUse: {
    title: 'Move this pass here?',
    message:
      'This password is in use on another device. If you continue, that device is signed out and the administrator is told.',
    confirm: 'Use this device',
  },
  continueAs: 'Continue as %{name}',
  stillSignedIn: 'Still signed in on this browser',
  server: {
    title: 'Server',
    missing: 'Enter its address, or scan your pass’s QR code',
    address: 'Server address',
    hint: 'Your club’s administrator can tell you the address.',
    invalid: 'Enter an address such as scores.example.org.',
    insecure:
      'This server’s address is not secure. It must start with https://.',
  },
  link: {
    hint: 'Filled in from your pass.',
    openInApp: 'Open in the Chalkmark app',
    invalid:
      'This link is incomplete. Scan the QR code again, or type the code and password.',
    otherServer: {
      title: 'Use another server?',
      message:
        'This link leads to another server. Continue only if it came from the competition’s administrator.',
      confirm: 'Use this server',
    },
    otherPass: {
      title: 'Switch to the scanned pass?',
      message:
        'You are signed in as %{name}. The scanned pass replaces that sign-in here.',
      confirm: 'Switch pass',
    },
  },
  request: {
    message:
      'Enter your account’s e-mail address. We will send you a code for a new password.',
    submit: 'Send code',
    sent: 'If %{email} has an account, a code is on its way. Check the spam folder too.',
  },
  redeem: {
    title: 'Enter your code',
    message: 'Enter the code from your invitation or password e-mail.',
    code: 'Code',
    submit: 'Get my password',
    requestAgain: 'Ask for a new code',
  },
  newPassword: {
    title: 'Save your password',
    label: 'Your new password',
    warning:
      'It is shown only once. Save it in a password manager or write it down now.',
  },
};
