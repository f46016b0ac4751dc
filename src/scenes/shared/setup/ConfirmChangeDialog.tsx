import type {ReactElement} from 'react';
import {ConfirmDialog, type ConfirmDialogProps} from 'components/ConfirmDialog';
import {RuleImpactDialog} from 'scenes/shared/program/RuleImpactDialog';
import {
  useProgramMutation,
  type ProgramRequest,
} from 'scenes/shared/program/useProgramMutation';

interface ConfirmChangeDialogProps extends Pick<
  ConfirmDialogProps,
  'confirmLabel' | 'isDestructive' | 'message' | 'onClose' | 'title'
> {
  request: ProgramRequest;
}

/** Sends `request` once the user confirms it. */
export function ConfirmChangeDialog({
  request,
  ...dialogProps
}: ConfirmChangeDialogProps): ReactElement {
  const mutation = useProgramMutation();
  return (
    <ConfirmDialog
      {...dialogProps}
      error={mutation.errorMessage}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.submit(request, dialogProps.onClose)}>
      <RuleImpactDialog mutation={mutation} />
    </ConfirmDialog>
  );
}
