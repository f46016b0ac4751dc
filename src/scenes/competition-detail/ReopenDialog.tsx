import type {ReactElement} from 'react';
import {ReasonDialog} from 'components/ReasonDialog';
import {useTranslation} from 'i18n';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import type {CompetitionDialogProps} from './dialogProps';

export function ReopenDialog({
  onClose,
  onOpenTab,
}: CompetitionDialogProps): ReactElement {
  const {t} = useTranslation();
  const mutation = useProgramMutation();

  function reopenCompetition(reason: string): void {
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.competitions.reopenCompetition({
          params: {competitionId},
          body: {reason},
        }),
      () => onOpenTab('progress'),
    );
  }

  return (
    <ReasonDialog
      title={t('competitions.reopen.title')}
      message={t('competitions.reopen.message')}
      commonReasons={[
        t('competitions.reopen.reasons.tooEarly'),
        t('competitions.reopen.reasons.correction'),
        t('competitions.reopen.reasons.queuedMarks'),
      ]}
      confirmLabel={t('competitions.reopen.action')}
      isLoading={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={reopenCompetition}
      onClose={onClose}
    />
  );
}
