import type {competitions as source} from '../en/competitions';
import type {Translation} from '../types';

export const competitions: Translation<typeof source> = {};
