import {
  compareRankingVersions,
  indexProgram,
  type IndexedProgram,
  type Program,
  type Ranking,
  type Routine,
  type RoutineScore,
} from '@chalkmark/contract';
import type {
  DataTag,
  QueryClient,
  QueryFunctionContext,
} from '@tanstack/react-query';
import type {Repositories} from 'repositories/createRepositories';
import {getCompetitionKey} from './queryKeys';
import {replaceRoutines, type RoutineIndex} from './routineIndex';

/** Options for `useQuery`. Events keep the data current, so it never goes stale by age. */
export interface LiveQuery<Data> {
  queryKey: DataTag<unknown[], Data, Error>;
  queryFn(context: QueryFunctionContext): Promise<Data>;
  staleTime: number;
  structuralSharing: false;
}

/** The queries of one competition that the live connection patches. */
export interface LiveQueries {
  program: LiveQuery<IndexedProgram>;
  /** Administrators only. */
  scores: LiveQuery<RoutineIndex<RoutineScore>>;
  latestScores: LiveQuery<RoutineScore[]>;
  getRoutines(apparatusId: string): LiveQuery<RoutineIndex<Routine>>;
  getRanking(rankingId: string): LiveQuery<Ranking>;
}

/**
 * A response replaces whatever was cached before the request, even at a lower version, as after a restored backup.
 * `merge` combines it with the cached data, which an event may have advanced since `cachedBefore`.
 */
function defineLiveQuery<Response, Data>(
  queryKey: unknown[],
  fetchResponse: (signal: AbortSignal) => Promise<Response>,
  merge: (
    cached: Data | undefined,
    response: Response,
    cachedBefore: Data | undefined,
  ) => Data,
): LiveQuery<Data> {
  return {
    queryKey: queryKey as LiveQuery<Data>['queryKey'],
    queryFn: async ({client, signal}) => {
      const cachedBefore = client.getQueryData<Data>(queryKey);
      const response = await fetchResponse(signal);
      return merge(client.getQueryData(queryKey), response, cachedBefore);
    },
    staleTime: Infinity,
    structuralSharing: false,
  };
}

function mergeProgram(
  cached: IndexedProgram | undefined,
  program: Program,
  cachedBefore?: IndexedProgram,
): IndexedProgram {
  return cached && cached !== cachedBefore && cached.version >= program.version
    ? cached
    : indexProgram(program);
}

function mergeRanking(
  cached: Ranking | undefined,
  ranking: Ranking,
  cachedBefore: Ranking | undefined,
): Ranking {
  return cached &&
    cached !== cachedBefore &&
    compareRankingVersions(cached, ranking) >= 0
    ? cached
    : ranking;
}

/** Stores the program that a change to the set-up returned. */
export function storeProgram(queryClient: QueryClient, program: Program): void {
  queryClient.setQueryData<IndexedProgram>(
    getCompetitionKey(program.competition.id, 'program'),
    cached => mergeProgram(cached, program),
  );
}

export function createLiveQueries(
  {program, rankings, routines}: Repositories,
  competitionId: string,
): LiveQueries {
  const params = {competitionId};
  return {
    program: defineLiveQuery(
      getCompetitionKey(competitionId, 'program'),
      signal => program.getProgram({params, signal}),
      mergeProgram,
    ),
    scores: defineLiveQuery(
      getCompetitionKey(competitionId, 'scores'),
      signal => routines.listScores({params, signal}),
      replaceRoutines<RoutineScore>,
    ),
    latestScores: defineLiveQuery<RoutineScore[], RoutineScore[]>(
      getCompetitionKey(competitionId, 'latestScores'),
      signal => routines.listLatestScores({params, signal}),
      (_cached, scores) => scores,
    ),
    getRoutines: apparatusId =>
      defineLiveQuery(
        getCompetitionKey(competitionId, 'routines', apparatusId),
        signal =>
          routines.listRoutines({params: {competitionId, apparatusId}, signal}),
        replaceRoutines<Routine>,
      ),
    getRanking: rankingId =>
      defineLiveQuery(
        getCompetitionKey(competitionId, 'ranking', rankingId),
        signal =>
          rankings.getRanking({params: {competitionId, rankingId}, signal}),
        mergeRanking,
      ),
  };
}
