import type {results as source} from '../en/results';
import type {Translation} from '../types';

export const results: Translation<typeof source> = {
  title: 'Ergebnisse',
  description:
    'Schließen Sie jede Wettkampfklasse nach ihrer letzten Übung ab.',
  progress: 'Abgeschlossene Übungen',
  empty: {
    title: 'Noch keine Wettkampfklassen',
    message:
      'Füllen Sie die Startliste, dann erscheinen die Wettkampfklassen hier.',
  },
  holdBack: {
    label: 'Bis zur Siegerehrung zurückhalten',
    hint: 'Auf Anzeigen erscheinen keine Wertungen, Plätze oder Mannschaftssummen.',
    release: 'Ergebnisse freigeben',
  },
  unfinished: {
    title: 'Abschluss noch nicht möglich',
    message: {
      one: '%{count} Übung ist offen oder in Prüfung. Öffnen Sie sie zur Klärung.',
      other:
        '%{count} Übungen sind offen oder in Prüfung. Öffnen Sie sie zur Klärung.',
    },
    showAll: 'Alle offenen Übungen (%{count})',
    more: 'und %{count} weitere',
  },
  didNotStart: {
    action: 'Rest als nicht angetreten markieren',
    title: 'Als nicht angetreten markieren?',
    message: {
      one: '%{count} Übung hat keine Wertung. Das Kampfgericht kann sie danach nicht mehr werten. In den Details der Übung lässt sich das zurücknehmen.',
      other:
        '%{count} Übungen haben keine Wertung. Das Kampfgericht kann sie danach nicht mehr werten. In den Details jeder Übung lässt sich das zurücknehmen.',
    },
    confirm: 'Als nicht angetreten markieren',
  },
  finalise: {
    action: 'Abschließen',
    title: 'Ergebnis abschließen?',
    message:
      'Alle Übungen sind abgeschlossen. Danach lässt sich keine Wertung mehr ändern, außer Sie öffnen das Ergebnis mit Begründung wieder.',
    unlockRequests: 'Diese Anfragen zum Entsperren sind noch unbeantwortet:',
    offlineJudges:
      'Diese Zugänge sind offline. Wertungen, die dort noch warten, werden nicht angenommen:',
  },
  reopen: {
    action: 'Ergebnis wieder öffnen',
    title: 'Ergebnis wieder öffnen?',
    message:
      'Das Ergebnis wird wieder vorläufig. Wertungen lassen sich korrigieren, bis Sie es erneut abschließen.',
    protest: 'Einspruch',
    wrongMark: 'Falsche Wertung',
    tooEarly: 'Zu früh abgeschlossen',
  },
};
