import type {setupErrors as source} from '../../en/errors/setup';
import type {Translation} from '../../types';

export const setupErrors: Translation<typeof source> = {
  APPARATUS_HAS_MARKS:
    'Für %{name} gibt es schon Wertungen. Das Gerät kann nicht gelöscht werden.',
  LAST_E_FIELD:
    'In %{name} bliebe kein E-Kampfrichter übrig. Geben Sie das Feld stattdessen an jemand anderen weiter.',
  CATEGORY_NOT_EMPTY:
    '%{name} hat noch Turner/innen. Verschieben Sie sie, oder legen Sie die Wettkampfklasse mit einer anderen zusammen.',
  SPLIT_PART_EMPTY:
    'Eine der beiden Wettkampfklassen bliebe leer. Wählen Sie einen anderen Jahrgang.',
  ROUND_DATE_OUT_OF_RANGE: 'Wählen Sie einen der Wettkampftage.',
  TOO_FEW_SQUADS:
    'Diese Wettkampfklassen turnen an verschiedenen Geräten. Bilden Sie mindestens %{minimum} Riegen.',
  TEAM_MEMBER_INELIGIBLE:
    'Nummer %{startNo} gehört zu keiner Wettkampfklasse dieser Mannschaftswertung.',
};
