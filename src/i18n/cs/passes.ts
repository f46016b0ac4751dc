import type {passes as source} from '../en/passes';
import type {Translation} from '../types';

export const passes: Translation<typeof source> = {};
