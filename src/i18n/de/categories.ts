import type {categories as source} from '../en/categories';
import type {Translation} from '../types';

export const categories: Translation<typeof source> = {
  title: 'Wettkampfklassen',
  count: {
    one: '%{count} Klasse',
    other: '%{count} Klassen',
  },
  add: 'Neue Klasse',
  orderHint: 'Ranglisten und Exporte zeigen die Klassen in dieser Reihenfolge.',
  deleteHint: 'Nur eine Klasse ohne Turner/innen',
  deleteMessage:
    'Ein Zugang nur für diese Klasse wird widerrufen, eine Mannschaftswertung nur dieser Klasse gelöscht.',
  noApparatus:
    'Diese Klasse hat noch keine Geräte. Deshalb kann darin niemand gewertet werden.',
  usedApparatus: 'Turnt an',
  empty: {
    title: 'Noch keine Wettkampfklassen',
    message:
      'Sie entstehen beim Import der Startliste. Sie können auch hier eine anlegen.',
  },
  rules: {
    title: 'Regeln',
    preset: 'Regelsatz',
    custom: 'Eigene Regeln',
    single: 'Einzelne Regeln ändern',
    applyToAll: 'Für alle Klassen übernehmen',
  },
  presets: {
    standard: 'Standard',
    club: 'Verein',
    international: 'International',
  },
  presetHints: {
    standard: 'Median aus drei; bei Gleichstand E, dann D',
    club: 'Mittelwert aus drei; geteilte Plätze',
    international: 'Mittelwert aus drei; internationale Regel bei Gleichstand',
  },
  threeJudgeMethod: {
    label: 'Drei E-Wertungen',
    median: 'Die mittlere Wertung zählt',
    mean: 'Der Mittelwert aller drei zählt',
  },
  tieRule: {
    label: 'Punktgleichheit',
    standard: 'Höhere E-Note, dann höhere D-Note',
    shared: 'Der Platz wird immer geteilt',
    international:
      'Schwächstes Gerät streichen oder besseren Versuch vergleichen, dann E, dann D',
  },
  attemptMethod: {
    label: 'Zwei Versuche',
    mean: 'Der Mittelwert zählt',
    best: 'Der bessere zählt',
  },
  allAroundAttempt: {
    label: 'Zwei Versuche im Mehrkampf',
    combined: 'Das Geräteergebnis zählt',
    first: 'Nur der erste Versuch zählt',
  },
  missedApparatus: {
    label: 'Mehrkampf mit ausgelassenem Gerät',
    ranked: 'Platzierung nach der Summe',
    unranked: 'Ohne Platz, angezeigt als DNF',
  },
  merge: {
    title: 'Zusammenlegen',
    target: 'Zusammenlegen mit',
    message:
      'Alle wechseln mit ihren Wertungen dorthin und folgen den dortigen Regeln; diese Klasse wird gelöscht. Zugänge und Mannschaftswertungen ziehen mit, Zurückgehaltenes bleibt verborgen.',
    confirm: 'Zusammenlegen',
  },
  split: {
    title: 'Nach Jahrgang aufteilen',
    year: 'Die jüngere Klasse beginnt mit Jahrgang',
    olderName: 'Ältere Klasse',
    youngerName: 'Jüngere Klasse',
    unknownYears: {
      one: '%{count} Turner/in hat keinen Jahrgang und bleibt in der älteren Klasse.',
      other:
        '%{count} Turner/innen haben keinen Jahrgang und bleiben in der älteren Klasse.',
    },
    tooFewYears:
      'Zum Aufteilen braucht es mindestens zwei Jahrgänge. Tragen Sie die Jahrgänge in der Startliste ein.',
    confirm: 'Aufteilen',
  },
};
