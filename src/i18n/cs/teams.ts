import type {teams as source} from '../en/teams';
import type {Translation} from '../types';

export const teams: Translation<typeof source> = {};
