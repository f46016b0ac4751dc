import {MAX_REASON_LENGTH} from '@chalkmark/contract';
import {useState, type ReactElement} from 'react';
import {ChipGroup} from 'components/ChipGroup';
import {Dialog, type DialogProps} from 'components/Dialog';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {useTranslation} from 'i18n';

interface ReasonDialogProps extends Pick<
  DialogProps,
  'children' | 'error' | 'isDirty' | 'onClose' | 'subtitle' | 'title'
> {
  message?: string;
  /** Translated reasons that fill the field with one tap. */
  commonReasons?: readonly string[];
  /** Defaults to "Save". */
  confirmLabel?: string;
  /** Receives the trimmed, non-empty reason. */
  onConfirm: (reason: string) => void;
  /** Set it to false while the inputs in `children` are incomplete. */
  canConfirm?: boolean;
  isDestructive?: boolean;
  isLoading?: boolean;
}

/** Mount it only while it is open, so that each use starts with an empty reason. */
export function ReasonDialog({
  message,
  commonReasons = [],
  confirmLabel,
  onConfirm,
  canConfirm = true,
  isDestructive = false,
  isDirty = false,
  isLoading = false,
  children,
  ...dialogProps
}: ReasonDialogProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const reason = text.trim();
  const isComplete = canConfirm && reason !== '';
  const hasTypedReason = reason !== '' && !commonReasons.includes(reason);

  function submitReason(): void {
    if (isComplete && !isLoading) {
      onConfirm(reason);
    }
  }

  return (
    <Dialog
      {...dialogProps}
      isDirty={isDirty || hasTypedReason}
      primaryAction={{
        label: confirmLabel ?? t('common.save'),
        variant: isDestructive ? 'danger' : 'primary',
        isDisabled: !isComplete,
        isLoading,
        onPress: submitReason,
      }}>
      {message ? <Text tone="neutral">{message}</Text> : null}
      {children}
      <TextField
        label={t('common.reason.label')}
        hint={t('common.reason.hint')}
        value={text}
        onChange={setText}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submitReason}
      />
      {commonReasons.length > 0 && (
        <ChipGroup
          label={t('common.reason.suggestions')}
          isLabelHidden
          options={commonReasons.map(value => ({value, label: value}))}
          value={reason}
          onChange={setText}
        />
      )}
    </Dialog>
  );
}
