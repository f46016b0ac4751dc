import type {resultsErrors as source} from '../../en/errors/results';
import type {Translation} from '../../types';

export const resultsErrors: Translation<typeof source> = {
  CATEGORY_UNFINISHED:
    'Einige Übungen dieser Wettkampfklasse sind noch offen oder in Prüfung. Schließen Sie sie zuerst ab oder markieren Sie sie als nicht angetreten.',
};
