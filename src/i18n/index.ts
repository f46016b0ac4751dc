export {LANGUAGE_NAMES, resolveLanguage, type Language} from '@chalkmark/terms';
export {
  createTranslator,
  type Translate,
  type TranslationKey,
  type Translator,
} from './createTranslator';
export {I18nProvider, useTranslation} from './I18nProvider';
export {isTranslationKey} from './isTranslationKey';
