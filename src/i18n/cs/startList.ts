import type {startList as source} from '../en/startList';
import type {Translation} from '../types';

export const startList: Translation<typeof source> = {};
