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
import {useProgram} from 'scenes/shared/ProgramProvider';
import {QueryFallback} from 'scenes/shared/QueryFallback';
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
  model,
  onOpenRoutine,
}: Pick<FinaliseDialogProps, 'onOpenRoutine'> & {
  model: FinaliseViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {apparatusById} = useProgram();
  if (model.pendingQuery) {
    return <QueryFallback query={model.pendingQuery} />;
  }
  return (
    <>
      {model.unlockRequests.length > 0 && (
        <Banner tone="warning" message={t('results.finalise.unlockRequests')} />
      )}
      {model.unlockRequests.map(request => (
        <RoutineLink
          key={request.id}
          routine={request}
          trailing={<Text variant="strong">{request.field}</Text>}
          onOpenRoutine={onOpenRoutine}
        />
      ))}
      {model.offlinePasses.length > 0 && (
        <Banner tone="warning" message={t('results.finalise.offlineJudges')} />
      )}
      {model.offlinePasses.map(pass => (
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
  const model = useFinaliseViewModel(category, onClose);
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
          onPress: () => model.setIsConfirmingDidNotStart(true),
        }
      : {
          label: t('results.finalise.action'),
          isDisabled: isBlocked || model.pendingQuery !== undefined,
          isLoading: model.isSaving,
          onPress: model.finaliseCategory,
        };
  return (
    <Dialog
      title={t(
        isBlocked ? 'results.unfinished.title' : 'results.finalise.title',
      )}
      subtitle={category.name}
      primaryAction={primaryAction}
      error={model.isConfirmingDidNotStart ? null : model.errorMessage}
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
        <FinaliseWarnings model={model} onOpenRoutine={onOpenRoutine} />
      )}
      {unlistedCount > 0 && (
        <Text tone="secondary">
          {t('results.unfinished.more', {count: unlistedCount})}
        </Text>
      )}
      {model.isConfirmingDidNotStart && (
        <ConfirmDialog
          title={t('results.didNotStart.title')}
          subtitle={category.name}
          message={t('results.didNotStart.message', {count: notStartedCount})}
          confirmLabel={t('results.didNotStart.confirm')}
          isDestructive
          isLoading={model.isSaving}
          error={model.errorMessage}
          onConfirm={model.setRemainingDidNotStart}
          onClose={() => model.setIsConfirmingDidNotStart(false)}>
          <FinaliseWarnings model={model} onOpenRoutine={onOpenRoutine} />
        </ConfirmDialog>
      )}
    </Dialog>
  );
}
