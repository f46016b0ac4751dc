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
};
