import {
  getRoutineProgress,
  type RoutineResult,
  type ScoreStatus,
} from '@chalkmark/scoring';

/** Each is a `status` of StatusPill. */
export type RoutineStatus = ScoreStatus | 'underReview' | 'didNotStart';

/** Returns the status that screens show. `result` is undefined for a routine that was never touched. */
export function getRoutineStatus(
  result: RoutineResult | undefined,
  isWithdrawn: boolean,
): RoutineStatus {
  const progress = getRoutineProgress(result, isWithdrawn);
  if (
    progress === 'didNotStart' ||
    (progress === 'underReview' && result?.status !== 'disputed')
  ) {
    return progress;
  }
  return result?.status ?? 'notStarted';
}
