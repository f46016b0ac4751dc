import {findPanel, type Panel, type RoutineKey} from '@chalkmark/scoring';
import {range} from 'es-toolkit';
import type {
  Apparatus,
  Category,
  Gymnast,
  Program,
  Round,
  Squad,
  Team,
  TeamRanking,
} from './program';

/** A program with a lookup table for each entity. */
export interface IndexedProgram extends Program {
  apparatusById: ReadonlyMap<string, Apparatus>;
  categoriesById: ReadonlyMap<string, Category>;
  gymnastsById: ReadonlyMap<string, Gymnast>;
  roundsById: ReadonlyMap<string, Round>;
  squadsById: ReadonlyMap<string, Squad>;
  teamRankingsById: ReadonlyMap<string, TeamRanking>;
  teamsById: ReadonlyMap<string, Team>;
}

export interface RoutineSetup {
  gymnast: Gymnast;
  category: Category;
  panel: Panel;
}

function indexById<T extends {id: string}>(
  items: readonly T[],
): Map<string, T> {
  return new Map(items.map(item => [item.id, item]));
}

export function indexProgram(program: Program): IndexedProgram {
  return {
    ...program,
    apparatusById: indexById(program.apparatus),
    categoriesById: indexById(program.categories),
    gymnastsById: indexById(program.gymnasts),
    roundsById: indexById(program.rounds),
    squadsById: indexById(program.rounds.flatMap(round => round.squads)),
    teamRankingsById: indexById(program.teamRankings),
    teamsById: indexById(
      program.teamRankings.flatMap(ranking => ranking.teams),
    ),
  };
}

/** Returns null if `program` has no routine for `key`. */
export function findRoutineSetup(
  program: IndexedProgram,
  key: RoutineKey,
): RoutineSetup | null {
  const gymnast = program.gymnastsById.get(key.gymnastId);
  const category = gymnast && program.categoriesById.get(gymnast.categoryId);
  const panel = findPanel(category, key.apparatusId);
  return gymnast && category && panel && key.attempt <= panel.attemptCount
    ? {gymnast, category, panel}
    : null;
}

/** Lists the routines of `gymnast` in her category's apparatus order. */
export function listGymnastRoutineKeys(
  program: IndexedProgram,
  {id: gymnastId, categoryId}: Gymnast,
): RoutineKey[] {
  const panels = program.categoriesById.get(categoryId)?.panels ?? [];
  return panels.flatMap(({apparatusId, attemptCount}) =>
    range(1, attemptCount + 1).map(attempt => ({
      gymnastId,
      apparatusId,
      attempt,
    })),
  );
}

/** Returns an empty string for an erased or hidden gymnast. */
export function formatFullName({
  firstName,
  lastName,
}: Pick<Gymnast, 'firstName' | 'lastName'>): string {
  return `${firstName} ${lastName}`.trim();
}
