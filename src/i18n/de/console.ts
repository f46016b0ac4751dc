import type {consoleMessages as source} from '../en/console';
import type {Translation} from '../types';

export const consoleMessages: Translation<typeof source> = {};
