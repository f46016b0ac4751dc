import type {hall as source} from '../en/hall';
import type {Translation} from '../types';

export const hall: Translation<typeof source> = {
  title: 'Hallenanzeige',
  leave: 'Hallenanzeige verlassen',
  latestScores: 'Neueste Wertungen',
  noScore: 'Noch keine Wertung',
  noRankings: 'Die Rangliste erscheint mit der ersten Wertung',
  rank: 'Gesamtplatz %{rank}',
  page: 'Seite %{number} von %{pageCount}',
};
