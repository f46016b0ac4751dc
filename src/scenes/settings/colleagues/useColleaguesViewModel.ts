import type {AdminDetails, ColleagueList} from '@chalkmark/contract';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useState} from 'react';
import {useToast} from 'components/Toast';
import {createColleaguesQuery} from 'data/queries/accountQueries';
import {useTranslation} from 'i18n';
import {formatError} from 'scenes/shared/formatting/useErrorMessage';
import {useClient} from 'services/ClientProvider';

interface ColleaguesViewModel {
  query: UseQueryResult<ColleagueList>;
  isInviting: boolean;
  setIsInviting(isInviting: boolean): void;
  inviteColleague(details: AdminDetails): Promise<void>;
  resendInvitation(details: AdminDetails): void;
  cancelInvitation(invitationId: string): void;
}

export function useColleaguesViewModel(): ColleaguesViewModel {
  const {t, language} = useTranslation();
  const {showToast} = useToast();
  const {repositories} = useClient();
  const query = useQuery(createColleaguesQuery(repositories));
  const [isInviting, setIsInviting] = useState(false);

  function showError(error: Error): void {
    showToast(formatError(t, error), 'error');
  }

  async function inviteColleague({
    displayName,
    email,
  }: AdminDetails): Promise<void> {
    await repositories.accounts.inviteColleague({
      body: {displayName, email, language},
    });
    await query.refetch();
    showToast(t('settings.colleagues.sent', {email}));
  }

  const {mutate: resendInvitation} = useMutation({
    mutationFn: inviteColleague,
    onError: showError,
  });
  const {mutate: cancelInvitation} = useMutation({
    mutationFn: (invitationId: string) =>
      repositories.accounts.cancelInvitation({params: {invitationId}}),
    onError: showError,
    onSettled: () => query.refetch(),
  });

  return {
    query,
    isInviting,
    setIsInviting,
    inviteColleague,
    resendInvitation,
    cancelInvitation,
  };
}
