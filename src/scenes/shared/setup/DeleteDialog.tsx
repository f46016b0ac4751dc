import type {ReactElement} from 'react';
import {useTranslation} from 'i18n';
import type {ProgramRequest} from 'scenes/shared/program/useProgramMutation';
import {ConfirmChangeDialog} from './ConfirmChangeDialog';

interface DeleteDialogProps {
  name: string;
  message: string;
  request: ProgramRequest;
  onClose: () => void;
}

export function DeleteDialog({
  name,
  ...dialogProps
}: DeleteDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmChangeDialog
      {...dialogProps}
      isDestructive
      title={t('setup.deleteTitle', {name})}
      confirmLabel={t('common.delete')}
    />
  );
}
