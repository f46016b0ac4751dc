import type {hall as source} from '../en/hall';
import type {Translation} from '../types';

export const hall: Translation<typeof source> = {
  title: 'Výsledková tabule',
  leave: 'Zavřít výsledkovou tabuli',
  latestScores: 'Poslední známky',
  noScore: 'Zatím bez známky',
  noRankings: 'Pořadí se zobrazí s první známkou',
  rank: 'Celkově %{rank}.',
  page: 'Strana %{number} z %{pageCount}',
};
