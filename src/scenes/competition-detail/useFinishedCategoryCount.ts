import {
  listGymnastUnfinishedRoutines,
  type RoutineScore,
} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {groupBy} from 'es-toolkit';
import {useMemo} from 'react';
import {findRoutine, type RoutineIndex} from 'data/queries/routineIndex';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';

/** Counts the categories that are ready to be made final. It renders only when the count changes. */
export function useFinishedCategoryCount(): number {
  const program = useProgram();
  const isLive = program.competition.status === 'live';
  const countFinishedCategories = useMemo(() => {
    const gymnastsByCategoryId = groupBy(
      program.gymnasts,
      gymnast => gymnast.categoryId,
    );
    const openCategories = program.categories.filter(
      ({isFinal, panels}) => !isFinal && panels.length > 0,
    );
    return (scores: RoutineIndex<RoutineScore>): number =>
      openCategories.filter(({id}) =>
        gymnastsByCategoryId[id]?.every(
          gymnast =>
            listGymnastUnfinishedRoutines(program, gymnast, key =>
              findRoutine(scores, key),
            ).length === 0,
        ),
      ).length;
  }, [program]);
  const {data: categoryCount = 0} = useQuery({
    ...useLiveQueries().scores,
    // `useOpenItemCount` decides when the scores load.
    enabled: false,
    select: countFinishedCategories,
  });
  return isLive ? categoryCount : 0;
}
