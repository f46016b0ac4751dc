import type {awards as source} from '../en/awards';
import type {Translation} from '../types';

export const awards: Translation<typeof source> = {
  title: 'Siegerehrung',
  startFrom: 'Beginnen mit',
  startRank: 'Mit Platz %{rank} beginnen',
  rank: 'Platz %{rank}',
  hidden: 'Auf Anzeigen verborgen: %{name}',
  shared: '%{count}-mal vergeben',
  nextRank: 'Weiter: Platz %{rank}',
  previousRank: 'Vorheriger Platz',
  keyboardHint: 'Die Pfeiltasten wechseln ebenfalls den Platz.',
  provisional: 'Die Ergebnisse sind vorläufig. Plätze können sich noch ändern.',
  empty: {
    title: 'Noch keine Platzierungen',
    message: 'Kommen Sie zurück, sobald Übungen gewertet sind.',
  },
};
