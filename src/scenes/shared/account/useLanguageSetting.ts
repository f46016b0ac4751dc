import {LANGUAGES} from '@chalkmark/contract';
import type {Option} from 'components/types';
import {setLanguage} from 'data/redux/preferencesSlice';
import {LANGUAGE_NAMES, useTranslation, type Language} from 'i18n';
import {useClient} from 'services/ClientProvider';

const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

interface LanguageSetting {
  options: Option<Language>[];
  value: Language;
  onChange(language: Language): void;
}

/** Returns the props of an input that chooses the app's language. */
export function useLanguageSetting(): LanguageSetting {
  const {store} = useClient();
  return {
    options: LANGUAGE_OPTIONS,
    value: useTranslation().language,
    onChange: language => store.dispatch(setLanguage(language)),
  };
}
