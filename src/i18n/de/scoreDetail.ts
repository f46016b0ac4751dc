import type {scoreDetail as source} from '../en/scoreDetail';
import type {Translation} from '../types';

export const scoreDetail: Translation<typeof source> = {
  attempt: '%{apparatus} %{attempt}',
  title: 'Wertungsdetails',
  notFound: {
    title: 'Diese Übung gehört nicht zum Wettkampf',
    message: 'Turner/in oder Gerät wurde vielleicht entfernt oder verschoben.',
  },
  score: 'Endnote',
  marks: 'Wertungen',
  history: 'Verlauf',
  noHistory: 'Zu dieser Übung gibt es noch keine Einträge.',
  noMark: 'Noch keine Wertung',
  notInPanel: 'Nicht in diesem Kampfgericht',
  droppedHigh: 'Gestrichen: höchste',
  droppedLow: 'Gestrichen: niedrigste',
  typedAt: 'getippt um %{time}',
  unlockRequested: '%{field} soll erneut gesendet werden',
  grant: 'Freigeben',
  deny: 'Ablehnen',
  fieldAction: '%{field}: %{action}',
  unlock: 'Entsperren',
  correct: 'Korrigieren',
  enter: 'Eintragen',
  void: 'Annullieren',
  wholeRoutine: 'Ganze Übung',
  final:
    'Das Ergebnis von %{category} ist endgültig. Öffnen Sie es wieder, um etwas zu ändern.',
  disputed: {
    title: 'Offener Einspruch',
    admin:
      'Die Übung zählt nicht zur Rangliste. Korrigieren Sie zuerst die Wertungen und entscheiden Sie dann.',
    panelHead:
      'Die Übung zählt nicht zur Rangliste, bis die Wettkampfleitung entscheidet.',
  },
  undo: 'Rückgängig',
  outcomes: {
    zero: 'Diese Übung steht auf null. Ihre Wertungen zählen nicht.',
    didNotStart:
      'Diese Übung steht auf „nicht angetreten“. Ihre Wertungen zählen nicht.',
  },
  value: {
    deduction: 'Abzug %{field}',
    current: 'Bisher %{value}',
  },
  target: {
    move: 'Richtige/r Turner/in',
    swap: 'Andere/r Turner/in',
  },
  dialogs: {
    unlock: {
      title: '%{field} entsperren',
      message:
        'Die Wertung kann dann erneut gesendet werden. Bis dahin zählt die Übung nicht zur Rangliste.',
      done: '%{field} entsperrt',
    },
    deny: {
      title: 'Anfrage für %{field} ablehnen',
      message: 'Die Wertung bleibt, und das Kampfgericht sieht Ihre Antwort.',
      done: 'Anfrage abgelehnt',
    },
    void: {
      title: '%{field} annullieren',
      message: 'Das Feld wird leer. Der alte Wert bleibt im Verlauf.',
      done: '%{field} annulliert',
    },
    enter: {
      title: '%{field} eintragen',
      message: 'Der Wert zählt sofort. Ein früherer Wert bleibt im Verlauf.',
      done: '%{field} gespeichert',
    },
    move: {
      title: 'Wertungen verschieben',
      message:
        'Alle Wertungen gehen an eine noch leere Übung, und diese Übung wird leer.',
      done: 'Wertungen verschoben',
    },
    swap: {
      title: 'Wertungen tauschen',
      message: 'Die beiden Übungen tauschen alle Wertungen.',
      done: 'Wertungen getauscht',
    },
    zero: {
      title: 'Auf null setzen',
      message:
        'Die Übung zählt null Punkte und wird platziert. Die Wertungen bleiben erhalten.',
      done: 'Auf null gesetzt',
    },
    didNotStart: {
      title: 'Nicht angetreten',
      message:
        'Die Übung steht an diesem Gerät ohne Platz am Ende. Das lässt sich rückgängig machen.',
      done: 'Auf „nicht angetreten“ gesetzt',
    },
    judged: {
      title: 'Wertungen wieder zählen',
      message:
        'Die Wertungen zählen wieder, und fehlende können gesendet werden.',
      done: 'Die Wertungen zählen wieder',
    },
    dispute: {
      title: 'Einspruch vermerken',
      message:
        'Die Übung zählt nicht zur Rangliste, bis die Wettkampfleitung entscheidet.',
      done: 'Einspruch vermerkt',
    },
    upheld: {
      title: 'Einspruch stattgeben',
      message: 'Die Übung zählt wieder, mit den jetzigen Wertungen.',
      done: 'Dem Einspruch wurde stattgegeben',
    },
    rejected: {
      title: 'Einspruch ablehnen',
      message: 'Die Übung zählt wieder, mit den jetzigen Wertungen.',
      done: 'Der Einspruch wurde abgelehnt',
    },
  },
  reasons: {
    typo: 'Tippfehler',
    wrongGymnast: 'Falsche/r Turner/in',
    judgeRequest: 'Anfrage aus dem Kampfgericht',
    paperSlip: 'Wertungszettel',
    deviceFailed: 'Endgerät ausgefallen',
    juryDecision: 'Entscheidung der Jury',
    orderChanged: 'Startreihenfolge geändert',
    markCorrect: 'Die Wertung stimmt',
    tooLate: 'Zu spät',
    invalidRoutine: 'Ungültige Übung',
    injury: 'Verletzung',
    absent: 'Abwesend',
    mistake: 'Versehentlich gesetzt',
    dInquiry: 'Einspruch gegen die D-Note',
    nsInquiry: 'Einspruch gegen neutralen Abzug',
    scoreCorrected: 'Wertung korrigiert',
  },
};
