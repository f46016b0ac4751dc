import type {RoutineScore} from '@chalkmark/contract';
import {useMemo, useState} from 'react';
import type {RoutineIndex} from 'data/queries/routineIndex';
import {useSceneNavigation, type CompetitionTab} from 'scenes/routes';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  buildGridItems,
  EMPTY_FILTER,
  type GridFilter,
  type GridItem,
} from './gridItems';
import {useGridScores, type GridScores} from './useGridScores';
import {useValueAfterFrame} from './useValueAfterFrame';

interface ProgressViewModel extends Omit<GridScores, 'gymnasts'> {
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
  const {scoresQuery, scores, gymnasts} = useGridScores();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // Without a status filter, a score event leaves the list of items as it is.
  const filteredScores = filter.status ? scores : undefined;
  const items = useMemo(
    () => buildGridItems(program, gymnasts, filter, filteredScores),
    [program, gymnasts, filter, filteredScores],
  );
  const headerIndexes = useMemo(
    () => items.flatMap(({type}, index) => (type === 'category' ? index : [])),
    [items],
  );
  return {
    scoresQuery,
    scores,
    deferredScores: useValueAfterFrame(scoresQuery.data ?? null),
    items,
    headerIndexes,
    filter,
    updateFilter: changes => setFilter(current => ({...current, ...changes})),
    clearFilter: () => setFilter(EMPTY_FILTER),
    openTab: tab => navigation.setParams({tab}),
  };
}
