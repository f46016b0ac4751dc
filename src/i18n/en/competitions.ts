export const competitions = {
  code: 'Competition code',
  copyCode: '%{status} %{code}. Copy the competition code',
  create: 'New competition',
  edit: 'Edit competition',
  list: {
    title: 'Competitions',
    empty: 'No competitions yet – create one.',
    emptyHint:
      'You need only a name and a date. The start list, apparatus and judges’ passes come next.',
  },
  form: {
    venue: 'Venue',
    startDate: 'First day',
    endDate: 'Last day',
    tooManyDays: 'A competition can last at most %{limit} days.',
    timeZone: 'Time zone',
    timeZoneHint: 'A pass’s day runs from midnight to midnight in this zone.',
    source: 'Copy the set-up from',
    sourceHint:
      'Copies apparatus, categories, panels, rules and team rankings, but no gymnasts or passes.',
    noSource: 'Start empty',
    spreadThreshold: 'Flag E marks that differ by more than',
    spreadThresholdHint: 'The panel head sees the flag. It changes no score.',
    rescheduled:
      'Rounds and passes follow the new dates. A pass for all days stays valid on all days; a pass for single days gains none.',
    rescheduledLive:
      'Rounds and passes follow the new dates at once. If today is not among them, the judges are signed out.',
  },
  tabsLabel: 'Competition sections',
  tabs: {
    'start-list': 'Start list',
    panels: 'Apparatus & panels',
    access: 'Access',
    progress: 'Progress',
    results: 'Results',
    export: 'Export',
  },
  tabHints: {
    'start-list': 'Gymnasts by category',
    panels: 'What is judged, and how',
    access: 'Passes and passwords',
    progress: 'Routines and corrections',
    results: 'Final results and awards',
    export: 'Files and printouts',
  },
  nextStep: 'Next step',
  steps: {
    'start-list': 'Add the start list',
    panels: 'Choose the apparatus',
    access: 'Give the judges passes',
    passwords: 'Hand out the passwords',
  },
  menu: {
    label: 'Competition menu',
  },
  issues: {
    noGymnasts: 'No gymnasts yet',
    noGymnastsHint: 'Import a start list or add a gymnast.',
    noApparatus: 'No apparatus yet',
    noApparatusHint: 'Choose the apparatus for your categories.',
    categoriesWithoutApparatus: {
      one: '%{count} category has no apparatus',
      other: '%{count} categories have no apparatus',
    },
    categoriesWithoutApparatusHint:
      'These gymnasts cannot be scored until you choose their apparatus.',
    fieldsWithoutJudge: {
      one: '%{count} field has no judge',
      other: '%{count} fields have no judge',
    },
    fieldsWithoutJudgeHint:
      'Issue passes, or type these marks in from paper slips.',
    dayWithoutJudge: 'Judges are missing on %{day}',
    dayWithoutJudgeHint: 'Add the day to their passes, or issue passes for it.',
    passesWithoutValidDay: {
      one: '%{count} pass has no valid day left',
      other: '%{count} passes have no valid day left',
    },
    passesWithoutValidDayHint:
      'Edit the pass’s days, or change the competition’s dates.',
    gymnastsWithoutSquad: {
      one: '%{count} gymnast is in no squad',
      other: '%{count} gymnasts are in no squad',
    },
    gymnastsWithoutSquadHint:
      'Put them in a squad, so that they rotate with the others.',
    licenceEnding: 'The club’s licence ends on %{date}',
    licenceEndingHint:
      'Nobody can sign in after that day. Ask your server’s operator to renew it before the competition.',
  },
  goLive: {
    action: 'Go live',
    title: 'Go live?',
    message:
      'Judges and viewers can then sign in on their valid days. You can still change the start list, panels and passes.',
    blockedTitle: 'Not ready to go live',
    blockedMessage: 'Choose an item to add what is missing.',
    ready: 'Everything is ready',
    readyHint: 'Every gymnast has apparatus, and every field has a judge.',
    done: 'The competition is live.',
  },
  close: {
    action: 'Close competition',
    title: 'Close the competition?',
    message:
      'Judges and viewers are signed out, and no more marks are accepted. You can reopen it with a reason.',
    finished: 'Every routine is finished',
    finishedHint: 'No mark is missing and nothing is under review.',
    unfinished: {
      one: '%{count} routine is unfinished',
      other: '%{count} routines are unfinished',
    },
    unfinishedHint: 'An unfinished routine does not count in the results.',
    offlineJudges: {
      one: '%{count} judge is offline',
      other: '%{count} judges are offline',
    },
    offlineJudgesHint: 'An offline phone may still hold waiting marks.',
    connected: {
      one: '%{count} pass is connected',
      other: '%{count} passes are connected',
    },
    connectedHint: 'Their screens return to sign-in, hall screens too.',
    anonymiseWarning:
      'Closing anonymises this competition, because its owner deleted their account',
    anonymiseAction: 'Close and anonymise',
    done: 'The competition is closed.',
  },
  reopen: {
    action: 'Reopen',
    title: 'Reopen the competition?',
    message:
      'It goes live again: scores can change, and passes work on their valid days.',
    reasons: {
      tooEarly: 'Closed too early',
      correction: 'A score needs correcting',
      queuedMarks: 'A judge has waiting marks',
    },
  },
  delete: {
    action: 'Delete competition',
    title: 'Delete this draft?',
    message:
      'Its start list, set-up and passes are deleted with it. This cannot be undone.',
    done: 'Competition deleted.',
  },
  anonymise: {
    action: 'Anonymise',
    title: 'Anonymise the competition?',
    message:
      'Names, clubs, teams, birth years, pass labels and typed reasons are erased for good. The scores stay. The competition can never be reopened, so export what you need first.',
    status: 'Anonymised',
  },
};
