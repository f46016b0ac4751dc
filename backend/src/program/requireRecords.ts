import type {
  Apparatus,
  Category,
  Gymnast,
  IndexedProgram,
  Round,
  TeamRanking,
} from '@chalkmark/contract';
import {uniq} from 'es-toolkit';
import {requireFound} from '../http/ApiError';

/** Returns the record of each distinct id, or throws NOT_FOUND for the input named `field`. */
export function requireAllFound<Value>(
  recordsById: ReadonlyMap<string, Value>,
  ids: readonly string[],
  field: string,
): Value[] {
  return uniq(ids).map(id => requireFound(recordsById.get(id), field));
}

export function requireApparatus(
  program: IndexedProgram,
  apparatusId: string,
): Apparatus {
  return requireFound(program.apparatusById.get(apparatusId), 'apparatusId');
}

export function requireCategory(
  program: IndexedProgram,
  categoryId: string,
): Category {
  return requireFound(program.categoriesById.get(categoryId), 'categoryId');
}

/** Returns every category if `categoryIds` is undefined. */
export function requireCategories(
  program: IndexedProgram,
  categoryIds: readonly string[] | undefined,
): Category[] {
  return categoryIds
    ? requireAllFound(program.categoriesById, categoryIds, 'categoryIds')
    : program.categories;
}

export function requireGymnast(
  program: IndexedProgram,
  gymnastId: string,
): Gymnast {
  return requireFound(program.gymnastsById.get(gymnastId), 'gymnastId');
}

export function requireRound(program: IndexedProgram, roundId: string): Round {
  return requireFound(program.roundsById.get(roundId), 'roundId');
}

export function requireTeamRanking(
  program: IndexedProgram,
  teamRankingId: string,
): TeamRanking {
  return requireFound(
    program.teamRankingsById.get(teamRankingId),
    'teamRankingId',
  );
}
