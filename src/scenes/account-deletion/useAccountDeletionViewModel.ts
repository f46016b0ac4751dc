import type {
  Colleague,
  CompetitionTransfer,
  OwnedCompetition,
} from '@chalkmark/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useToast} from 'components/Toast';
import {
  createColleaguesQuery,
  createDeletionPreviewQuery,
} from 'data/queries/accountQueries';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useIdentity} from 'scenes/shared/account/useIdentity';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import type {QueryProgress} from 'scenes/shared/queries/QueryFallback';
import {useClient} from 'services/ClientProvider';

export interface CompetitionPlan extends OwnedCompetition {
  /** The colleague who takes the competition over. */
  recipient: Colleague | undefined;
}

export interface AccountDeletionViewModel {
  subject: 'admin' | 'pass';
  /** A query that must have data before the request can be confirmed. */
  pendingQuery: QueryProgress | undefined;
  competitions: CompetitionPlan[];
  colleagues: Colleague[];
  isLastAdmin: boolean;
  queuedMarkCount: number;
  setRecipient(competitionId: string, adminId: string | null): void;
  isConfirming: boolean;
  setIsConfirming(isConfirming: boolean): void;
  requestDeletion(): void;
  isPending: boolean;
  errorMessage: string | undefined;
}

export function useAccountDeletionViewModel(): AccountDeletionViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {repositories, session} = useClient();
  const isAdmin = useIdentity().role === 'admin';
  const subject = isAdmin ? 'admin' : 'pass';
  const queuedMarkCount = useAppSelector(selectStoredMarks).length;
  const previewQuery = useQuery({
    ...createDeletionPreviewQuery(repositories),
    enabled: isAdmin,
  });
  const colleaguesQuery = useQuery({
    ...createColleaguesQuery(repositories),
    enabled: isAdmin,
  });
  const queries = isAdmin ? [previewQuery, colleaguesQuery] : [];
  const [recipientIds, setRecipientIds] = useState<
    Record<string, string | null>
  >({});
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, error, isPending} = useMutation({
    mutationFn: (transfers: CompetitionTransfer[]) =>
      repositories.deletion.requestAccountDeletion({body: {transfers}}),
    onSuccess: async () => {
      await session.signOut();
      showToast(t(`settings.deletion.${subject}.done`));
    },
    // A chosen colleague or competition may have been deleted meanwhile.
    onError: () => queries.forEach(query => query.refetch()),
  });

  const colleagues = colleaguesQuery.data?.colleagues ?? [];
  const competitions = (previewQuery.data ?? []).map(competition => ({
    ...competition,
    recipient: colleagues.find(({id}) => id === recipientIds[competition.id]),
  }));

  return {
    subject,
    pendingQuery: queries.find(query => !query.data),
    competitions,
    colleagues,
    isLastAdmin: isAdmin && colleagues.length === 0,
    queuedMarkCount,
    setRecipient: (competitionId, adminId) =>
      setRecipientIds({...recipientIds, [competitionId]: adminId}),
    isConfirming,
    setIsConfirming,
    requestDeletion: () =>
      mutate(
        competitions.flatMap(({id, recipient}) =>
          recipient ? [{competitionId: id, adminId: recipient.id}] : [],
        ),
      ),
    isPending,
    errorMessage: useErrorMessage(error),
  };
}
