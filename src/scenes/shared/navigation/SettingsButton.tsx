import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';

export function SettingsButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('shared.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
