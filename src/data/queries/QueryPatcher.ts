import {hashKey, type QueryClient} from '@tanstack/react-query';
import type {LiveQuery} from './liveQueries';
import type {Patch} from './patches';

/** Patches cached queries so that no event is lost to a request that was in flight when it arrived. */
export class QueryPatcher {
  private readonly queryClient: QueryClient;
  private readonly replaysByQueryHash = new Map<string, (() => void)[]>();

  constructor(queryClient: QueryClient) {
    this.queryClient = queryClient;
    queryClient.getQueryCache().subscribe(({type, query}) => {
      const replays = this.replaysByQueryHash.get(query.queryHash);
      if (
        replays &&
        (type === 'removed' || query.state.fetchStatus === 'idle')
      ) {
        this.replaysByQueryHash.delete(query.queryHash);
        replays.forEach(replay => replay());
      }
    });
  }

  applyPatch<Data>(query: LiveQuery<Data>, patch: Patch<Data>): void {
    const queryKey: unknown[] = query.queryKey;
    const state = this.queryClient.getQueryState<Data>(queryKey);
    if (!state) {
      return;
    }
    const isFetching = state.fetchStatus !== 'idle';
    if (isFetching) {
      // The response may be older than the event, so the patch runs again once the request settles.
      const queryHash = hashKey(queryKey);
      this.replaysByQueryHash.set(queryHash, [
        ...(this.replaysByQueryHash.get(queryHash) ?? []),
        () => this.applyPatch(query, patch),
      ]);
    }
    if (state.data === undefined) {
      return;
    }
    const patchedData = patch(state.data);
    if (patchedData !== null && patchedData !== state.data) {
      this.queryClient.setQueryData(queryKey, patchedData);
    }
    // `setQueryData` clears the invalidated flag, although the data still lacks what it missed earlier.
    if (patchedData === null || state.isInvalidated) {
      void this.queryClient.invalidateQueries({
        queryKey,
        exact: true,
        refetchType: patchedData === null && !isFetching ? 'active' : 'none',
      });
    }
  }
}
