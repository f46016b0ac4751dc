import type {panels as source} from '../en/panels';
import type {Translation} from '../types';

export const panels: Translation<typeof source> = {};
