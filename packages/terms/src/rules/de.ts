import type {RulePhrases} from './types';

export const de: RulePhrases = {
  eMethods: {
    single: 'die einzige E-Wertung',
    meanOfTwo: 'der Mittelwert aus zwei Wertungen',
    meanOfThree: 'der Mittelwert aus drei Wertungen',
    medianOfThree: 'die mittlere von drei Wertungen',
    middleTwoOfFour: 'der Mittelwert der beiden mittleren von vier Wertungen',
  },
  methodSeparator: ' oder ',
  formatEClause: methods => `Der E-Abzug ist ${methods}`,
  attemptMethod: {
    mean: 'von zwei Versuchen zählt der Mittelwert',
    best: 'von zwei Versuchen zählt der bessere',
  },
  allAroundAttempt: {
    combined: 'auch im Mehrkampf',
    first: 'im Mehrkampf aber nur der erste',
  },
  tieRule: {
    standard:
      'bei Punktgleichheit entscheidet die höhere E-Note, dann die höhere D-Note',
    shared: 'bei Punktgleichheit wird der Platz geteilt',
    international:
      'bei Punktgleichheit entscheidet die höhere Summe ohne das schwächste Gerät oder der bessere Versuch, dann die E-Note, dann die D-Note',
  },
  missedApparatus: {
    ranked: 'wer ein Gerät auslässt, wird mit den übrigen platziert',
    unranked: 'wer ein Gerät auslässt, erhält keinen Platz im Mehrkampf',
  },
  formatExample: ({eMarks, eDeduction, calculation}) =>
    `Beispiel: Gibt das E-Kampfgericht ${eMarks}, beträgt der Abzug ${eDeduction}, also ${calculation}.`,
};
