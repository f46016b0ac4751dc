import type {setupErrors as source} from '../../en/errors/setup';
import type {Translation} from '../../types';

export const setupErrors: Translation<typeof source> = {
  APPARATUS_HAS_MARKS: 'Nářadí %{name} už má známky, a proto ho nelze smazat.',
  LAST_E_FIELD:
    'V kategorii %{name} by nezůstal žádný rozhodčí E. Předejte toto pole jinému rozhodčímu.',
  CATEGORY_NOT_EMPTY:
    'V kategorii %{name} jsou ještě závodníci. Přesuňte je, nebo kategorii slučte s jinou.',
  SPLIT_PART_EMPTY:
    'Jedna z obou kategorií by zůstala prázdná. Zvolte jiný ročník.',
  ROUND_DATE_OUT_OF_RANGE: 'Zvolte jeden ze dnů závodu.',
  TOO_FEW_SQUADS:
    'Tyto kategorie cvičí na různém nářadí. Nejmenší možný počet skupin: %{minimum}.',
  TEAM_MEMBER_INELIGIBLE:
    'Číslo %{startNo} nepatří do žádné kategorie této soutěže družstev.',
};
