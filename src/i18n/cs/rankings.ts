import type {rankings as source} from '../en/rankings';
import type {Translation} from '../types';

export const rankings: Translation<typeof source> = {
  title: 'Pořadí',
  teamRanking: 'Soutěž družstev',
  incomplete: 'Neúplné',
  unranked: 'Bez pořadí',
  attempts: 'Pokusy: %{totals}',
  noGymnasts: 'V této kategorii zatím nejsou žádní závodníci',
  noTeams: 'V této soutěži zatím nejsou žádná družstva',
  chooseAnother: 'Vyberte nahoře jinou kategorii.',
  empty: {
    title: 'Zatím žádné pořadí',
    message: 'Objeví se zde, jakmile budou ve startovní listině závodníci.',
  },
  withheld: {
    title: 'Výsledky zveřejníme až při vyhlášení',
    message: 'Objeví se zde, jakmile je správce zveřejní.',
    adminNotice: 'Skryto do vyhlášení: diváci ani rozhodčí toto pořadí nevidí.',
  },
  team: {
    showDetails: 'Zobrazit započítané známky',
    rule: {
      one: 'Na každém nářadí se počítá nejlepší známka. Ostatní jsou přeškrtnuté.',
      few: 'Na každém nářadí se počítají %{count} nejlepší známky. Ostatní jsou přeškrtnuté.',
      other:
        'Na každém nářadí se počítá %{count} nejlepších známek. Ostatní jsou přeškrtnuté.',
    },
    hiddenMembers: 'Součty zahrnují i závodníky, kteří nejsou uvedeni.',
    dropped: '%{total}, nezapočítává se',
    penalty: 'Srážka družstva −%{penalty}',
  },
};
