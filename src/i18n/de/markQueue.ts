import type {markQueue as source} from '../en/markQueue';
import type {Translation} from '../types';

export const markQueue: Translation<typeof source> = {
  title: 'Wartende Wertungen',
  markCount: {
    one: '%{count} wartende Wertung',
    other: '%{count} wartende Wertungen',
  },
  markLabel: '%{field} für Nummer %{startNo}',
  needsAttention: 'Bitte prüfen',
  rejectedHint:
    'Der Server hat diese Wertungen nicht angenommen. Senden Sie sie erneut, oder nennen Sie sie der Wettkampfleitung und verwerfen Sie sie.',
  queuedHint:
    'Sie sind hier gespeichert und werden gesendet, sobald die Verbindung wieder steht. Bleibt sie aus, lesen Sie sie der Wettkampfleitung vor.',
  signedOut:
    'Der Server hat diese Wertungen nicht bestätigt. Melden Sie sich zum Senden erneut an oder lesen Sie sie der Wettkampfleitung vor.',
  otherPass: 'Von einem anderen Zugang',
  sendAgain: 'Erneut senden',
  empty: {
    title: 'Keine Wertung wartet',
    message:
      'Eine Wertung, die nicht sofort gesendet werden kann, bleibt hier, bis der Server sie hat.',
  },
  discard: {
    title: '%{field} %{value} für Nr. %{startNo} verwerfen?',
    message: 'Die Wertung wird hier gelöscht und zählt nicht.',
  },
  discardAll: {
    action: 'Alle verwerfen',
    title: {
      one: '%{count} Wertung verwerfen?',
      other: '%{count} Wertungen verwerfen?',
    },
    message:
      'Das lässt sich nicht rückgängig machen. Stellen Sie sicher, dass die Wettkampfleitung alle Werte hat.',
  },
  adopt: {
    action: 'Mit meinem Zugang senden',
    title: {
      one: '%{count} Wertung als Ihre senden?',
      other: '%{count} Wertungen als Ihre senden?',
    },
    message: 'Im Änderungsprotokoll steht Ihr Zugang als Absender.',
  },
};
