import type {categories as source} from '../en/categories';
import type {Translation} from '../types';

export const categories: Translation<typeof source> = {};
