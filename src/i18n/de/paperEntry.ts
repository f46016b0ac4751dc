import type {paperEntry as source} from '../en/paperEntry';
import type {Translation} from '../types';

export const paperEntry: Translation<typeof source> = {};
