import type {scoreDetail as source} from '../en/scoreDetail';
import type {Translation} from '../types';

export const scoreDetail: Translation<typeof source> = {};
