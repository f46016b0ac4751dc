import type {progress as source} from '../en/progress';
import type {Translation} from '../types';

export const progress: Translation<typeof source> = {
  grid: 'Fortschritt nach Turner/in und Gerät',
  search: 'Nummer, Name oder Verein',
  filters: 'Filter',
  allRounds: 'Alle Durchgänge',
  allCategories: 'Alle Klassen',
  allStatuses: 'Jeder Status',
  clearFilters: 'Filter zurücksetzen',
  noMatches: 'Keine Treffer',
  noGymnasts: {
    title: 'Noch keine Turner/innen',
    message: 'Fügen Sie die Startliste hinzu, dann erscheint hier jede Übung.',
    action: 'Startliste öffnen',
  },
  noApparatus: {
    title: 'Noch keine Geräte',
    message: 'Wählen Sie die Geräte, dann erscheint hier jede Übung.',
    action: 'Geräte wählen',
  },
  openItems: {
    title: 'Zu erledigen',
    showMore: '%{count} weitere anzeigen',
    showFewer: 'Weniger anzeigen',
    dispute: 'Einspruch',
    unlockRequest: 'Entsperrung für %{field} %{value} angefragt',
    rejectedMark: '%{field} %{value} wurde nicht angenommen: %{cause}',
    enterValue: 'Wert übernehmen',
    skipped: 'In der Rotation übersprungen',
    incomplete: 'Es fehlen Wertungen, die Rotation ist schon weiter',
    paperSlips: {
      one: '%{count} Wertungszettel wurde nicht gespeichert.',
      other: '%{count} Wertungszettel wurden nicht gespeichert.',
    },
    causes: {
      fieldHolds: 'im Feld steht %{value}',
      corrected: 'die Übung war korrigiert worden',
      final: 'das Ergebnis war endgültig',
      withdrawn: 'Turner/in war abgemeldet',
      notJudged: 'die Übung stand auf null oder „nicht angetreten“',
      notInPanel: 'das Feld gehört nicht zum Kampfgericht',
    },
  },
  apparatus: {
    rotation: 'Rotation %{number}',
    routines: 'Übungen',
    idle: 'Heute keine Übungen',
    judges: 'Kampfgericht: %{apparatus}',
    onlineCount: '%{online}/%{total} online',
    noJudges: 'Heute kein Zugang',
    online: 'Online',
    offline: 'Offline',
    lastContact: 'Letzter Kontakt %{time}',
    neverConnected: 'Noch nicht angemeldet',
    deviceReplaced: '%{label} hat um %{time} das Endgerät gewechselt.',
  },
};
