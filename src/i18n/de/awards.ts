import type {awards as source} from '../en/awards';
import type {Translation} from '../types';

export const awards: Translation<typeof source> = {};
