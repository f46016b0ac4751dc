import type {setupErrors as source} from '../../en/errors/setup';
import type {Translation} from '../../types';

export const setupErrors: Translation<typeof source> = {};
