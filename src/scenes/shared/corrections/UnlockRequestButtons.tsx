import type {RoutineKey} from '@chalkmark/scoring';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';
import {formatError} from 'scenes/shared/formatting/useErrorMessage';
import type {CorrectionDraft, FieldTarget} from './corrections';
import {useCorrectionMutation} from './useCorrectionMutation';

interface UnlockRequestButtonsProps extends FieldTarget {
  routineKey: RoutineKey;
  onCorrect: (draft: CorrectionDraft) => void;
}

/** Granting takes one press, because the judge is waiting and her request is the reason. */
export function UnlockRequestButtons({
  routineKey,
  field,
  entry,
  onCorrect,
}: UnlockRequestButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const mutation = useCorrectionMutation(routineKey);

  function grantRequest(): void {
    mutation.mutate(
      {
        correction: {kind: 'unlock', field, entry},
        reason: t('scoreDetail.reasons.judgeRequest'),
      },
      {onError: error => showToast(formatError(t, error), 'error')},
    );
  }

  return (
    <>
      <Button
        isCompact
        variant="ghost"
        label={t('scoreDetail.deny')}
        onPress={() => onCorrect({kind: 'deny', field, entry})}
      />
      <Button
        isCompact
        icon={LockOpen}
        label={t('scoreDetail.grant')}
        isLoading={mutation.isPending}
        onPress={grantRequest}
      />
    </>
  );
}
