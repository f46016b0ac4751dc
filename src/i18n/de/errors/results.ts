import type {resultsErrors as source} from '../../en/errors/results';
import type {Translation} from '../../types';

export const resultsErrors: Translation<typeof source> = {};
