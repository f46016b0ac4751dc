import type {judgeReport as source} from '../en/judgeReport';
import type {Translation} from '../types';

export const judgeReport: Translation<typeof source> = {};
