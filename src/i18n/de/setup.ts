import type {setup as source} from '../en/setup';
import type {Translation} from '../types';

export const setup: Translation<typeof source> = {
  name: 'Name',
  rename: 'Umbenennen',
  reorder: 'Reihenfolge ändern',
  moveUp: 'Nach oben: %{name}',
  moveDown: 'Nach unten: %{name}',
  deleteTitle: '„%{name}“ löschen?',
  allCategories: 'Alle Wettkampfklassen',
  appliesTo: 'Gilt für',
  searchGymnasts: 'Nummer, Name oder Verein',
  selectedCount: 'Ausgewählt: %{count}',
  selectListed: 'Angezeigte wählen',
  noCandidates: 'Es gibt niemanden zum Hinzufügen.',
  showMore: 'Weitere anzeigen (%{count})',
};
