import type {accountsErrors as source} from '../../en/errors/accounts';
import type {Translation} from '../../types';

export const accountsErrors: Translation<typeof source> = {};
