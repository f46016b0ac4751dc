import type {rankings as source} from '../en/rankings';
import type {Translation} from '../types';

export const rankings: Translation<typeof source> = {};
