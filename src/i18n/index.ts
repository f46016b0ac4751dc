export {
  LANGUAGE_NAMES,
  LANGUAGES,
  resolveLanguage,
  type Language,
} from '@chalkmark/terms';
export {
  createTranslator,
  type Translate,
  type TranslationKey,
  type TranslationParams,
  type Translator,
} from './createTranslator';
export {I18nProvider, useTranslation} from './I18nProvider';
export {isTranslationKey} from './isTranslationKey';
export type {Translation} from './types';
