import type {markEntry as source} from '../en/markEntry';
import type {Translation} from '../types';

export const markEntry: Translation<typeof source> = {};
