import type {ReactElement} from 'react';
import {Dialog, type DialogProps} from 'components/Dialog';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';

export interface ConfirmDialogProps extends Pick<
  DialogProps,
  'children' | 'error' | 'isVisible' | 'onClose' | 'subtitle' | 'title'
> {
  /** States the consequence of the action. */
  message?: string;
  /** Names the action, such as "Delete gymnast". */
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      width="narrow"
      primaryAction={{
        label: confirmLabel,
        variant: isDestructive ? 'danger' : 'primary',
        isLoading,
        onPress: onConfirm,
      }}
      secondaryAction={{
        label: cancelLabel ?? t('common.cancel'),
        onPress: dialogProps.onClose,
      }}>
      {message ? <Text tone="neutral">{message}</Text> : null}
      {children}
    </Dialog>
  );
}
