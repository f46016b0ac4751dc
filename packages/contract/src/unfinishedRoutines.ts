import {
  formatRoutineKey,
  getRoutineProgress,
  type KeyedRoutineResult,
  type RoutineKey,
  type RoutineResult,
} from '@chalkmark/scoring';
import type {Gymnast} from './program';
import type {IndexedProgram} from './programIndex';

export type UnfinishedCause = 'underReview' | 'partial' | 'notStarted';

export interface UnfinishedRoutine extends RoutineKey {
  categoryId: string;
  cause: UnfinishedCause;
}

function findUnfinishedCause(
  result: RoutineResult | undefined,
  isWithdrawn: boolean,
): UnfinishedCause | null {
  switch (getRoutineProgress(result, isWithdrawn)) {
    case 'underReview':
      return 'underReview';
    case 'pending':
      return result?.status === 'partial' ? 'partial' : 'notStarted';
    default:
      return null;
  }
}

export function listGymnastUnfinishedRoutines(
  program: IndexedProgram,
  {id: gymnastId, categoryId, isWithdrawn}: Gymnast,
  findResult: (key: RoutineKey) => RoutineResult | undefined,
): UnfinishedRoutine[] {
  const routines: UnfinishedRoutine[] = [];
  const panels = program.categoriesById.get(categoryId)?.panels ?? [];
  for (const {apparatusId, attemptCount} of panels) {
    for (let attempt = 1; attempt <= attemptCount; attempt++) {
      const key = {gymnastId, apparatusId, attempt};
      const cause = findUnfinishedCause(findResult(key), isWithdrawn);
      if (cause) {
        routines.push({...key, categoryId, cause});
      }
    }
  }
  return routines;
}

/** Lists the routines that keep a category from becoming final, in start order. */
export function listUnfinishedRoutines(
  program: IndexedProgram,
  scores: Iterable<KeyedRoutineResult>,
): UnfinishedRoutine[] {
  const scoresByKey = new Map(
    Array.from(scores, score => [formatRoutineKey(score), score]),
  );
  return program.gymnasts.flatMap(gymnast =>
    listGymnastUnfinishedRoutines(program, gymnast, key =>
      scoresByKey.get(formatRoutineKey(key)),
    ),
  );
}
