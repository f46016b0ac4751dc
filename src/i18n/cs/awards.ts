import type {awards as source} from '../en/awards';
import type {Translation} from '../types';

export const awards: Translation<typeof source> = {
  title: 'Vyhlášení',
  startFrom: 'Začít od',
  startRank: 'Začít od %{rank}. místa',
  rank: '%{rank}. místo',
  hidden: 'Skryto před diváky: %{name}',
  shared: 'Dělené místo (%{count}×)',
  nextRank: 'Dále: %{rank}. místo',
  previousRank: 'Předchozí místo',
  keyboardHint: 'Mezi místy lze přecházet i šipkami.',
  provisional: 'Výsledky nejsou konečné. Pořadí se ještě může změnit.',
  empty: {
    title: 'Zatím nikdo nemá umístění',
    message: 'Vraťte se, až budou sestavy ohodnocené.',
  },
};
