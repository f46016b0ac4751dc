import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flag from 'lucide-react-native/icons/flag';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ErrorBanner} from 'components/ErrorBanner';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {
  useJudging,
  type SlotField,
} from 'scenes/shared/judging/JudgingProvider';
import {
  findExcessiveSpread,
  listMissingFields,
  type RoutineView,
} from 'scenes/shared/judging/routineView';
import {useUnlockMutation} from 'scenes/shared/judging/useUnlockMutation';
import {useOpenScoreDetail} from 'scenes/shared/navigation/useOpenScoreDetail';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {ScorePreview} from './ScorePreview';
import type {MarkEntryViewModel} from './useMarkEntryViewModel';

function UnlockRequestButton({
  slotField,
}: {
  slotField: SlotField;
}): ReactElement {
  const {t} = useTranslation();
  const {mutate, isPending, error} = useUnlockMutation(slotField);
  const errorMessage = useErrorMessage(error);
  if (slotField.unlockRequest === 'open') {
    return <Banner tone="warning" message={t('markEntry.unlockRequested')} />;
  }
  const message =
    errorMessage ??
    (slotField.unlockRequest === 'denied' && t('markEntry.unlockDenied'));
  return (
    <>
      <ErrorBanner message={message} />
      <Button
        icon={LockOpen}
        label={t('markEntry.requestUnlock')}
        isLoading={isPending}
        onPress={() => mutate('requestUnlock')}
      />
    </>
  );
}

interface LockedActionsProps {
  view: RoutineView;
  viewModel: MarkEntryViewModel;
  onContinue: () => void;
}

/** Takes the keypad's position while the active field cannot be edited. */
export function LockedActions({
  view,
  viewModel,
  onContinue,
}: LockedActionsProps): ReactElement {
  const {t, formatMark} = useTranslation();
  const navigation = useSceneNavigation();
  const openScoreDetail = useOpenScoreDetail();
  const {competition} = useProgram();
  const isPanelHead = useJudging().pass.role === 'panelHead';
  const {activeField, drafts, nextField, previewScore} = viewModel;
  const missingFields = listMissingFields(view);
  const spread = isPanelHead
    ? findExcessiveSpread(view, competition.spreadThreshold)
    : null;
  const unfinishedField = nextField ?? drafts[0]?.field;
  return (
    <Stack gap="sm">
      {!activeField && !isPanelHead && (
        <Banner message={t('errors.FIELD_NOT_IN_PANEL')} />
      )}
      {previewScore && <ScorePreview score={previewScore} />}
      {isPanelHead && missingFields.length > 0 && (
        <Banner
          message={t('console.missingFields', {
            fields: missingFields.join(', '),
          })}
        />
      )}
      {spread !== null && (
        <Banner
          tone="warning"
          icon={Flag}
          message={t('console.spread', {spread: formatMark(spread)})}
        />
      )}
      {activeField?.state === 'sent' && !isPanelHead && (
        <UnlockRequestButton
          key={activeField.field}
          slotField={{...activeField, slot: view.slot}}
        />
      )}
      {activeField?.state === 'sent' && isPanelHead && (
        <Button
          icon={LockOpen}
          label={t('markEntry.unlockInScoreDetail')}
          onPress={() => openScoreDetail(view.slot.key)}
        />
      )}
      {activeField?.storedMark && (
        <Button
          label={t('markQueue.title')}
          onPress={() => navigation.navigate('MarkQueue')}
        />
      )}
      <Button
        variant="primary"
        icon={ArrowRight}
        label={t('common.continue')}
        onPress={
          unfinishedField
            ? () => viewModel.selectField(unfinishedField)
            : onContinue
        }
      />
    </Stack>
  );
}
