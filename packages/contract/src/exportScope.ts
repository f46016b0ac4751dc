import type {KeyedRoutineResult} from '@chalkmark/scoring';
import type {ExportScope} from './exports';
import type {Category, Competition} from './program';
import type {IndexedProgram} from './programIndex';

/** Lists the categories in `scope` that have gymnasts, each with only its panels in `scope`. */
export function listScopeCategories(
  program: IndexedProgram,
  {rankingId, apparatusId}: ExportScope,
): Category[] {
  const usedIds = new Set(program.gymnasts.map(({categoryId}) => categoryId));
  const selectedIds =
    rankingId &&
    (program.teamRankingsById.get(rankingId)?.categoryIds ?? [rankingId]);
  return program.categories
    .filter(
      ({id}) => usedIds.has(id) && (!selectedIds || selectedIds.includes(id)),
    )
    .flatMap(category => {
      if (!apparatusId) {
        return category;
      }
      const panel = category.panels.find(
        item => item.apparatusId === apparatusId,
      );
      return panel ? {...category, panels: [panel]} : [];
    });
}

/** Results are final if each of `categories` is final or the competition is closed, and none of their `scores` is under review. */
export function areResultsFinal(
  {status}: Competition,
  categories: readonly Category[],
  scores: readonly KeyedRoutineResult[],
  apparatusId?: string,
): boolean {
  const hasEnded =
    status === 'closed' ||
    (categories.length > 0 && categories.every(({isFinal}) => isFinal));
  const isUnderReview = scores.some(
    score =>
      score.isUnderReview &&
      (!apparatusId || score.apparatusId === apparatusId),
  );
  return hasEnded && !isUnderReview;
}

/** `scores` may include routines outside `scope`. */
export function isScopeFinal(
  program: IndexedProgram,
  scope: ExportScope,
  scores: readonly KeyedRoutineResult[],
): boolean {
  const categories = listScopeCategories(program, scope);
  const categoryIds = new Set(categories.map(({id}) => id));
  const categoryScores = scores.filter(({gymnastId}) =>
    categoryIds.has(program.gymnastsById.get(gymnastId)?.categoryId ?? ''),
  );
  return areResultsFinal(
    program.competition,
    categories,
    categoryScores,
    scope.apparatusId,
  );
}
