import type {audit as source} from '../en/audit';
import type {Translation} from '../types';

export const audit: Translation<typeof source> = {};
