import type {exportsMessages as source} from '../en/exports';
import type {Translation} from '../types';

export const exportsMessages: Translation<typeof source> = {
  exportResults: 'Ergebnisse exportieren',
  printPassSlips: 'Zugangszettel drucken (PDF)',
  shareFailed:
    'Die Datei konnte nicht gespeichert oder geteilt werden. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
};
