import type {Routine} from '@chalkmark/contract';
import type {LiveQueries} from './liveQueries';
import type {QueryPatcher} from './QueryPatcher';
import {mergeRoutines} from './routineIndex';

/** Stores the routine that a correction returned, without waiting for its event. */
export function storeRoutine(
  queryPatcher: QueryPatcher,
  queries: LiveQueries,
  routine: Routine,
): void {
  queryPatcher.applyPatch(queries.getRoutines(routine.apparatusId), routines =>
    mergeRoutines(routines, [routine]),
  );
  queryPatcher.applyPatch(queries.scores, scores =>
    mergeRoutines(scores, [routine]),
  );
}
