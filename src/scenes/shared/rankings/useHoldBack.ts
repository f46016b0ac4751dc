import {useEffect} from 'react';
import {useToast} from 'components/Toast';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';

interface HoldBack {
  setHeldBack(categoryId: string, isHeldBack: boolean): void;
  isPending: boolean;
}

/** Holds a category's results back or releases them. A failure is shown as a toast. */
export function useHoldBack(): HoldBack {
  const {showToast} = useToast();
  const {submit, isPending, errorMessage} = useProgramMutation();
  useEffect(() => {
    if (errorMessage) {
      showToast(errorMessage, 'error');
    }
  }, [errorMessage, showToast]);
  return {
    isPending,
    setHeldBack: (categoryId, isHeldBack) =>
      submit(({repositories, competitionId}) =>
        repositories.results.setCategoryHeldBack({
          params: {competitionId, categoryId},
          body: {isHeldBack},
        }),
      ),
  };
}
