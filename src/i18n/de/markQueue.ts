import type {markQueue as source} from '../en/markQueue';
import type {Translation} from '../types';

export const markQueue: Translation<typeof source> = {};
