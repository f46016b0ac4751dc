import type {startListErrors as source} from '../../en/errors/startList';
import type {Translation} from '../../types';

export const startListErrors: Translation<typeof source> = {};
