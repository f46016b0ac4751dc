import type {competitionsErrors as source} from '../../en/errors/competitions';
import type {Translation} from '../../types';

export const competitionsErrors: Translation<typeof source> = {};
