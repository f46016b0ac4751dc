import type {schedule as source} from '../en/schedule';
import type {Translation} from '../types';

export const schedule: Translation<typeof source> = {};
