import type {progress as source} from '../en/progress';
import type {Translation} from '../types';

export const progress: Translation<typeof source> = {};
