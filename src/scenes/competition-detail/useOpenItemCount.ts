import {countOpenItems, type RoutineScore} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit';
import {useCallback} from 'react';
import type {RoutineIndex} from 'data/queries/routineIndex';
import type {CompetitionTab} from 'scenes/routes';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {useDashboard} from 'scenes/shared/queries/useDashboard';
import {listApparatusProgress} from './apparatusProgress';

/** Counts what needs action on the Progress tab. It keeps the scores loaded, and renders only when the count changes. */
export function useOpenItemCount(openTab: CompetitionTab): number {
  const program = useProgram();
  const isLive = program.competition.status === 'live';
  const {data: dashboard} = useDashboard();
  const countSkippedRoutines = useCallback(
    (scores: RoutineIndex<RoutineScore>) =>
      sumBy(
        listApparatusProgress(program, scores),
        ({skippedRoutines}) => skippedRoutines.length,
      ),
    [program],
  );
  const {data: skippedCount = 0} = useQuery({
    ...useLiveQueries().scores,
    // Progress loads the scores itself, after its first rows.
    enabled: isLive && openTab !== 'progress',
    select: countSkippedRoutines,
  });
  return (
    (isLive ? skippedCount : 0) + (dashboard ? countOpenItems(dashboard) : 0)
  );
}
