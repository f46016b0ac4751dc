import Globe from 'lucide-react-native/icons/globe';
import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {SelectDialog} from 'components/Select';
import {LANGUAGE_NAMES, useTranslation} from 'i18n';
import {useLanguageSetting} from 'scenes/shared/account/useLanguageSetting';

export function LanguageButton(): ReactElement {
  const {t} = useTranslation();
  const setting = useLanguageSetting();
  const [isOpen, setIsOpen] = useState(false);
  const name = LANGUAGE_NAMES[setting.value];
  return (
    <>
      <Button
        isCompact
        icon={Globe}
        label={name}
        aria-label={t('signIn.languageNamed', {name})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectDialog
          {...setting}
          title={t('signIn.language')}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
