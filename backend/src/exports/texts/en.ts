const ORDINAL_RULES = new Intl.PluralRules('en', {type: 'ordinal'});
const ORDINAL_SUFFIXES: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

export const en = {
  titles: {
    results: 'Results',
    teams: 'Teams',
    marks: 'Marks',
    auditLog: 'Audit log',
    signOffSheet: 'Sign-off sheet',
    scoreSlips: 'Score slips',
    diplomas: 'Diplomas',
    passSlips: 'Pass slips',
  },
  columns: {
    note: 'Note',
    members: 'Gymnasts',
    teamRanking: 'Team ranking',
    penalty: 'Team penalty',
    enteredBy: 'Entered by',
    deviceTime: 'Time on the device',
    action: 'Action',
    actor: 'Done by',
    target: 'Concerns',
    valueBefore: 'Before',
    valueAfter: 'After',
  },
  supersedeCauses: {replaced: 'Replaced', voided: 'Voided', moved: 'Moved'},
  signatures: {director: 'Competition director', chiefJudge: 'Chief judge'},
  snapshotTime: 'As of',
  formatPageNumber: (page: number, pageCount: number): string =>
    `Page ${page} of ${pageCount}`,
  protocol: {
    allAroundLegend:
      'Bold totals count towards the all-around. The place on each apparatus is in brackets.',
    scoreLegend: 'D: difficulty. E: execution. NS: neutral deduction.',
    formatTeamRule: (count: number): string =>
      `Best totals that count on each apparatus: ${count}. Totals in brackets do not count.`,
  },
  signOffLegend:
    'E1–E4 are deductions. * Entered by the administrator. A mark in brackets is unlocked and does not count.',
  rest: 'Rest',
  noSquad: 'No squad',
  signature: 'Signature',
  diploma: {
    title: 'Diploma',
    rank: 'place',
    participation: 'for taking part',
    points: 'points',
    formatOrdinal: (rank: number): string =>
      `${rank}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(rank)] ?? 'th'}`,
  },
  passSlip: {
    code: 'Competition code',
    password: 'Access password',
    validDays: 'Valid on',
    formatInstructions: (serverUrl: string): string =>
      `Scan the QR code, or open ${serverUrl} and type the code and password. Keep this slip to yourself.`,
  },
};

export type DocumentTexts = typeof en;
