import type {Pass} from '@chalkmark/contract';
import type {UseQueryOptions} from '@tanstack/react-query';
import type {Repositories} from 'repositories/createRepositories';
import {getDashboardKey} from './queryKeys';

/** Midnight and a crashed server process change a pass's state without an event. */
const REFETCH_INTERVAL_MS = 30_000;

export function createPassesQuery(
  {passes}: Repositories,
  competitionId: string,
): UseQueryOptions<Pass[]> {
  return {
    queryKey: getDashboardKey(competitionId, 'passes'),
    queryFn: ({signal}) => passes.listPasses({params: {competitionId}, signal}),
    refetchInterval: REFETCH_INTERVAL_MS,
  };
}
