import {
  areCategoriesFinal,
  listScopeCategories,
  type Category,
  type IndexedProgram,
} from '@chalkmark/contract';
import {isEqual, pick, sortBy} from 'es-toolkit';
import {ApiError} from '../http/ApiError';
import {getTeamRules} from '../rankings/rankingState';

export function createCategoryFinalError(
  category: Pick<Category, 'id' | 'name'>,
): ApiError {
  return new ApiError(
    'CATEGORY_FINAL',
    `the result of ${category.id} is final; reopen it first`,
    {details: {name: category.name}},
  );
}

/** Returns everything in the set-up that a category's result depends on. */
function getCategoryInputs(
  program: IndexedProgram,
  categoryId: string,
): unknown {
  const category = program.categoriesById.get(categoryId);
  const members = program.gymnasts.filter(
    gymnast => gymnast.categoryId === categoryId,
  );
  return {
    ruleSet: category?.ruleSet,
    panels: sortBy(category?.panels ?? [], ['apparatusId']).map(panel =>
      pick(panel, ['apparatusId', 'attemptCount']),
    ),
    members: sortBy(members, ['id']).map(gymnast =>
      pick(gymnast, ['id', 'isGuest', 'isWithdrawn']),
    ),
  };
}

/** Returns everything, beyond its categories' results, that a team ranking depends on. Returns null if it ranks no team. */
function getTeamRankingInputs(
  program: IndexedProgram,
  teamRankingId: string,
): unknown {
  const ranking = program.teamRankingsById.get(teamRankingId);
  if (!ranking || ranking.teams.length === 0) {
    return null;
  }
  const teamIds = new Set(ranking.teams.map(team => team.id));
  const members = program.gymnasts.filter(
    gymnast => gymnast.teamId !== null && teamIds.has(gymnast.teamId),
  );
  return {
    rules: getTeamRules(program, ranking),
    categoryIds: ranking.categoryIds,
    teams: sortBy(ranking.teams, ['id']).map(team =>
      pick(team, ['id', 'penalty']),
    ),
    members: sortBy(members, ['id']).map(gymnast =>
      pick(gymnast, ['id', 'teamId']),
    ),
  };
}

/** Throws CATEGORY_FINAL if `after` alters a result that is final in `before`. A team ranking is final once all its categories with gymnasts are. */
export function assertFinalResultsUnchanged(
  before: IndexedProgram,
  after: IndexedProgram,
): void {
  for (const category of before.categories) {
    if (
      category.isFinal &&
      !isEqual(
        getCategoryInputs(before, category.id),
        getCategoryInputs(after, category.id),
      )
    ) {
      throw createCategoryFinalError(category);
    }
  }
  for (const {id} of before.teamRankings) {
    const categories = listScopeCategories(before, {rankingId: id});
    const [firstCategory] = categories;
    if (
      firstCategory &&
      areCategoriesFinal(categories) &&
      !isEqual(
        getTeamRankingInputs(before, id),
        getTeamRankingInputs(after, id),
      )
    ) {
      throw createCategoryFinalError(firstCategory);
    }
  }
}
