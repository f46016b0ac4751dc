import type {IssuedPass, Pass} from '@chalkmark/contract';
import {
  skipToken,
  type QueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {unionBy} from 'es-toolkit';
import type {Repositories} from 'repositories/createRepositories';
import {getDashboardKey} from './queryKeys';

/** Midnight and a crashed server process change a pass's state without an event. */
const REFETCH_INTERVAL_MS = 30_000;

function getPassesKey(competitionId: string): unknown[] {
  return getDashboardKey(competitionId, 'passes');
}

function getIssuedPassesKey(competitionId: string): unknown[] {
  return ['issuedPasses', competitionId];
}

export function createPassesQuery(
  {passes}: Repositories,
  competitionId: string,
): UseQueryOptions<Pass[]> {
  return {
    queryKey: getPassesKey(competitionId),
    queryFn: ({signal}) => passes.listPasses({params: {competitionId}, signal}),
    refetchInterval: REFETCH_INTERVAL_MS,
  };
}

/** The passwords that were just issued. They cannot be fetched again, so they stay in memory until `clearIssuedPasses` or sign-out. */
export function createIssuedPassesQuery(
  competitionId: string,
): UseQueryOptions<IssuedPass[]> {
  return {
    queryKey: getIssuedPassesKey(competitionId),
    queryFn: skipToken,
    gcTime: Infinity,
  };
}

export function storeIssuedPasses(
  queryClient: QueryClient,
  competitionId: string,
  passes: IssuedPass[],
): void {
  queryClient.setQueryData<IssuedPass[]>(
    getIssuedPassesKey(competitionId),
    (storedPasses = []) => unionBy(passes, storedPasses, pass => pass.id),
  );
  void queryClient.invalidateQueries({queryKey: getPassesKey(competitionId)});
}

export function clearIssuedPasses(
  queryClient: QueryClient,
  competitionId: string,
): void {
  queryClient.setQueryData(getIssuedPassesKey(competitionId), []);
}

export function storeUpdatedPass(
  queryClient: QueryClient,
  competitionId: string,
  updatedPass: Pass,
): void {
  queryClient.setQueryData<Pass[]>(getPassesKey(competitionId), passes =>
    passes?.map(pass => (pass.id === updatedPass.id ? updatedPass : pass)),
  );
}
