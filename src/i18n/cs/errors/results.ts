import type {resultsErrors as source} from '../../en/errors/results';
import type {Translation} from '../../types';

export const resultsErrors: Translation<typeof source> = {
  CATEGORY_UNFINISHED:
    'Některé sestavy v této kategorii nejsou dokončené nebo jsou v šetření. Nejprve je dokončete, nebo je označte jako nenastoupené.',
};
