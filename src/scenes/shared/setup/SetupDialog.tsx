import type {ReactElement} from 'react';
import {Dialog, type DialogProps} from 'components/Dialog';
import {useTranslation} from 'i18n';
import {RuleImpactDialog} from 'scenes/shared/program/RuleImpactDialog';
import type {ProgramMutation} from 'scenes/shared/program/useProgramMutation';

interface SetupDialogProps extends Omit<
  DialogProps,
  'error' | 'primaryAction'
> {
  mutation: ProgramMutation;
  /** Defaults to "Save". */
  submitLabel?: string;
  canSubmit?: boolean;
  onSubmit: () => void;
}

/** A dialog that saves one change to the set-up, shows its error, and asks for a reason if the server needs one. */
export function SetupDialog({
  mutation,
  submitLabel,
  canSubmit = true,
  onSubmit,
  children,
  ...dialogProps
}: SetupDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      error={mutation.errorMessage}
      primaryAction={{
        label: submitLabel ?? t('common.save'),
        isLoading: mutation.isPending,
        isDisabled: !canSubmit,
        onPress: onSubmit,
      }}>
      {children}
      <RuleImpactDialog mutation={mutation} />
    </Dialog>
  );
}
