import {
  PREVIEW_GYMNAST_COUNT,
  type Gymnast,
  type RoutineScore,
} from '@chalkmark/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {createScorePreviewQuery} from 'data/queries/dashboardQueries';
import type {RoutineIndex} from 'data/queries/routineIndex';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

export interface GridScores {
  scoresQuery: UseQueryResult<RoutineIndex<RoutineScore>>;
  /** The gymnasts that `scores` covers. */
  gymnasts: readonly Gymnast[];
  scores: RoutineIndex<RoutineScore> | undefined;
}

/** Loads the first rows before all the scores, so that a large competition opens as quickly as a small one. */
export function useGridScores(): GridScores {
  const {queryClient, repositories} = useClient();
  const program = useProgram();
  const liveQuery = useLiveQueries().scores;
  const isPreviewNeeded =
    program.gymnasts.length > PREVIEW_GYMNAST_COUNT &&
    !queryClient.getQueryData(liveQuery.queryKey);
  const previewQuery = useQuery({
    ...createScorePreviewQuery(repositories, program.competition.id),
    enabled: isPreviewNeeded,
  });
  const scoresQuery = useQuery({
    ...liveQuery,
    enabled: !isPreviewNeeded || previewQuery.isFetched,
  });
  const preview = scoresQuery.data ? undefined : previewQuery.data;
  const gymnasts = useMemo(
    () =>
      program.gymnasts.filter(({id}) => preview?.gymnastIds.has(id) ?? true),
    [program, preview],
  );
  return {scoresQuery, gymnasts, scores: scoresQuery.data ?? preview?.scores};
}
