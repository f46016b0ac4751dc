import type {CompetitionStatus, CompetitionSummary} from '@chalkmark/contract';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {createCompetitionsQuery} from 'data/queries/competitionQueries';
import {useSceneNavigation} from 'scenes/routes';
import {useAdminIdentity} from 'scenes/shared/account/useIdentity';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import type {QueryProgress} from 'scenes/shared/queries/QueryFallback';
import {useClient} from 'services/ClientProvider';

const STATUS_ORDER: CompetitionStatus[] = ['live', 'draft', 'closed'];

interface CompetitionListViewModel {
  clubName: string;
  query: QueryProgress;
  /** Undefined until it has loaded. */
  competitions: CompetitionSummary[] | undefined;
  errorMessage: string | undefined;
  isFormOpen: boolean;
  openForm(): void;
  closeForm(): void;
  openCompetition(competitionId: string): void;
}

function sortByStatus(
  competitions: CompetitionSummary[],
): CompetitionSummary[] {
  return sortBy(competitions, [({status}) => STATUS_ORDER.indexOf(status)]);
}

export function useCompetitionListViewModel(): CompetitionListViewModel {
  const navigation = useSceneNavigation();
  const {repositories} = useClient();
  const [isFormOpen, setIsFormOpen] = useState(false);
  // The scene stays mounted under a competition. Subscribing again on focus refetches the list.
  const query = useQuery({
    ...createCompetitionsQuery(repositories),
    subscribed: useIsFocused(),
    select: sortByStatus,
  });
  return {
    clubName: useAdminIdentity().clubName,
    query,
    competitions: query.data,
    errorMessage: useErrorMessage(query.error),
    isFormOpen,
    openForm: () => setIsFormOpen(true),
    closeForm: () => setIsFormOpen(false),
    openCompetition: competitionId => {
      setIsFormOpen(false);
      navigation.navigate('CompetitionDetail', {competitionId});
    },
  };
}
