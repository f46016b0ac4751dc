import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Replaces the dialog's footer. It is not a second modal, because iOS cannot reliably dismiss two at once. */
export function DiscardPrompt({
  onDiscard,
  onCancel,
}: DiscardPromptProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.footer}>
      <Banner
        tone="warning"
        title={t('common.discard.title')}
        message={t('common.discard.message')}
      />
      <View style={styles.buttons}>
        <Button
          label={t('common.discard.cancel')}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          variant="danger"
          label={t('common.discard.confirm')}
          onPress={onDiscard}
          style={styles.button}
        />
      </View>
    </View>
  );
}
