import {isRankingFinal, type RoutineScore} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import {useQueries, useQuery} from '@tanstack/react-query';
import {compact, maxBy} from 'es-toolkit';
import {useMemo} from 'react';
import {selectToday} from 'data/redux/profileSlice';
import {useAppSelector} from 'data/redux/store';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {
  getTableRows,
  listRankingScopes,
  type RankingScope,
} from 'scenes/shared/rankings/rankingScopes';
import {
  listHallRows,
  listRunningCategories,
  listRunningRounds,
  listScoreTiles,
  type ScoreTile,
} from './hallContent';
import type {Page} from './paging';
import {usePaging} from './usePaging';
import {useUnattendedMode} from './useUnattendedMode';

export interface RankingPage extends Page {
  scope: RankingScope;
  /** Empty if the ranking is held back. */
  rows: RankingRow[];
  isFinal: boolean;
}

interface HallScreenViewModel {
  title: string;
  tiles: ScoreTile[];
  newestRoutine: RoutineScore | undefined;
  /** Null until a ranking has a score. */
  page: RankingPage | null;
  isLoading: boolean;
}

export function useHallScreenViewModel(pageSize: number): HallScreenViewModel {
  useUnattendedMode();
  const program = useProgram();
  const today = useAppSelector(selectToday);
  const queries = useLiveQueries();
  const {data: latestScores} = useQuery(queries.latestScores);
  const scopes = useMemo(() => listRankingScopes(program), [program]);

  const rounds = listRunningRounds(program, latestScores ?? [], today);
  const categories = latestScores ? listRunningCategories(program, rounds) : [];
  const runningScopes = scopes.filter(scope =>
    scope.categories.some(category => categories.includes(category)),
  );
  const rankingQueries = useQueries({
    queries: runningScopes.map(({id}) => queries.getRanking(id)),
  });
  const isLoading =
    !latestScores || rankingQueries.some(query => query.isPending);

  const rankings = scopes.map(scope => {
    const ranking = isLoading
      ? undefined
      : rankingQueries[runningScopes.indexOf(scope)]?.data;
    const rows = scope.isHeldBack
      ? []
      : listHallRows(getTableRows(ranking, null));
    return {
      id: scope.id,
      // A held-back ranking has one page, which says so.
      rowCount: ranking && scope.isHeldBack ? 1 : rows.length,
      scope,
      rows,
      ranking,
    };
  });
  const tiles = listScoreTiles(program, categories, latestScores ?? []);
  const page = usePaging(rankings, pageSize);
  const current = rankings.find(({id}) => id === page?.rankingId);

  return {
    title: joinDetails(
      program.competition.name,
      ...rounds.map(round => round.name),
    ),
    tiles,
    newestRoutine: maxBy(compact(tiles.map(tile => tile.routine)), routine =>
      Date.parse(routine.updatedAt),
    ),
    page:
      page && current
        ? {
            ...page,
            scope: current.scope,
            rows: current.rows.slice(page.rowIndex, page.rowIndex + pageSize),
            isFinal:
              current.ranking !== undefined &&
              isRankingFinal(program, current.ranking, null),
          }
        : null,
    isLoading,
  };
}
