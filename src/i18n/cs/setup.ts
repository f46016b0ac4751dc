import type {setup as source} from '../en/setup';
import type {Translation} from '../types';

export const setup: Translation<typeof source> = {
  name: 'Název',
  rename: 'Přejmenovat',
  reorder: 'Změnit pořadí',
  moveUp: 'Posunout výš: %{name}',
  moveDown: 'Posunout níž: %{name}',
  deleteTitle: 'Smazat „%{name}“?',
  allCategories: 'Všechny kategorie',
  appliesTo: 'Platí pro',
  searchGymnasts: 'Číslo, jméno nebo oddíl',
  selectedCount: 'Vybráno: %{count}',
  selectListed: 'Vybrat zobrazené',
  noCandidates: 'Není koho přidat.',
  showMore: 'Zobrazit další (%{count})',
};
