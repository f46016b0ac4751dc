import {findPanel} from '@chalkmark/scoring';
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
      const panel = findPanel(category, apparatusId);
      return panel ? {...category, panels: [panel]} : [];
    });
}
