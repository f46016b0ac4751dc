export const exportsMessages = {
  exportResults: 'Export the results',
  printPassSlips: 'Print slips (PDF)',
  shareFailed:
    'This device could not save or share the file. Check its free storage and try again.',
  shareResults: 'Share results (CSV)',
  scope: 'Scope',
  wholeCompetition: 'Whole competition',
  allApparatus: 'All apparatus',
  teams: 'Teams',
  preparing:
    'Preparing the file. For a large competition this can take a while.',
  building: 'Preparing the file',
  percentage: '%{percentage}%',
  finality: {
    provisional:
      'Files say “provisional” until the category is final or the competition is closed.',
    underReview:
      'A routine is under review. Settle it in Progress to get final results.',
    final: 'These are the official results.',
  },
  empty: {
    title: 'Nothing to export yet',
    message: 'Add gymnasts in Start list first.',
  },
  groups: {
    results: 'Results and awards',
    preparation: 'Before the competition',
    records: 'Records',
  },
  items: {
    results: {
      title: 'Results for Excel',
      purpose: 'The same table as a workbook, with teams on their own sheet.',
    },
    protocol: {
      title: 'Result protocol',
      purpose:
        'The official list to sign and post, with D, E, NS and the place on each apparatus.',
    },
    diplomas: {
      title: 'Diplomas',
      purpose: 'For the top places or for everyone, ready to sign.',
    },
    signOffSheets: {
      title: 'Sign-off sheets',
      purpose: 'Each judge’s marks, one sheet per panel to check and sign.',
    },
    startOrder: {
      title: 'Start order',
      purpose: 'Who goes when in each rotation, for coaches and judges.',
    },
    scoreSlips: {
      title: 'Blank score slips',
      purpose:
        'For a power cut: one page per apparatus. Print enough copies beforehand.',
    },
    marks: {
      title: 'All marks',
      purpose: 'Every mark with its judge and time, corrected ones too.',
    },
    auditLog: {
      title: 'Audit log',
      purpose: 'Who changed what and why, always for the whole competition.',
    },
  },
  diplomas: {
    recipients: 'Who gets a diploma',
    top: 'Top places',
    all: 'Everyone',
    maxRank: 'Up to place',
    share: 'Share diplomas',
  },
};
