import type {Pass} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {useTranslation} from 'i18n';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {IssueRow} from '../../IssueRow';
import {useRevokeViewModel} from './useRevokeViewModel';

export function RevokeDialog({
  pass,
  onClose,
}: {
  pass: Pass;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {issues, mutation, revokePass} = useRevokeViewModel(pass, onClose);
  return (
    <ConfirmDialog
      title={t('passes.revoke.title')}
      subtitle={formatPassLabel(t, pass)}
      message={t('passes.revoke.message')}
      confirmLabel={t('passes.revoke.action')}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={revokePass}
      onClose={onClose}>
      {issues.map(issue => (
        <IssueRow key={issue.description} {...issue} />
      ))}
    </ConfirmDialog>
  );
}
