import type {
  Category,
  IndexedProgram,
  Ranking,
  TeamRanking,
} from '@chalkmark/contract';
import {
  computeStanding,
  isSameRoutine,
  rankCategory,
  rankTeams,
  type KeyedRoutineResult,
  type RankingTable,
  type Standing,
  type TeamRules,
} from '@chalkmark/scoring';
import {compact, groupBy, uniq} from 'es-toolkit';
import {flatMapChunks} from '../eventLoop';
import {requireFound} from '../http/ApiError';
import {requireCategory, requireGymnast} from '../program/requireRecords';

const STANDINGS_PER_CHUNK = 100;
const TABLE_ROWS_PER_CHUNK = 300;

/** A ranking with the standings that it was computed from, keyed by gymnast id. It is never mutated. */
export interface RankingState {
  ranking: Ranking;
  standings: ReadonlyMap<string, Standing>;
}

/** Lists the category `rankingId`, or the categories that the team ranking `rankingId` spans. */
export function listRankingCategories(
  program: IndexedProgram,
  rankingId: string,
): Category[] {
  const category = program.categoriesById.get(rankingId);
  if (category) {
    return [category];
  }
  const {categoryIds} = requireFound(
    program.teamRankingsById.get(rankingId),
    'rankingId',
  );
  return program.categories.filter(({id}) => categoryIds.includes(id));
}

/** A team ranking breaks ties by the rule of the first category that it spans. */
export function getTeamRules(
  program: IndexedProgram,
  {id, countingScoreCount}: TeamRanking,
): Pick<TeamRules, 'countingScoreCount' | 'tieRule'> {
  const [firstCategory] = listRankingCategories(program, id);
  return {
    countingScoreCount,
    tieRule: firstCategory?.ruleSet.tieRule ?? 'standard',
  };
}

function computeTable(
  program: IndexedProgram,
  rankingId: string,
  standings: readonly Standing[],
  apparatusId: string | null,
): RankingTable {
  const category = program.categoriesById.get(rankingId);
  if (category) {
    return rankCategory(standings, category.ruleSet, apparatusId);
  }
  const categories = listRankingCategories(program, rankingId);
  const ranking = requireFound(
    program.teamRankingsById.get(rankingId),
    'rankingId',
  );
  return rankTeams(standings, {
    ...getTeamRules(program, ranking),
    teams: ranking.teams,
    apparatusIds: uniq(
      categories.flatMap(({panels}) => panels.map(panel => panel.apparatusId)),
    ),
  });
}

/** Computes a ranking from an empty cache. `scores` may include other categories' routines. */
export async function buildRankingState(
  program: IndexedProgram,
  rankingId: string,
  scores: KeyedRoutineResult[],
  version = 0,
): Promise<RankingState> {
  const categoriesById = new Map(
    listRankingCategories(program, rankingId).map(category => [
      category.id,
      category,
    ]),
  );
  const gymnasts = program.gymnasts.filter(gymnast =>
    categoriesById.has(gymnast.categoryId),
  );
  const gymnastIds = new Set(gymnasts.map(gymnast => gymnast.id));
  const scoresByGymnastId = groupBy(
    scores.filter(score => gymnastIds.has(score.gymnastId)),
    score => score.gymnastId,
  );
  const standings = await flatMapChunks(
    gymnasts,
    STANDINGS_PER_CHUNK,
    chunkGymnasts =>
      chunkGymnasts.map(gymnast =>
        computeStanding(
          gymnast,
          scoresByGymnastId[gymnast.id] ?? [],
          requireFound(categoriesById.get(gymnast.categoryId), 'categoryId'),
        ),
      ),
  );
  const apparatusIds =
    program.categoriesById
      .get(rankingId)
      ?.panels.map(panel => panel.apparatusId) ?? [];
  const tables = await flatMapChunks(
    [null, ...apparatusIds],
    Math.ceil(TABLE_ROWS_PER_CHUNK / (standings.length + 1)),
    chunkIds =>
      chunkIds.map(apparatusId =>
        computeTable(program, rankingId, standings, apparatusId),
      ),
  );
  return {
    standings: new Map(
      standings.map(standing => [standing.competitor.id, standing]),
    ),
    ranking: {
      rankingId,
      programVersion: program.version,
      version,
      isWithheld: false,
      tables,
    },
  };
}

/** Returns the next version of `state`. It recomputes only the standings and tables that `results` affect. */
export function advanceRankingState(
  program: IndexedProgram,
  state: RankingState,
  results: readonly KeyedRoutineResult[],
): RankingState {
  const {ranking} = state;
  const standings = new Map(state.standings);
  for (const result of results) {
    const gymnast = requireGymnast(program, result.gymnastId);
    const category = requireCategory(program, gymnast.categoryId);
    const otherRoutines =
      standings
        .get(gymnast.id)
        ?.routines.filter(routine => !isSameRoutine(routine, result)) ?? [];
    standings.set(
      gymnast.id,
      computeStanding(gymnast, [...otherRoutines, result], category),
    );
  }
  // A category's standings sort fastest from their previous order. A team ranking's rows are teams, not gymnasts.
  const listStandings = ({rows}: RankingTable): Standing[] =>
    program.categoriesById.has(ranking.rankingId)
      ? compact(rows.map(row => standings.get(row.id)))
      : [...standings.values()];
  const tables = ranking.tables.map(table =>
    table.apparatusId === null ||
    results.some(result => result.apparatusId === table.apparatusId)
      ? computeTable(
          program,
          ranking.rankingId,
          listStandings(table),
          table.apparatusId,
        )
      : table,
  );
  return {
    standings,
    ranking: {...ranking, version: ranking.version + 1, tables},
  };
}
