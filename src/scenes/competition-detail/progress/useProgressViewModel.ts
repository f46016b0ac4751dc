import type {RoutineScore} from '@chalkmark/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDeferredValue, useMemo, useState} from 'react';
import type {RoutineIndex} from 'data/queries/routineIndex';
import {useSceneNavigation, type CompetitionTab} from 'scenes/routes';
import {useLiveQueries, useProgram} from 'scenes/shared/ProgramProvider';
import {
  buildGridItems,
  EMPTY_FILTER,
  type GridFilter,
  type GridItem,
} from './gridItems';

interface ProgressViewModel {
  scoresQuery: UseQueryResult<RoutineIndex<RoutineScore>>;
  /** Lags behind the query, so that the grid is drawn before the dashboard walks every routine. */
  deferredScores: RoutineIndex<RoutineScore> | null;
  items: GridItem[];
  headerIndexes: number[];
  filter: GridFilter;
  updateFilter(changes: Partial<GridFilter>): void;
  clearFilter(): void;
  openTab(tab: CompetitionTab): void;
}

export function useProgressViewModel(): ProgressViewModel {
  const navigation = useSceneNavigation();
  const program = useProgram();
  const scoresQuery = useQuery(useLiveQueries().scores);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // Without a status filter, a score event leaves the list of items as it is.
  const filteredScores = filter.status ? scoresQuery.data : undefined;
  const items = useMemo(
    () => buildGridItems(program, filter, filteredScores),
    [program, filter, filteredScores],
  );
  const headerIndexes = useMemo(
    () => items.flatMap(({type}, index) => (type === 'category' ? index : [])),
    [items],
  );
  return {
    scoresQuery,
    deferredScores: useDeferredValue(scoresQuery.data ?? null, null),
    items,
    headerIndexes,
    filter,
    updateFilter: changes => setFilter(current => ({...current, ...changes})),
    clearFilter: () => setFilter(EMPTY_FILTER),
    openTab: tab => navigation.setParams({tab}),
  };
}
