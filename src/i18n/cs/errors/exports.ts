import type {exportsErrors as source} from '../../en/errors/exports';
import type {Translation} from '../../types';

export const exportsErrors: Translation<typeof source> = {
  NOTHING_TO_EXPORT: 'Pro tento výběr zatím není co exportovat.',
};
