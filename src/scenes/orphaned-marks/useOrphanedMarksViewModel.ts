import type {UseQueryResult} from '@tanstack/react-query';
import {useGoBack} from 'scenes/shared/navigation/useGoBack';
import {useOrphanedQueues} from 'scenes/shared/queries/useOrphanedQueues';
import type {OrphanedQueue} from 'services/MarkQueue';

interface OrphanedMarksViewModel {
  query: UseQueryResult<OrphanedQueue[]>;
  goBack: (() => void) | undefined;
}

export function useOrphanedMarksViewModel(): OrphanedMarksViewModel {
  return {query: useOrphanedQueues(), goBack: useGoBack()};
}
