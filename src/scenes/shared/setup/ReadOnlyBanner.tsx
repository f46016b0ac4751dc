import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useTranslation} from 'i18n';
import {useIsEditable} from './useIsEditable';

export function ReadOnlyBanner(): ReactElement | null {
  const {t} = useTranslation();
  const isEditable = useIsEditable();
  return isEditable ? null : (
    <Banner icon={Lock} message={t('errors.COMPETITION_READ_ONLY')} />
  );
}
