import type {audit as source} from '../en/audit';
import type {Translation} from '../types';

export const audit: Translation<typeof source> = {
  title: 'Protokol změn',
  judge: 'Rozhodčí',
  action: 'Akce',
  allGymnasts: 'Všichni závodníci',
  allJudges: 'Všichni rozhodčí',
  allActions: 'Všechny akce',
  refresh: 'Obnovit',
  loadOlder: 'Zobrazit starší záznamy',
  change: '%{before} → %{after}',
  quotedReason: '„%{reason}“',
  empty: {
    title: 'Zatím žádné záznamy',
    message: 'Zaznamenává se tu každá známka i každá změna.',
  },
  noMatches: 'Neodpovídá žádný záznam',
};
