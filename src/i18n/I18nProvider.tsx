import type {Language} from '@chalkmark/terms';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {createTranslator, type Translator} from './createTranslator';

const I18nContext = createContext<Translator | null>(null);

export function I18nProvider({
  language,
  children,
}: PropsWithChildren<{language: Language}>): ReactElement {
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nContext value={translator}>{children}</I18nContext>;
}

export function useTranslation(): Translator {
  const translator = useContext(I18nContext);
  if (!translator) {
    throw new Error('useTranslation requires an I18nProvider ancestor');
  }
  return translator;
}
