import type {DocumentTexts} from './en';

export const de: DocumentTexts = {
  titles: {
    results: 'Ergebnisse',
    teams: 'Mannschaften',
    marks: 'Wertungen',
    auditLog: 'Änderungsprotokoll',
    signOffSheet: 'Wertungsbogen',
    scoreSlips: 'Wertungszettel',
    diplomas: 'Urkunden',
    passSlips: 'Zugangszettel',
  },
  columns: {
    note: 'Hinweis',
    members: 'Turner/innen',
    teamRanking: 'Mannschaftswertung',
    penalty: 'Abzug',
    enteredBy: 'Eingegeben von',
    deviceTime: 'Zeit auf dem Endgerät',
    action: 'Aktion',
    actor: 'Ausgeführt von',
    target: 'Betrifft',
    valueBefore: 'Vorher',
    valueAfter: 'Nachher',
  },
  supersedeCauses: {
    replaced: 'Ersetzt',
    voided: 'Annulliert',
    moved: 'Verschoben',
  },
  signatures: {director: 'Wettkampfleitung', chiefJudge: 'Kampfrichterleitung'},
  snapshotTime: 'Stand',
  formatPageNumber: (page, pageCount) => `Seite ${page} von ${pageCount}`,
  protocol: {
    allAroundLegend:
      'Fett gedruckte Endnoten zählen für den Mehrkampf. In Klammern steht der Platz am Gerät.',
    scoreLegend: 'D: Schwierigkeit. E: Ausführung. NS: neutraler Abzug.',
    formatTeamRule: count =>
      `Anzahl der besten Endnoten, die je Gerät zählen: ${count}. Endnoten in Klammern zählen nicht.`,
  },
  signOffLegend:
    'E1–E4 sind Abzüge. * Von der Wettkampfleitung eingegeben. Eine Wertung in Klammern ist entsperrt und zählt nicht.',
  rest: 'Pause',
  noSquad: 'Ohne Riege',
  signature: 'Unterschrift',
  diploma: {
    title: 'Urkunde',
    rank: 'Platz',
    participation: 'für die Teilnahme',
    points: 'Punkte',
    formatOrdinal: rank => `${rank}.`,
  },
  passSlip: {
    code: 'Wettkampfcode',
    password: 'Zugangspasswort',
    validDays: 'Gültig am',
    formatInstructions: serverUrl =>
      `Scannen Sie den QR-Code oder öffnen Sie ${serverUrl} und geben Sie Code und Passwort ein. Geben Sie diesen Zettel nicht weiter.`,
  },
};
