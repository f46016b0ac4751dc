import {uniqBy} from 'es-toolkit';
import type {RotationProgress, StagedRoutine} from './rotationProgress';

/** A longer gap in a running rotation means that the panel began in the middle of the list. */
const MAX_SKIPPED_GYMNAST_COUNT = 3;

function listShortGaps(routines: readonly StagedRoutine[]): StagedRoutine[] {
  const gaps: StagedRoutine[][] = [];
  let gap: StagedRoutine[] = [];
  for (const routine of routines) {
    if (routine.stage !== 'finished') {
      gap.push(routine);
    } else if (gap.length > 0) {
      gaps.push(gap);
      gap = [];
    }
  }
  return gaps
    .filter(
      gapRoutines =>
        uniqBy(gapRoutines, ({gymnastId}) => gymnastId).length <=
        MAX_SKIPPED_GYMNAST_COUNT,
    )
    .flat();
}

/**
 * Lists the unfinished routines that one apparatus has moved past, given its `listRotationProgress`:
 * those before a finished routine of their rotation, and those of a rotation that a later one has followed.
 */
export function listSkippedRoutines(
  progressList: readonly RotationProgress[],
): StagedRoutine[] {
  // Gymnasts with no squad may compete at any time, so their marks end no rotation.
  const lastBegunIndexByRoundId = new Map<string | null, number>(
    progressList.flatMap(({rotation, hasBegun}, index) =>
      hasBegun && rotation.roundId ? [[rotation.roundId, index]] : [],
    ),
  );
  const lastBegunIndex = Math.max(-1, ...lastBegunIndexByRoundId.values());
  return progressList.flatMap(({rotation, routines, hasBegun}, index) => {
    const isOver =
      index <
      (hasBegun
        ? lastBegunIndex
        : (lastBegunIndexByRoundId.get(rotation.roundId) ?? -1));
    return isOver
      ? routines.filter(({stage}) => stage !== 'finished')
      : listShortGaps(routines);
  });
}
