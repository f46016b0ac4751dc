import type {Pass} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {usePassMutation} from './usePassMutation';

export function ResetPasswordsDialog({
  passes,
  onClose,
}: {
  passes: Pass[];
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const mutation = usePassMutation(onClose);
  const count = passes.length;

  function resetPasswords(): void {
    mutation.submit((repository, competitionId) =>
      repository.resetPassPasswords({
        params: {competitionId},
        body: {passIds: passes.map(pass => pass.id)},
      }),
    );
  }

  return (
    <ConfirmDialog
      title={t('passes.reset.title', {count})}
      message={t('passes.reset.message', {count})}
      confirmLabel={t('passes.reset.action', {count})}
      isLoading={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={resetPasswords}
      onClose={onClose}>
      <Text variant="strong">
        {passes.map(pass => formatPassLabel(t, pass)).join(', ')}
      </Text>
    </ConfirmDialog>
  );
}
