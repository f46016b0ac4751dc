import {
  findRoutineSetup,
  getFieldEntry,
  type RoutineSetup,
} from '@chalkmark/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {partition} from 'es-toolkit';
import {useState} from 'react';
import {useToast} from 'components/Toast';
import {findRoutine} from 'data/queries/routineIndex';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {useAppSelector} from 'data/redux/store';
import type {QueuedMark} from 'data/redux/storedProfile';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {usePassIdentity} from 'scenes/shared/account/useIdentity';
import {formatError} from 'scenes/shared/formatting/useErrorMessage';
import {useAdoptableQueues} from 'scenes/shared/judging/useAdoptableQueues';
import {useMarkAnnouncements} from 'scenes/shared/judging/useJudgeAnnouncements';
import {useCompetitionQueries} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';
import type {OrphanedQueue} from 'services/MarkQueue';

export interface MarkQueueViewModel {
  rejectedMarks: QueuedMark[];
  queuedMarks: QueuedMark[];
  adoptableQueues: OrphanedQueue[];
  /** The mark whose discard awaits confirmation. */
  markToDiscard: QueuedMark | undefined;
  findSetup(mark: QueuedMark): RoutineSetup | null;
  editMark(mark: QueuedMark): void;
  /** Queues a rejected mark's value again, against the field's current revision. */
  resendMark(mark: QueuedMark): void;
  requestDiscard(mark: QueuedMark): void;
  confirmDiscard(): void;
  cancelDiscard(): void;
}

export function useMarkQueueViewModel(): MarkQueueViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {markQueue} = useClient();
  const navigation = useSceneNavigation();
  const {apparatusId, competitionId} = usePassIdentity();
  // The scene does not wait for these queries: the marks must be readable when nothing else loads.
  const queries = useCompetitionQueries(competitionId);
  const {data: program} = useQuery(queries.program);
  const {data: routines} = useQuery(queries.getRoutines(apparatusId ?? ''));
  const [rejectedMarks, queuedMarks] = partition(
    useAppSelector(selectStoredMarks),
    ({status}) => status === 'rejected',
  );
  const [discardId, setDiscardId] = useState('');
  useMarkAnnouncements();

  const resendMutation = useMutation({
    mutationFn: (mark: QueuedMark) =>
      markQueue.enqueueMarks([
        {
          ...mark,
          revision: getFieldEntry(findRoutine(routines, mark), mark.field)
            .revision,
        },
      ]),
    onError: error => showToast(formatError(t, error), 'error'),
  });

  return {
    rejectedMarks,
    queuedMarks,
    adoptableQueues: useAdoptableQueues(),
    markToDiscard: rejectedMarks.find(({id}) => id === discardId),
    findSetup: mark => (program ? findRoutineSetup(program, mark) : null),
    editMark: ({gymnastId, attempt, field}) =>
      navigation.push('MarkEntry', {gymnastId, attempt, field, mode: 'single'}),
    resendMark: mark => resendMutation.mutate(mark),
    requestDiscard: ({id}) => setDiscardId(id),
    confirmDiscard: () => markQueue.discardMark(discardId),
    cancelDiscard: () => setDiscardId(''),
  };
}
