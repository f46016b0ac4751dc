import type {shared as source} from '../en/shared';
import type {Translation} from '../types';

export const shared: Translation<typeof source> = {
  settings: 'Nastavení',
  stale: 'Offline – údaje nemusí být aktuální. Obnovuje se spojení…',
  competitionNotFound: {
    title: 'Závod nenalezen',
    message: 'Odkaz není úplný, nebo byl závod smazán či patří jinému oddílu.',
    action: 'Zobrazit moje závody',
  },
  scrollHint: 'Další sloupce zobrazíte posunutím do strany',
  ruleImpact: {
    title: 'Změnit pravidla?',
    confirm: 'Provést změnu',
    change: '%{before} → %{after}',
    more: 'a další (%{count})',
    wrongSetup: 'Chybné nastavení',
    juryDecision: 'Rozhodnutí jury',
    scoreCount: {
      zero: 'Žádná výsledná známka se nezmění',
      one: 'Změní se %{count} výsledná známka',
      few: 'Změní se %{count} výsledné známky',
      other: 'Změní se %{count} výsledných známek',
    },
    rankCount: {
      zero: 'Žádné umístění ani součet se nezmění',
      one: 'Změní se %{count} umístění nebo součet',
      few: 'Změní se %{count} umístění nebo součty',
      other: 'Změní se %{count} umístění nebo součtů',
    },
  },
};
