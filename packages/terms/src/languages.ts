import {LANGUAGES} from '@chalkmark/contract';

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  cs: 'Čeština',
  de: 'Deutsch',
};

function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Returns the first supported language in `languageTags` (BCP 47, most preferred first), or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return (
    languageTags
      .map(tag => tag.toLowerCase().split(/[-_]/)[0])
      .find(isLanguage) ?? 'en'
  );
}
