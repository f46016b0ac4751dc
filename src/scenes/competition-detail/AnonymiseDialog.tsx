import type {ReactElement} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {useTranslation} from 'i18n';
import {ExportResultsButton} from 'scenes/shared/exports/ExportButtons';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import type {CompetitionDialogProps} from './dialogProps';

export function AnonymiseDialog({
  onClose,
}: CompetitionDialogProps): ReactElement {
  const {t} = useTranslation();
  const {competition} = useProgram();
  const mutation = useProgramMutation();

  function anonymiseCompetition(): void {
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.deletion.anonymiseCompetition({params: {competitionId}}),
      onClose,
    );
  }

  return (
    <ConfirmDialog
      title={t('competitions.anonymise.title')}
      message={t('competitions.anonymise.message')}
      confirmLabel={t('competitions.anonymise.action')}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.errorMessage}
      onConfirm={anonymiseCompetition}
      onClose={onClose}>
      <ExportResultsButton competitionId={competition.id} />
    </ConfirmDialog>
  );
}
