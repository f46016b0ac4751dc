import type {signIn as source} from '../en/signIn';
import type {Translation} from '../types';

export const signIn: Translation<typeof source> = {};
