import type {CompetitionSummary} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {useToast} from 'components/Toast';
import {COMPETITION_LIST_KEY} from 'data/queries/competitionQueries';
import {getCompetitionKey} from 'data/queries/queryKeys';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';
import type {CompetitionDialogProps} from './dialogProps';

export function DeleteCompetitionDialog({
  onClose,
}: CompetitionDialogProps): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const navigation = useSceneNavigation();
  const {queryClient, repositories} = useClient();
  const {id: competitionId, name} = useProgram().competition;
  const mutation = useMutation({
    mutationFn: () =>
      repositories.competitions.deleteCompetition({params: {competitionId}}),
    onSuccess: () => {
      queryClient.setQueryData<CompetitionSummary[]>(
        COMPETITION_LIST_KEY,
        competitions => competitions?.filter(({id}) => id !== competitionId),
      );
      queryClient.removeQueries({queryKey: getCompetitionKey(competitionId)});
      navigation.popTo('CompetitionList');
      showToast(t('competitions.delete.done'));
    },
  });
  return (
    <ConfirmDialog
      title={t('competitions.delete.title')}
      subtitle={name}
      message={t('competitions.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      isLoading={mutation.isPending}
      error={useErrorMessage(mutation.error)}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}
