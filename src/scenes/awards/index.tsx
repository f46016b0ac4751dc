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
import {LiveHeader} from 'scenes/shared/navigation/LiveHeader';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {ApparatusPicker} from 'scenes/shared/rankings/ApparatusPicker';
import {useStyles, useTheme} from 'theme';
import {AwardCard} from './AwardCard';
import {createStyles} from './styles';
import {useAwardsViewModel, type AwardsViewModel} from './useAwardsViewModel';

interface AwardsProps {
  viewModel: AwardsViewModel;
}

function StepControls({viewModel}: AwardsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const goBack = useGoBack();
  const {nextStep, previousStep} = viewModel;
  return (
    <Row gap="md">
      <IconButton
        icon={ChevronLeft}
        variant="secondary"
        label={t('awards.previousRank')}
        isDisabled={!previousStep}
        onPress={viewModel.showPreviousStep}
      />
      <Button
        variant={nextStep ? 'primary' : 'secondary'}
        label={
          nextStep
            ? t('awards.nextRank', {rank: nextStep.rank})
            : t('common.done')
        }
        onPress={() => (nextStep ? viewModel.showNextStep() : goBack?.())}
        style={styles.nextButton}
      />
    </Row>
  );
}

function AwardsContent({viewModel}: AwardsProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const isFirstStep = !viewModel.previousStep;
  if (viewModel.scope && !viewModel.query.data) {
    return <QueryFallback query={viewModel.query} />;
  }
  if (!viewModel.step) {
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
          options={viewModel.ranks.map(rank => ({
            value: rank,
            label: t('awards.startRank', {rank}),
          }))}
          value={viewModel.startRank}
          onChange={viewModel.selectStartRank}
        />
      )}
      {isFirstStep && !viewModel.isFinal && (
        <Banner tone="warning" message={t('awards.provisional')} />
      )}
      <AwardCard step={viewModel.step} />
      {!viewModel.nextStep && viewModel.scope?.category?.isHeldBack && (
        <Banner
          icon={EyeOff}
          message={t('rankings.withheld.adminNotice')}
          action={{
            label: t('results.holdBack.release'),
            isLoading: viewModel.isReleasing,
            onPress: viewModel.releaseResults,
          }}
        />
      )}
      {isWide && viewModel.hasKeyShortcuts && (
        <Text variant="caption" tone="secondary" align="center">
          {t('awards.keyboardHint')}
        </Text>
      )}
    </>
  );
}

export function AwardsScene(props: SceneProps<'Awards'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useAwardsViewModel(props);
  return (
    <Screen
      header={
        <LiveHeader
          title={t('awards.title')}
          subtitle={viewModel.scope?.name}
        />
      }
      footer={viewModel.step && <StepControls viewModel={viewModel} />}>
      {viewModel.scope && (
        <ApparatusPicker
          scope={viewModel.scope}
          value={viewModel.apparatusId}
          onChange={viewModel.selectApparatus}
        />
      )}
      <AwardsContent viewModel={viewModel} />
    </Screen>
  );
}
