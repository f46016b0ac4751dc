import type {exportsMessages as source} from '../en/exports';
import type {Translation} from '../types';

export const exportsMessages: Translation<typeof source> = {};
