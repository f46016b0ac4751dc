import type {Gymnast, Program} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {
  useProgramMutation,
  type ProgramRequest,
} from 'scenes/shared/program/useProgramMutation';

export type Removal = 'withdraw' | 'delete' | 'erase';

interface GymnastRemovalDialogProps {
  removal: Removal;
  gymnast: Gymnast;
  onClose: () => void;
}

function createRemovalRequest(
  removal: Removal,
  gymnastId: string,
): ProgramRequest {
  return ({repositories, competitionId}) => {
    const params = {competitionId, gymnastId};
    switch (removal) {
      case 'withdraw':
        return repositories.gymnasts.updateGymnast({
          params,
          body: {isWithdrawn: true},
        });
      case 'delete':
        return repositories.gymnasts.deleteGymnast({params});
      case 'erase':
        return repositories.deletion.eraseGymnast({params});
    }
  };
}

export function GymnastRemovalDialog({
  removal,
  gymnast,
  onClose,
}: GymnastRemovalDialogProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const mutation = useProgramMutation();
  const name = formatGymnastLabel(t, gymnast);

  function finishRemoval({gymnasts}: Program): void {
    onClose();
    if (removal === 'delete' && gymnasts.some(({id}) => id === gymnast.id)) {
      showToast(t('startList.delete.withdrawnInstead', {name}), 'warning');
    } else {
      showToast(t(`startList.${removal}.done`, {name}));
    }
  }

  return (
    <ConfirmDialog
      title={t(`startList.${removal}.title`)}
      subtitle={name}
      message={t(`startList.${removal}.message`)}
      confirmLabel={t(`startList.actions.${removal}`)}
      isDestructive={removal !== 'withdraw'}
      isLoading={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={() =>
        mutation.submit(
          createRemovalRequest(removal, gymnast.id),
          finishRemoval,
        )
      }
      onClose={onClose}
    />
  );
}
