import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {useAppSelector} from 'data/redux/store';
import {I18nProvider, resolveLanguage} from 'i18n';
import {useDevice} from 'platform/DeviceContext';

/** Provides the chosen language, or the device's if none is chosen. */
export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const device = useDevice();
  const language =
    useAppSelector(state => state.preferences.language) ??
    resolveLanguage(device.getLanguageTags());
  useEffect(() => device.setContentLanguage(language), [device, language]);
  return <I18nProvider language={language}>{children}</I18nProvider>;
}
