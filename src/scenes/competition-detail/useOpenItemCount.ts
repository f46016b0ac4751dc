import {countOpenItems, type RoutineScore} from '@chalkmark/contract';
import {buildRotations, listSkippedRoutines} from '@chalkmark/scoring';
import {useQuery} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit';
import {useMemo} from 'react';
import type {RoutineIndex} from 'data/queries/routineIndex';
import {useLiveQueries, useProgram} from 'scenes/shared/ProgramProvider';
import {useDashboard} from 'scenes/shared/useDashboard';
import {listApparatusProgress} from './apparatusProgress';

/** Counts what needs action on the Progress tab. It keeps the scores loaded, and renders only when the count changes. */
export function useOpenItemCount(): number {
  const program = useProgram();
  const isLive = program.competition.status === 'live';
  const {data: dashboard} = useDashboard();
  const countSkippedRoutines = useMemo(() => {
    const rotations = isLive ? buildRotations(program) : [];
    return (scores: RoutineIndex<RoutineScore>): number =>
      sumBy(
        program.apparatus,
        ({id}) =>
          listSkippedRoutines(
            listApparatusProgress(program, rotations, id, scores),
          ).length,
      );
  }, [isLive, program]);
  const {data: skippedCount = 0} = useQuery({
    ...useLiveQueries().scores,
    enabled: isLive,
    select: countSkippedRoutines,
  });
  return skippedCount + (dashboard ? countOpenItems(dashboard) : 0);
}
