import type {startListImport as source} from '../en/startListImport';
import type {Translation} from '../types';

export const startListImport: Translation<typeof source> = {};
