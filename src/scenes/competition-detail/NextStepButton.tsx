import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {SetupStep} from './useCompetitionDetailViewModel';

export function NextStepButton({
  step,
  onPress,
}: {
  step: SetupStep;
  /** Omitted while the step's tab is open. */
  onPress?(): void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const texts = (
    <Stack gap="none" isFlexible>
      <Text variant="overline" tone="accent">
        {t('competitions.nextStep')}
      </Text>
      <Text variant="strong">{t(`competitions.steps.${step}`)}</Text>
    </Stack>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.nextStep}>
      {texts}
      <Icon icon={ArrowRight} />
    </Touchable>
  ) : (
    <View style={styles.nextStep}>{texts}</View>
  );
}
