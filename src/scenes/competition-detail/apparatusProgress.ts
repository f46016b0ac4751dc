import type {IndexedProgram, RoutineScore} from '@chalkmark/contract';
import {
  getRoutineStage,
  listRotationProgress,
  type Rotation,
  type RotationProgress,
} from '@chalkmark/scoring';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';

export function listApparatusProgress(
  program: IndexedProgram,
  rotations: readonly Rotation[],
  apparatusId: string,
  scores: RoutineIndex<RoutineScore>,
): RotationProgress[] {
  return listRotationProgress(
    program,
    rotations,
    apparatusId,
    (key, isWithdrawn) =>
      getRoutineStage(findRoutine(scores, key), isWithdrawn),
  );
}
