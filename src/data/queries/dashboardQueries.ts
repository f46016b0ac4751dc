import type {Dashboard, RoutineDetail, RoutineScore} from '@chalkmark/contract';
import {formatRoutineKey, type RoutineKey} from '@chalkmark/scoring';
import {keepPreviousData, type UseQueryOptions} from '@tanstack/react-query';
import type {Repositories} from 'repositories/createRepositories';
import {getCompetitionKey, getDashboardKey} from './queryKeys';
import {mergeRoutines, type RoutineIndex} from './routineIndex';

interface ScorePreview {
  gymnastIds: ReadonlySet<string>;
  scores: RoutineIndex<RoutineScore>;
}

/** Midnight, and a judge who sends a rejected mark again, change the dashboard without an event. */
const REFETCH_INTERVAL_MS = 30_000;

export function createDashboardQuery(
  {dashboard}: Repositories,
  competitionId: string,
): UseQueryOptions<Dashboard> {
  return {
    queryKey: getDashboardKey(competitionId, 'openItems'),
    queryFn: ({signal}) =>
      dashboard.getDashboard({params: {competitionId}, signal}),
    refetchInterval: REFETCH_INTERVAL_MS,
  };
}

/** Events do not patch the preview, so it is not cached. */
export function createScorePreviewQuery(
  {dashboard}: Repositories,
  competitionId: string,
): UseQueryOptions<ScorePreview> {
  return {
    queryKey: getCompetitionKey(competitionId, 'scorePreview'),
    queryFn: async ({signal}) => {
      const {gymnastIds, scores} = await dashboard.getScorePreview({
        params: {competitionId},
        signal,
      });
      return {
        gymnastIds: new Set(gymnastIds),
        scores: mergeRoutines(undefined, scores),
      };
    },
    gcTime: 0,
  };
}

/** `version` is the live routine's, so the detail is fetched again after each change to it. */
export function createRoutineDetailQuery(
  {dashboard}: Repositories,
  params: RoutineKey & {competitionId: string},
  version: number,
): UseQueryOptions<RoutineDetail> {
  return {
    queryKey: getCompetitionKey(
      params.competitionId,
      'routineDetail',
      formatRoutineKey(params),
      version,
    ),
    queryFn: ({signal}) => dashboard.getRoutineDetail({params, signal}),
    placeholderData: keepPreviousData,
  };
}
