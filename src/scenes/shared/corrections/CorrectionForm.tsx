import type {RoutineKey} from '@chalkmark/scoring';
import type {ReactElement, ReactNode} from 'react';
import {ReasonDialog} from 'components/ReasonDialog';
import {useTranslation} from 'i18n';
import {getErrorCode} from 'repositories/AppError';
import {formatRoutineLabel} from 'scenes/shared/formatting/formatRoutine';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import type {Correction, CorrectionDraft} from './corrections';
import {isCorrectable} from './isCorrectable';
import {UncorrectableBanner} from './UncorrectableBanner';
import {useCorrectionMutation} from './useCorrectionMutation';

const COMMON_REASONS = {
  unlock: ['typo', 'wrongGymnast', 'judgeRequest'],
  deny: ['markCorrect', 'tooLate'],
  void: ['wrongGymnast', 'typo', 'juryDecision'],
  enter: ['typo', 'paperSlip', 'deviceFailed', 'judgeRequest', 'juryDecision'],
  move: ['wrongGymnast', 'orderChanged'],
  swap: ['orderChanged', 'wrongGymnast'],
  zero: ['invalidRoutine', 'juryDecision'],
  didNotStart: ['injury', 'absent'],
  judged: ['mistake', 'juryDecision'],
  dispute: ['dInquiry', 'nsInquiry', 'wrongGymnast'],
  upheld: ['scoreCorrected', 'juryDecision'],
  rejected: ['markCorrect', 'tooLate', 'juryDecision'],
} as const;

export interface CorrectionDialogProps<Draft = CorrectionDraft> {
  routineKey: RoutineKey;
  draft: Draft;
  onClose: () => void;
}

interface CorrectionFormProps extends CorrectionDialogProps {
  /** Null while the inputs in `children` are incomplete. */
  correction: Correction | null;
  isDirty?: boolean;
  children?: ReactNode;
}

export function CorrectionForm({
  routineKey,
  draft,
  correction,
  isDirty,
  onClose,
  children,
}: CorrectionFormProps): ReactElement {
  const {t} = useTranslation();
  const program = useProgram();
  const mutation = useCorrectionMutation(routineKey);
  const errorMessage = useErrorMessage(mutation.error);
  // The usual sentence for this code refers the reader to the administrator.
  const isFieldTaken = getErrorCode(mutation.error) === 'ALREADY_SUBMITTED';
  const field = 'field' in draft ? draft.field : '';

  function submitCorrection(reason: string): void {
    if (correction) {
      mutation.mutate({correction, reason}, {onSuccess: onClose});
    }
  }

  return (
    <ReasonDialog
      title={t(`scoreDetail.dialogs.${draft.kind}.title`, {field})}
      subtitle={formatRoutineLabel(t, program, routineKey)}
      message={t(`scoreDetail.dialogs.${draft.kind}.message`)}
      commonReasons={COMMON_REASONS[draft.kind].map(reason =>
        t(`scoreDetail.reasons.${reason}`),
      )}
      canConfirm={
        correction !== null && isCorrectable(program, routineKey.gymnastId)
      }
      isDirty={isDirty}
      isLoading={mutation.isPending}
      error={isFieldTaken ? t('errors.REVISION_OUTDATED') : errorMessage}
      onConfirm={submitCorrection}
      onClose={onClose}>
      <UncorrectableBanner gymnastId={routineKey.gymnastId} />
      {children}
    </ReasonDialog>
  );
}
