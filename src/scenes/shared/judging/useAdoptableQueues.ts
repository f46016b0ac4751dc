import {useAppSelector} from 'data/redux/store';
import {useOrphanedQueues} from 'scenes/shared/queries/useOrphanedQueues';
import type {OrphanedQueue} from 'services/MarkQueue';

/** Returns the queues that other passes left on this device for the signed-in server and competition. */
export function useAdoptableQueues(): OrphanedQueue[] {
  const serverUrl = useAppSelector(state => state.profile.serverUrl);
  const competitionId = useAppSelector(state => state.profile.competitionId);
  const {data: queues = []} = useOrphanedQueues();
  return queues.filter(
    queue =>
      queue.serverUrl === serverUrl && queue.competitionId === competitionId,
  );
}
