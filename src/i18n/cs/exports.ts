import type {exportsMessages as source} from '../en/exports';
import type {Translation} from '../types';

export const exportsMessages: Translation<typeof source> = {
  exportResults: 'Exportovat výsledky',
  printPassSlips: 'Vytisknout lístky (PDF)',
  shareFailed:
    'Zařízení nedokázalo soubor uložit ani sdílet. Zkontrolujte volné místo a zkuste to znovu.',
};
