import type {RoutineKey} from '@chalkmark/scoring';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import type {ButtonProps} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Dialog} from 'components/Dialog';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import type {CategoryProgress} from './categoryProgress';
import {RoutineLink, UnfinishedRoutines} from './UnfinishedRoutines';
import {
  useFinaliseViewModel,
  type FinaliseViewModel,
} from './useFinaliseViewModel';

const MAX_LISTED_ROUTINE_COUNT = 40;

interface FinaliseDialogProps {
  progress: CategoryProgress;
  onOpenRoutine: (key: RoutineKey) => void;
  onClose: () => void;
}

function FinaliseWarnings({
  viewModel,
  onOpenRoutine,
}: Pick<FinaliseDialogProps, 'onOpenRoutine'> & {
  viewModel: FinaliseViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {apparatusById} = useProgram();
  if (viewModel.pendingQuery) {
    return <QueryFallback query={viewModel.pendingQuery} />;
  }
  return (
    <>
      {viewModel.unlockRequests.length > 0 && (
        <Banner tone="warning" message={t('results.finalise.unlockRequests')} />
      )}
      {viewModel.unlockRequests.map(request => (
        <RoutineLink
          key={request.id}
          routine={request}
          trailing={<Text variant="strong">{request.field}</Text>}
          onOpenRoutine={onOpenRoutine}
        />
      ))}
      {viewModel.offlinePasses.length > 0 && (
        <Banner tone="warning" message={t('results.finalise.offlineJudges')} />
      )}
      {viewModel.offlinePasses.map(pass => (
        <ListRow
          key={pass.id}
          variant="plain"
          icon={WifiOff}
          title={pass.label}
          subtitle={`${apparatusById.get(pass.apparatusId ?? '')?.name} · ${pass.fields.join(' ')}`}
        />
      ))}
    </>
  );
}

/** Lists what blocks the category or, once nothing does, what finalising it would reject. */
export function FinaliseDialog({
  progress: {category, unfinishedRoutines},
  onOpenRoutine,
  onClose,
}: FinaliseDialogProps): ReactElement {
  const {t} = useTranslation();
  const viewModel = useFinaliseViewModel(category, onClose);
  const isBlocked = unfinishedRoutines.length > 0;
  const unlistedCount = unfinishedRoutines.length - MAX_LISTED_ROUTINE_COUNT;
  const notStartedCount = unfinishedRoutines.filter(
    ({cause}) => cause === 'notStarted',
  ).length;
  const primaryAction: ButtonProps =
    notStartedCount > 0
      ? {
          label: t('results.didNotStart.action'),
          variant: 'secondary',
          onPress: () => viewModel.setIsConfirmingDidNotStart(true),
        }
      : {
          label: t('results.finalise.action'),
          isDisabled: isBlocked || viewModel.pendingQuery !== undefined,
          isLoading: viewModel.isSaving,
          onPress: viewModel.finaliseCategory,
        };
  return (
    <Dialog
      title={t(
        isBlocked ? 'results.unfinished.title' : 'results.finalise.title',
      )}
      subtitle={category.name}
      primaryAction={primaryAction}
      error={viewModel.isConfirmingDidNotStart ? null : viewModel.errorMessage}
      onClose={onClose}>
      <Text>
        {isBlocked
          ? t('results.unfinished.message', {count: unfinishedRoutines.length})
          : t('results.finalise.message')}
      </Text>
      {isBlocked ? (
        <UnfinishedRoutines
          routines={unfinishedRoutines.slice(0, MAX_LISTED_ROUTINE_COUNT)}
          onOpenRoutine={onOpenRoutine}
        />
      ) : (
        <FinaliseWarnings viewModel={viewModel} onOpenRoutine={onOpenRoutine} />
      )}
      {unlistedCount > 0 && (
        <Text tone="secondary">
          {t('results.unfinished.more', {count: unlistedCount})}
        </Text>
      )}
      {viewModel.isConfirmingDidNotStart && (
        <ConfirmDialog
          title={t('results.didNotStart.title')}
          subtitle={category.name}
          message={t('results.didNotStart.message', {count: notStartedCount})}
          confirmLabel={t('results.didNotStart.confirm')}
          isDestructive
          isLoading={viewModel.isSaving}
          error={viewModel.errorMessage}
          onConfirm={viewModel.setRemainingDidNotStart}
          onClose={() => viewModel.setIsConfirmingDidNotStart(false)}>
          <FinaliseWarnings
            viewModel={viewModel}
            onOpenRoutine={onOpenRoutine}
          />
        </ConfirmDialog>
      )}
    </Dialog>
  );
}
