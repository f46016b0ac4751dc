import type {IndexedProgram} from '@chalkmark/contract';
import {
  buildRotations,
  findCurrentRotation,
  formatRoutineKey,
  listRotationProgress,
  type RoutineStage,
} from '@chalkmark/scoring';
import type {JudgeRotation, JudgeSchedule, RoutineSlot} from './judgeSchedule';
import type {RoutineView} from './routineView';

export type GetRoutineView = (slot: RoutineSlot) => RoutineView;

/** One finished routine outweighs this many pending ones before it. */
const FINISHED_WEIGHT = 3;

function getPassStage({isPending, isStarted}: RoutineView): RoutineStage {
  if (isPending) {
    return isStarted ? 'started' : 'pending';
  }
  return isStarted ? 'finished' : 'exempt';
}

/** Returns the first pending slot after `previousSlot`. It never wraps, so a skipped gymnast does not open unasked. */
export function findNextSlot(
  {slots}: JudgeRotation,
  getView: GetRoutineView,
  previousSlot: RoutineSlot | undefined,
): RoutineSlot | undefined {
  const previousIndex = previousSlot ? slots.indexOf(previousSlot) : -1;
  return slots.find(
    (slot, index) => index > previousIndex && getView(slot).isPending,
  );
}

/**
 * Returns the slot that the pass marks next, or undefined at the end of `rotation`. A few pending routines before
 * a finished one count as skipped, and a lone finished one far ahead counts as a gymnast who competed early.
 */
export function findCurrentSlot(
  rotation: JudgeRotation,
  getView: GetRoutineView,
): RoutineSlot | undefined {
  let reachedSlot: RoutineSlot | undefined;
  let weight = 0;
  let maxWeight = 0;
  for (const slot of rotation.slots) {
    const {isPending, isStarted} = getView(slot);
    if (isPending) {
      weight--;
    } else if (isStarted) {
      weight += FINISHED_WEIGHT;
      if (weight > maxWeight) {
        maxWeight = weight;
        reachedSlot = slot;
      }
    }
  }
  return findNextSlot(rotation, getView, reachedSlot);
}

/** Returns the first rotation after `rotation` that has a pending routine. */
export function findNextRotation(
  {rotations}: JudgeSchedule,
  getView: GetRoutineView,
  rotation: JudgeRotation,
): JudgeRotation | undefined {
  return rotations
    .slice(rotations.indexOf(rotation) + 1)
    .find(({slots}) => slots.some(slot => getView(slot).isPending));
}

/** Returns the rotation that the console opens with on the plain date `today`. Queued marks count as given. */
export function findInitialRotation(
  program: IndexedProgram,
  schedule: JudgeSchedule,
  getView: GetRoutineView,
  today: string,
): JudgeRotation | undefined {
  const progressList = listRotationProgress(
    program,
    buildRotations(program),
    schedule.apparatusId,
    key => {
      const slot = schedule.slotsById.get(formatRoutineKey(key));
      return slot ? getPassStage(getView(slot)) : 'exempt';
    },
  );
  const squadId = findCurrentRotation(progressList, program.rounds, today)
    ?.rotation.squadId;
  return (
    schedule.rotations.find(({squad}) => (squad?.id ?? null) === squadId) ??
    schedule.rotations[0]
  );
}
