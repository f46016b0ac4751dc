import type {consoleMessages as source} from '../en/console';
import type {Translation} from '../types';

export const consoleMessages: Translation<typeof source> = {
  attempt: '%{number}. Versuch',
  rotation: 'Rotation %{number}',
  noSquad: 'Ohne Riege',
  chooseRotation: 'Rotation wählen',
  nextRotation: 'Weiter: %{rotation}',
  progress: '%{doneCount} von %{routineCount} erledigt',
  markGymnast: 'Nr. %{startNo} werten',
  chooseGymnast: 'Nächste Übung wählen',
  endOfRotation: 'Ende der Rotation',
  rotationDone: 'In dieser Rotation ist nichts mehr zu werten.',
  skippedCount: {
    one: '%{count} Übung wurde übersprungen. Tippen Sie zum Werten auf die Zeile.',
    other:
      '%{count} Übungen wurden übersprungen. Tippen Sie zum Werten auf eine Zeile.',
  },
  search: 'Nummer oder Name',
  menu: 'Menü',
  rankings: 'Rangliste',
  open: 'Öffnen',
  review: 'Ansehen',
  offline:
    'Offline. Werten Sie weiter: Wertungen werden gespeichert und später gesendet.',
  rejectedCount: {
    one: '%{count} Wertung wurde nicht angenommen.',
    other: '%{count} Wertungen wurden nicht angenommen.',
  },
  orphanedCount: {
    one: 'Ein anderer Zugang hat hier %{count} Wertung hinterlassen.',
    other: 'Ein anderer Zugang hat hier %{count} Wertungen hinterlassen.',
  },
  missingFields: 'Noch offen: %{fields}',
  spread: 'E-Abweichung %{spread}',
  empty: {
    title: 'Noch niemand zu werten',
    message:
      'Aus Ihren Wettkampfklassen turnt niemand an diesem Gerät. Die Liste füllt sich, sobald die Wettkampfleitung jemanden einträgt.',
  },
  noMatches: {
    title: 'Niemand gefunden',
    message: 'Prüfen Sie die Nummer oder geben Sie weniger Buchstaben ein.',
  },
  unlock: {
    requested: 'Angefragt',
    denied: 'Bleibt gesperrt',
    requestTitle: '%{field} bittet um Entsperrung',
    requestCount: {
      one: '%{count} Entsperranfrage',
      other: '%{count} Entsperranfragen',
    },
    grant: 'Entsperren',
    deny: 'Ablehnen',
    grantReason: 'Anfrage aus dem Kampfgericht',
    notice: 'Senden Sie %{field} für Nr. %{startNo} erneut.',
    announcements: {
      open: 'Entsperranfrage: %{field} für Nr. %{startNo}',
      unlocked: '%{field} für Nr. %{startNo} ist entsperrt',
      denied: '%{field} für Nr. %{startNo} bleibt gesperrt',
    },
  },
};
