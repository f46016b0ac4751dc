import type {CompetitionSummary} from '@chalkmark/contract';
import type {UseQueryOptions} from '@tanstack/react-query';
import type {Repositories} from 'repositories/createRepositories';

export const COMPETITION_LIST_KEY = ['competitions'];

export function createCompetitionsQuery({
  competitions,
}: Repositories): UseQueryOptions<CompetitionSummary[]> {
  return {
    queryKey: COMPETITION_LIST_KEY,
    queryFn: ({signal}) => competitions.listCompetitions({signal}),
  };
}

export function createTimeZonesQuery({
  competitions,
}: Repositories): UseQueryOptions<string[]> {
  return {
    queryKey: ['timeZones'],
    queryFn: ({signal}) => competitions.listTimeZones({signal}),
    staleTime: Infinity,
  };
}
