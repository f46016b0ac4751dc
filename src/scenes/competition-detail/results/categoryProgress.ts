import {
  listUnfinishedRoutines,
  type Category,
  type IndexedProgram,
  type RoutineScore,
  type UnfinishedCause,
  type UnfinishedRoutine,
} from '@chalkmark/contract';
import {countBy, groupBy, sortBy, sumBy} from 'es-toolkit';

const CAUSE_PRIORITIES: Record<UnfinishedCause, number> = {
  underReview: 0,
  partial: 1,
  notStarted: 2,
};

export interface CategoryProgress {
  category: Category;
  gymnastCount: number;
  routineCount: number;
  /** Those that need the administrator come first. */
  unfinishedRoutines: UnfinishedRoutine[];
}

export function listCategoryProgress(
  program: IndexedProgram,
  scores: Iterable<RoutineScore>,
): CategoryProgress[] {
  const gymnastCounts = countBy(
    program.gymnasts,
    gymnast => gymnast.categoryId,
  );
  const routinesByCategoryId = groupBy(
    listUnfinishedRoutines(program, scores),
    routine => routine.categoryId,
  );
  return program.categories.map(category => {
    const gymnastCount = gymnastCounts[category.id] ?? 0;
    return {
      category,
      gymnastCount,
      routineCount:
        gymnastCount * sumBy(category.panels, panel => panel.attemptCount),
      unfinishedRoutines: sortBy(routinesByCategoryId[category.id] ?? [], [
        routine => CAUSE_PRIORITIES[routine.cause],
      ]),
    };
  });
}
