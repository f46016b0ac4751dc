import type {KeyedRoutineResult} from '@chalkmark/scoring';
import type {ExportScope} from './exports';
import type {Category} from './program';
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

/** Results are final if each category in `scope` is final or the competition is closed, and no routine in `scope` is under review. */
export function isScopeFinal(
  program: IndexedProgram,
  scope: ExportScope,
  scores: readonly KeyedRoutineResult[],
): boolean {
  const categories = listScopeCategories(program, scope);
  const categoryIds = new Set(categories.map(({id}) => id));
  const isUnderReview = scores.some(
    score =>
      score.isUnderReview &&
      score.apparatusId === (scope.apparatusId ?? score.apparatusId) &&
      categoryIds.has(
        program.gymnastsById.get(score.gymnastId)?.categoryId ?? '',
      ),
  );
  const hasEnded =
    program.competition.status === 'closed' ||
    (categories.length > 0 && categories.every(({isFinal}) => isFinal));
  return hasEnded && !isUnderReview;
}
