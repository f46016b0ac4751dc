import type {Routine} from '@chalkmark/contract';
import {pickRoutineKey, type RoutineKey} from '@chalkmark/scoring';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useToast} from 'components/Toast';
import {getDashboardKey} from 'data/queries/queryKeys';
import {storeRoutine} from 'data/queries/storeRoutine';
import {useTranslation} from 'i18n';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';
import {sendCorrection, type Correction} from './corrections';

interface Submission {
  correction: Correction;
  reason: string;
}

export function useCorrectionMutation(
  routineKey: RoutineKey,
): UseMutationResult<Routine, Error, Submission> {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {queryClient, queryPatcher, repositories} = useClient();
  const queries = useLiveQueries();
  const competitionId = useProgram().competition.id;
  const params = {competitionId, ...pickRoutineKey(routineKey)};
  return useMutation({
    mutationFn: ({correction, reason}: Submission) =>
      sendCorrection(repositories, params, correction, reason),
    onSuccess: (routine, {correction}) => {
      storeRoutine(queryPatcher, queries, routine);
      const field = 'field' in correction ? correction.field : '';
      showToast(t(`scoreDetail.dialogs.${correction.kind}.done`, {field}));
    },
    // A conflict means that the dashboard's copy of the field is outdated.
    onError: () => {
      void queryClient.invalidateQueries({
        queryKey: getDashboardKey(competitionId),
      });
    },
  });
}
