import type {
  Apparatus,
  Category,
  IndexedProgram,
  Round,
  RoutineScore,
} from '@chalkmark/contract';
import {findRunningRound, type RankingRow} from '@chalkmark/scoring';
import {compact, groupBy, orderBy, uniq} from 'es-toolkit';

const MAX_TILE_COUNT = 8;
/** Rounds whose latest scores are this close together run side by side. */
const PARALLEL_ROUND_WINDOW_MS = 15 * 60_000;

export interface ScoreTile {
  apparatus: Apparatus;
  routine: RoutineScore | undefined;
}

export function listRunningRounds(
  program: IndexedProgram,
  latestScores: readonly RoutineScore[],
  today: string,
): Round[] {
  const scheduledScores = latestScores.filter(
    ({gymnastId}) => program.gymnastsById.get(gymnastId)?.squadId,
  );
  const newestTimeMs = Math.max(
    ...scheduledScores.map(({updatedAt}) => Date.parse(updatedAt)),
  );
  const rounds = new Set([
    findRunningRound(program, scheduledScores, today),
    ...scheduledScores
      .filter(
        ({updatedAt}) =>
          newestTimeMs - Date.parse(updatedAt) <= PARALLEL_ROUND_WINDOW_MS,
      )
      .map(score => findRunningRound(program, [score], today)),
  ]);
  return program.rounds.filter(round => rounds.has(round));
}

/** Lists the categories that compete in `rounds`, and those that are in no round at all. */
export function listRunningCategories(
  program: IndexedProgram,
  rounds: readonly Round[],
): Category[] {
  const runningSquadIds = new Set(
    rounds.flatMap(round => round.squads.map(squad => squad.id)),
  );
  const gymnastsByCategoryId = groupBy(
    program.gymnasts,
    gymnast => gymnast.categoryId,
  );
  return program.categories.filter(({id}) => {
    const gymnasts = gymnastsByCategoryId[id] ?? [];
    const squadIds = compact(gymnasts.map(gymnast => gymnast.squadId));
    return squadIds.length > 0
      ? squadIds.some(squadId => runningSquadIds.has(squadId))
      : gymnasts.length > 0;
  });
}

/** Lists the apparatus of `categories` in their order. Beyond the limit, the most recently scored are kept. */
export function listScoreTiles(
  program: IndexedProgram,
  categories: readonly Category[],
  latestScores: readonly RoutineScore[],
): ScoreTile[] {
  // A cached score can belong to a category that was held back a moment ago.
  const publicCategories = categories.filter(category => !category.isHeldBack);
  const publicScores = latestScores.filter(({gymnastId}) =>
    publicCategories.some(
      ({id}) => id === program.gymnastsById.get(gymnastId)?.categoryId,
    ),
  );
  const apparatusIds = uniq(
    publicCategories.flatMap(({panels}) =>
      panels.map(panel => panel.apparatusId),
    ),
  );
  const tiles = compact(
    apparatusIds.map(id => program.apparatusById.get(id)),
  ).map(apparatus => ({
    apparatus,
    routine: publicScores.find(score => score.apparatusId === apparatus.id),
  }));
  const keptTiles = orderBy(
    tiles,
    [tile => tile.routine?.updatedAt ?? ''],
    ['desc'],
  ).slice(0, MAX_TILE_COUNT);
  return tiles.filter(tile => keptTiles.includes(tile));
}

/** Omits those who have yet to compete, and every row of a ranking that has not begun. */
export function listHallRows(rows: readonly RankingRow[]): RankingRow[] {
  return rows.some(row => row.total !== null || row.isUnderReview)
    ? rows.filter(row => row.status !== 'incomplete' || row.isUnderReview)
    : [];
}
