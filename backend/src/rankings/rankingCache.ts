import {
  compareRankingVersions,
  type IndexedProgram,
  type RankingVersion,
} from '@chalkmark/contract';
import {LRUCache} from 'lru-cache';
import type {Database} from '../database/database';
import {loadCategoryScores} from '../routines/scoreRows';
import {
  buildRankingState,
  listRankingCategories,
  type RankingState,
} from './rankingState';

const MAX_CACHED_STANDING_COUNT = 10_000;

/** Holds the newest known state of each ranking. Callers read the version from the database, so no entry is ever stale. */
export interface RankingCache {
  findState(version: RankingVersion): RankingState | undefined;
  /** `database` must see the scores of exactly the committed `version`. */
  getState(
    database: Database,
    program: IndexedProgram,
    rankingId: string,
    version: number,
  ): Promise<RankingState>;
  /** Call it only with a committed state. */
  storeState(state: RankingState): void;
}

export function createRankingCache(): RankingCache {
  const states = new LRUCache<string, RankingState>({
    maxSize: MAX_CACHED_STANDING_COUNT,
    sizeCalculation: state => state.standings.size + 1,
  });

  function findState(version: RankingVersion): RankingState | undefined {
    const state = states.get(version.rankingId);
    return state && compareRankingVersions(state.ranking, version) === 0
      ? state
      : undefined;
  }

  function storeState(state: RankingState): void {
    const cached = states.peek(state.ranking.rankingId);
    if (!cached || compareRankingVersions(state.ranking, cached.ranking) > 0) {
      states.set(state.ranking.rankingId, state);
    }
  }

  return {
    findState,
    storeState,
    getState: async (database, program, rankingId, version) => {
      const cached = findState({
        rankingId,
        programVersion: program.version,
        version,
      });
      if (cached) {
        return cached;
      }
      const categoryIds = listRankingCategories(program, rankingId).map(
        category => category.id,
      );
      const state = await buildRankingState(
        program,
        rankingId,
        await loadCategoryScores(database, categoryIds),
        version,
      );
      storeState(state);
      return state;
    },
  };
}
