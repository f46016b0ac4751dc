import type {hall as source} from '../en/hall';
import type {Translation} from '../types';

export const hall: Translation<typeof source> = {};
