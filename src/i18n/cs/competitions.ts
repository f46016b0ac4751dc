import type {competitions as source} from '../en/competitions';
import type {Translation} from '../types';

export const competitions: Translation<typeof source> = {
  tabsLabel: 'Části závodu',
  tabs: {
    'start-list': 'Startovní listina',
    panels: 'Nářadí a rozhodčí',
    access: 'Přístupy',
    progress: 'Průběh',
    results: 'Výsledky',
    export: 'Export',
  },
};
