import type {exportsErrors as source} from '../../en/errors/exports';
import type {Translation} from '../../types';

export const exportsErrors: Translation<typeof source> = {
  PASSWORD_OUTDATED:
    'Jeden z přístupů byl zrušen nebo dostal nové heslo. Vydejte nová hesla a vytiskněte lístky znovu.',
  NOTHING_TO_EXPORT: 'Pro tento výběr zatím není co exportovat.',
};
