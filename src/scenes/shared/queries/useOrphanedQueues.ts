import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useClient} from 'services/ClientProvider';
import type {OrphanedQueue} from 'services/MarkQueue';

/** Reads the marks that other passes left on this device. Call `refetch` after adopting or discarding a queue. */
export function useOrphanedQueues(): UseQueryResult<OrphanedQueue[]> {
  const {markQueue} = useClient();
  return useQuery({
    queryKey: ['orphanedQueues'],
    queryFn: () => markQueue.listOrphanedQueues(),
  });
}
