import {
  isInPassScope,
  type Category,
  type OpenUnlockRequest,
  type Pass,
} from '@chalkmark/contract';
import {useState} from 'react';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import type {QueryProgress} from 'scenes/shared/queries/QueryFallback';
import {useDashboard} from 'scenes/shared/queries/useDashboard';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {useClient} from 'services/ClientProvider';

export interface FinaliseViewModel {
  /** The query that `offlinePasses` or `unlockRequests` still waits for. */
  pendingQuery: QueryProgress | undefined;
  offlinePasses: Pass[];
  unlockRequests: OpenUnlockRequest[];
  isConfirmingDidNotStart: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
  setIsConfirmingDidNotStart(isConfirming: boolean): void;
  setRemainingDidNotStart(): void;
  finaliseCategory(): void;
}

/** A pass that never connected cannot hold queued marks. */
function canHoldMarksForCategory(pass: Pass, category: Category): boolean {
  return (
    !pass.isOnline &&
    !pass.revoked &&
    pass.validity === 'today' &&
    pass.lastContactAt !== null &&
    category.panels.some(({apparatusId}) =>
      isInPassScope(pass, apparatusId, category.id),
    )
  );
}

export function useFinaliseViewModel(
  category: Category,
  onFinalised: () => void,
): FinaliseViewModel {
  const {repositories} = useClient();
  const {competition, gymnastsById} = useProgram();
  const params = {competitionId: competition.id, categoryId: category.id};
  const passes = usePasses();
  const dashboard = useDashboard();
  const mutation = useProgramMutation();
  const [isConfirmingDidNotStart, setIsConfirmingDidNotStart] = useState(false);
  return {
    pendingQuery: [passes, dashboard].find(query => !query.data),
    offlinePasses:
      passes.data?.filter(pass => canHoldMarksForCategory(pass, category)) ??
      [],
    unlockRequests:
      dashboard.data?.unlockRequests.filter(
        ({gymnastId}) =>
          gymnastsById.get(gymnastId)?.categoryId === category.id,
      ) ?? [],
    isConfirmingDidNotStart,
    isSaving: mutation.isPending,
    errorMessage: mutation.errorMessage,
    setIsConfirmingDidNotStart,
    setRemainingDidNotStart: () =>
      mutation.submit(
        () => repositories.results.setRemainingDidNotStart({params}),
        () => setIsConfirmingDidNotStart(false),
      ),
    finaliseCategory: () =>
      mutation.submit(
        () => repositories.results.finaliseCategory({params}),
        onFinalised,
      ),
  };
}
