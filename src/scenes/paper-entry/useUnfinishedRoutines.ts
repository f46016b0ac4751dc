import type {Routine} from '@chalkmark/contract';
import {
  buildRotations,
  findCurrentRotation,
  formatRoutineKey,
  getRoutineStage,
  isSameRoutine,
  listRotationProgress,
  type RoutineKey,
} from '@chalkmark/scoring';
import {useMemo} from 'react';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useDashboard} from 'scenes/shared/queries/useDashboard';
import {usePaperSlips} from 'scenes/shared/queries/usePaperSlips';

/**
 * Lists the routines on `apparatusId` that have neither a score nor an unsaved slip, in start order.
 * The list begins after `lastKey`, or at the current rotation, and wraps around.
 */
export function useUnfinishedRoutines(
  apparatusId: string,
  routines: RoutineIndex<Routine>,
  lastKey: RoutineKey | undefined,
): RoutineKey[] {
  const program = useProgram();
  const slips = usePaperSlips();
  const today = useDashboard().data?.today ?? program.competition.startDate;
  const rotations = useMemo(() => buildRotations(program), [program]);
  return useMemo(() => {
    const slipKeys = new Set(slips.map(formatRoutineKey));
    const progressList = listRotationProgress(
      program,
      rotations,
      apparatusId,
      (key, isWithdrawn) =>
        slipKeys.has(formatRoutineKey(key))
          ? 'finished'
          : getRoutineStage(findRoutine(routines, key), isWithdrawn),
    );
    const ordered = progressList.flatMap(progress => progress.routines);
    const current = findCurrentRotation(progressList, program.rounds, today);
    const startIndex =
      lastKey?.apparatusId === apparatusId
        ? ordered.findIndex(key => isSameRoutine(key, lastKey)) + 1
        : Math.max(
            0,
            ordered.findIndex(key => key === current?.routines[0]),
          );
    return [
      ...ordered.slice(startIndex),
      ...ordered.slice(0, startIndex),
    ].filter(({stage}) => stage !== 'finished');
  }, [program, rotations, apparatusId, routines, slips, today, lastKey]);
}
