import type {competitions as source} from '../en/competitions';
import type {Translation} from '../types';

export const competitions: Translation<typeof source> = {
  tabsLabel: 'Bereiche des Wettkampfs',
  tabs: {
    'start-list': 'Startliste',
    panels: 'Geräte & Kampfgerichte',
    access: 'Zugänge',
    progress: 'Fortschritt',
    results: 'Ergebnisse',
    export: 'Export',
  },
};
