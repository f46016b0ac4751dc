import {
  isRankingFinal,
  isScopeFinal,
  listScopeCategories,
  type Category,
  type Gymnast,
  type RoutineScore,
  type Team,
  type TeamRanking,
} from '@chalkmark/contract';
import type {RankingRow, Standing} from '@chalkmark/scoring';
import {groupBy, keyBy, mapValues} from 'es-toolkit';
import {requireFound} from '../http/ApiError';
import {requireGymnast} from '../program/requireRecords';
import {buildRankingState} from '../rankings/rankingState';
import type {ExportContext} from './exportJob';

export interface GymnastResult {
  gymnast: Gymnast;
  category: Category;
  /** The row on the apparatus in scope, or in the all-around. */
  row: RankingRow;
  rowsByApparatusId: Record<string, RankingRow | undefined>;
  standing: Standing;
}

export interface TeamResult {
  team: Team;
  teamRanking: TeamRanking;
  row: RankingRow;
  /** Without guests, whose totals never count. */
  members: Gymnast[];
}

export interface CategoryResults {
  category: Category;
  isFinal: boolean;
  entries: GymnastResult[];
}

export interface TeamRankingResults {
  teamRanking: TeamRanking;
  isFinal: boolean;
  entries: TeamResult[];
}

/** The rankings in scope, in display order. Every format is built from this. */
export interface Results {
  categories: CategoryResults[];
  teamRankings: TeamRankingResults[];
  isFinal: boolean;
}

async function buildCategoryResults(
  {program, scope: {apparatusId}}: ExportContext,
  category: Category,
  scores: RoutineScore[],
): Promise<CategoryResults> {
  const {ranking, standings} = await buildRankingState(
    program,
    category.id,
    scores,
  );
  const tables = keyBy(ranking.tables, table => table.apparatusId ?? '');
  const rowIndexes = mapValues(tables, table =>
    keyBy(table.rows, row => row.id),
  );
  return {
    category,
    isFinal: isRankingFinal(program, ranking, apparatusId ?? null),
    entries: (tables[apparatusId ?? '']?.rows ?? []).map(row => ({
      gymnast: requireGymnast(program, row.id),
      category,
      row,
      rowsByApparatusId: mapValues(rowIndexes, rowsById => rowsById[row.id]),
      standing: requireFound(standings.get(row.id), 'gymnastId'),
    })),
  };
}

async function buildTeamRankingResults(
  {program}: ExportContext,
  teamRanking: TeamRanking,
  scores: RoutineScore[],
): Promise<TeamRankingResults> {
  const {ranking, standings} = await buildRankingState(
    program,
    teamRanking.id,
    scores,
  );
  const membersByTeamId = groupBy(
    program.gymnasts.filter(({id, isGuest}) => standings.has(id) && !isGuest),
    gymnast => gymnast.teamId ?? '',
  );
  return {
    teamRanking,
    isFinal: isRankingFinal(program, ranking, null),
    entries: (ranking.tables[0]?.rows ?? []).map(row => ({
      team: requireFound(program.teamsById.get(row.id), 'teamId'),
      teamRanking,
      row,
      members: membersByTeamId[row.id] ?? [],
    })),
  };
}

/** Ranks with the function that serves the screens, so a file cannot differ from them. */
export async function buildResults(
  context: ExportContext,
  scores: RoutineScore[],
): Promise<Results> {
  const {program, scope} = context;
  const scoresByCategoryId = groupBy(
    scores,
    score => program.gymnastsById.get(score.gymnastId)?.categoryId ?? '',
  );
  const listScores = (categoryId: string): RoutineScore[] =>
    scoresByCategoryId[categoryId] ?? [];
  const isSelected = ({id}: {id: string}): boolean =>
    !scope.rankingId || id === scope.rankingId;
  return {
    categories: await Promise.all(
      listScopeCategories(program, scope)
        .filter(isSelected)
        .map(category =>
          buildCategoryResults(context, category, listScores(category.id)),
        ),
    ),
    teamRankings: await Promise.all(
      (scope.apparatusId ? [] : program.teamRankings)
        .filter(ranking => isSelected(ranking) && ranking.teams.length > 0)
        .map(ranking =>
          buildTeamRankingResults(
            context,
            ranking,
            ranking.categoryIds.flatMap(listScores),
          ),
        ),
    ),
    isFinal: isScopeFinal(program, scope, scores),
  };
}
