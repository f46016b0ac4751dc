import type {errors as source} from '../en/errors';
import type {Translation} from '../types';

export const errors: Translation<typeof source> = {};
