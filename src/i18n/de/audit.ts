import type {audit as source} from '../en/audit';
import type {Translation} from '../types';

export const audit: Translation<typeof source> = {
  title: 'Änderungsprotokoll',
  judge: 'Kampfrichter/in',
  action: 'Aktion',
  allGymnasts: 'Alle Turner/innen',
  allJudges: 'Alle Zugänge',
  allActions: 'Alle Aktionen',
  refresh: 'Aktualisieren',
  loadOlder: 'Ältere Einträge anzeigen',
  change: '%{before} → %{after}',
  quotedReason: '„%{reason}“',
  empty: {
    title: 'Noch keine Einträge',
    message: 'Hier wird jede Wertung und jede Änderung festgehalten.',
  },
  noMatches: 'Kein Eintrag passt',
};
