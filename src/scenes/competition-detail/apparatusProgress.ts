import type {
  Apparatus,
  IndexedProgram,
  RoutineScore,
} from '@chalkmark/contract';
import {
  buildRotations,
  getRoutineStage,
  listRotationProgress,
  listSkippedRoutines,
  type Rotation,
  type RotationProgress,
  type StagedRoutine,
} from '@chalkmark/scoring';
import {xor} from 'es-toolkit';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';

interface ApparatusProgress {
  apparatus: Apparatus;
  progressList: RotationProgress[];
  skippedRoutines: StagedRoutine[];
}

interface Computation {
  rotations: Rotation[];
  scores: RoutineIndex<RoutineScore>;
  result: ApparatusProgress[];
}

const latestComputations = new WeakMap<IndexedProgram, Computation>();

function findChangedApparatusIds(
  before: RoutineIndex<RoutineScore>,
  after: RoutineIndex<RoutineScore>,
): Set<string> {
  const apparatusIds = new Set<string>();
  for (const gymnastId of [...before.keys(), ...after.keys()]) {
    const scoresBefore = before.get(gymnastId);
    const scoresAfter = after.get(gymnastId);
    if (scoresBefore !== scoresAfter) {
      for (const {apparatusId} of xor(scoresBefore ?? [], scoresAfter ?? [])) {
        apparatusIds.add(apparatusId);
      }
    }
  }
  return apparatusIds;
}

/** Lists the progress on each apparatus. It recomputes only those whose scores changed since the last call for `program`. */
export function listApparatusProgress(
  program: IndexedProgram,
  scores: RoutineIndex<RoutineScore>,
): ApparatusProgress[] {
  const latest = latestComputations.get(program);
  const rotations = latest?.rotations ?? buildRotations(program);
  const changedIds = findChangedApparatusIds(latest?.scores ?? scores, scores);
  const result = program.apparatus.map((apparatus, index) => {
    const cached = latest?.result[index];
    if (cached && !changedIds.has(apparatus.id)) {
      return cached;
    }
    const progressList = listRotationProgress(
      program,
      rotations,
      apparatus.id,
      (key, isWithdrawn) =>
        getRoutineStage(findRoutine(scores, key), isWithdrawn),
    );
    return {
      apparatus,
      progressList,
      skippedRoutines: listSkippedRoutines(progressList),
    };
  });
  latestComputations.set(program, {rotations, scores, result});
  return result;
}
