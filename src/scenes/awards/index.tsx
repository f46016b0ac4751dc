import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Medal from 'lucide-react-native/icons/medal';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Select} from 'components/Select';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {LiveHeader} from 'scenes/shared/LiveHeader';
import {QueryFallback} from 'scenes/shared/QueryFallback';
import {ApparatusPicker} from 'scenes/shared/rankings/ApparatusPicker';
import {useGoBack} from 'scenes/shared/useGoBack';
import {useStyles, useTheme} from 'theme';
import {AwardCard} from './AwardCard';
import {createStyles} from './styles';
import {useAwardsViewModel, type AwardsViewModel} from './useAwardsViewModel';

interface AwardsProps {
  model: AwardsViewModel;
}

function StepControls({model}: AwardsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  const {nextStep, previousStep} = model;
  return (
    <Row gap="md">
      <IconButton
        icon={ChevronLeft}
        variant="secondary"
        label={t('awards.previousRank')}
        isDisabled={!previousStep}
        onPress={model.showPreviousStep}
      />
      <Button
        variant={nextStep ? 'primary' : 'secondary'}
        label={
          nextStep
            ? t('awards.nextRank', {rank: nextStep.rank})
            : t('common.done')
        }
        onPress={() => (nextStep ? model.showNextStep() : goBack?.())}
        style={styles.nextButton}
      />
    </Row>
  );
}

function AwardsContent({model}: AwardsProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const isFirstStep = !model.previousStep;
  if (model.scope && !model.query.data) {
    return <QueryFallback query={model.query} />;
  }
  if (!model.step) {
    return (
      <EmptyState
        icon={Medal}
        title={t('awards.empty.title')}
        message={t('awards.empty.message')}
      />
    );
  }
  return (
    <>
      {isFirstStep && (
        <Select
          label={t('awards.startFrom')}
          isLabelHidden
          options={model.ranks.map(rank => ({
            value: rank,
            label: t('awards.startRank', {rank}),
          }))}
          value={model.startRank}
          onChange={model.selectStartRank}
        />
      )}
      {isFirstStep && !model.isFinal && (
        <Banner tone="warning" message={t('awards.provisional')} />
      )}
      <AwardCard step={model.step} />
      {!model.nextStep && model.scope?.category?.isHeldBack && (
        <Banner
          icon={EyeOff}
          message={t('rankings.withheld.adminNotice')}
          action={{
            label: t('results.holdBack.release'),
            isLoading: model.isReleasing,
            onPress: model.releaseResults,
          }}
        />
      )}
      {isWide && model.hasKeyShortcuts && (
        <Text variant="caption" tone="secondary" align="center">
          {t('awards.keyboardHint')}
        </Text>
      )}
    </>
  );
}

export function AwardsScene(props: SceneProps<'Awards'>): ReactElement {
  const {t} = useTranslation();
  const model = useAwardsViewModel(props);
  return (
    <Screen
      header={
        <LiveHeader title={t('awards.title')} subtitle={model.scope?.name} />
      }
      footer={model.step && <StepControls model={model} />}>
      {model.scope && (
        <ApparatusPicker
          scope={model.scope}
          value={model.apparatusId}
          onChange={model.selectApparatus}
        />
      )}
      <AwardsContent model={model} />
    </Screen>
  );
}
