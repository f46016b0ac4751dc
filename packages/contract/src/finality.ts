import type {KeyedRoutineResult, RoutineKey} from '@chalkmark/scoring';
import type {ExportScope} from './exports';
import {listScopeCategories} from './exportScope';
import type {Category, Competition} from './program';
import {findRoutineSetup, type IndexedProgram} from './programIndex';
import type {Ranking} from './rankings';

export function areCategoriesFinal(categories: readonly Category[]): boolean {
  return categories.length > 0 && categories.every(({isFinal}) => isFinal);
}

/** Results are final if each of `categories` is final or the competition is closed, and no routine that they count is under review. */
export function areResultsFinal(
  status: Competition['status'],
  categories: readonly Category[],
  isUnderReview: boolean,
): boolean {
  return (
    (status === 'closed' || areCategoriesFinal(categories)) && !isUnderReview
  );
}

/** `apparatusId` selects one table of `ranking`. Null selects the whole ranking. */
export function isRankingFinal(
  program: IndexedProgram,
  {rankingId, tables}: Ranking,
  apparatusId: string | null,
): boolean {
  const category = program.categoriesById.get(rankingId);
  return areResultsFinal(
    program.competition.status,
    category ? [category] : listScopeCategories(program, {rankingId}),
    tables
      .filter(table => !apparatusId || table.apparatusId === apparatusId)
      .some(({rows}) => rows.some(row => row.isUnderReview)),
  );
}

function isCountedInScope(
  program: IndexedProgram,
  {rankingId, apparatusId}: ExportScope,
  key: RoutineKey,
): boolean {
  const setup = findRoutineSetup(program, key);
  if (!setup || (apparatusId && key.apparatusId !== apparatusId)) {
    return false;
  }
  const {category, gymnast} = setup;
  const teamRanking = program.teamRankingsById.get(rankingId ?? '');
  if (!teamRanking) {
    return !rankingId || rankingId === category.id;
  }
  return (
    !gymnast.isGuest &&
    teamRanking.teams.some(({id}) => id === gymnast.teamId) &&
    (key.attempt === 1 || category.ruleSet.allAroundAttempt !== 'first')
  );
}

/** `scores` may include routines outside `scope`. */
export function isScopeFinal(
  program: IndexedProgram,
  scope: ExportScope,
  scores: readonly KeyedRoutineResult[],
): boolean {
  return areResultsFinal(
    program.competition.status,
    listScopeCategories(program, scope),
    scores.some(
      score => score.isUnderReview && isCountedInScope(program, scope, score),
    ),
  );
}
