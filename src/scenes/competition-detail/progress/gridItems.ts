import {
  listGymnastRoutineKeys,
  type Category,
  type Gymnast,
  type IndexedProgram,
  type RoutineScore,
} from '@chalkmark/contract';
import {groupBy} from 'es-toolkit';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';
import {
  getRoutineStatus,
  type RoutineStatus,
} from 'scenes/shared/formatting/routineStatus';
import {searchGymnasts} from 'scenes/shared/forms/searchGymnasts';

export interface GridFilter {
  searchText: string;
  roundId: string | null;
  categoryId: string | null;
  status: RoutineStatus | null;
}

/** Each category has a header of its own, because its apparatus may differ from the others'. */
export type GridItem =
  | {type: 'category'; id: string; category: Category}
  | {type: 'gymnast'; id: string; gymnast: Gymnast};

export const EMPTY_FILTER: GridFilter = {
  searchText: '',
  roundId: null,
  categoryId: null,
  status: null,
};

/** `scores` is read only if `filter.status` is set. */
export function buildGridItems(
  program: IndexedProgram,
  allGymnasts: readonly Gymnast[],
  {searchText, roundId, categoryId, status}: GridFilter,
  scores: RoutineIndex<RoutineScore> | undefined,
): GridItem[] {
  const round = program.roundsById.get(roundId ?? '');
  const hasStatus = (gymnast: Gymnast): boolean =>
    listGymnastRoutineKeys(program, gymnast).some(
      key =>
        getRoutineStatus(findRoutine(scores, key), gymnast.isWithdrawn) ===
        status,
    );
  const gymnasts = searchGymnasts(allGymnasts, searchText).filter(
    gymnast =>
      (!categoryId || gymnast.categoryId === categoryId) &&
      (!round || round.squads.some(({id}) => id === gymnast.squadId)) &&
      (!status || hasStatus(gymnast)),
  );
  const gymnastsByCategoryId = groupBy(gymnasts, gymnast => gymnast.categoryId);
  return program.categories.flatMap((category): GridItem[] => {
    const rows = gymnastsByCategoryId[category.id]?.map(
      (gymnast): GridItem => ({type: 'gymnast', id: gymnast.id, gymnast}),
    );
    return rows ? [{type: 'category', id: category.id, category}, ...rows] : [];
  });
}
