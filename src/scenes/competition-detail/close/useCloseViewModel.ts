import {
  listUnfinishedRoutines,
  type Competition,
  type Pass,
  type RoutineScore,
} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {countBy} from 'es-toolkit';
import {useToast} from 'components/Toast';
import {listRoutines, type RoutineIndex} from 'data/queries/routineIndex';
import {useTranslation} from 'i18n';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {
  useProgramMutation,
  type ProgramMutation,
} from 'scenes/shared/program/useProgramMutation';
import type {QueryProgress} from 'scenes/shared/queries/QueryFallback';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {canHoldQueuedMarks} from '../access/passState';
import type {CompetitionDialogProps} from '../dialogProps';
import type {Issue} from '../IssueRow';

interface CloseViewModel {
  /** The query that `issues` is still waiting for. */
  query: QueryProgress;
  issues: Issue[] | undefined;
  competition: Competition;
  mutation: ProgramMutation;
  closeCompetition(): void;
}

const UNFINISHED_CAUSES = ['underReview', 'partial', 'notStarted'] as const;

export function useCloseViewModel({
  onOpenTab,
}: CompetitionDialogProps): CloseViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const program = useProgram();
  const passesQuery = usePasses();
  const scoresQuery = useQuery(useLiveQueries().scores);
  const mutation = useProgramMutation();

  function describeRoutines(scores: RoutineIndex<RoutineScore>): Issue {
    const routines = listUnfinishedRoutines(program, listRoutines(scores));
    if (routines.length === 0) {
      return {
        tone: 'success',
        title: t('competitions.close.finished'),
        description: t('competitions.close.finishedHint'),
      };
    }
    const countsByCause = countBy(routines, routine => routine.cause);
    return {
      tone: 'warning',
      title: t('competitions.close.unfinished', {count: routines.length}),
      description: t('competitions.close.unfinishedHint'),
      subjects: UNFINISHED_CAUSES.filter(cause => countsByCause[cause]).map(
        cause => `${t(`terms.statuses.${cause}`)}: ${countsByCause[cause]}`,
      ),
      onPress: () => onOpenTab('progress'),
    };
  }

  function describePasses(
    group: 'offlineJudges' | 'connected',
    passes: Pass[],
  ): Issue[] {
    const issue: Issue = {
      tone: group === 'connected' ? 'info' : 'warning',
      title: t(`competitions.close.${group}`, {count: passes.length}),
      description: t(`competitions.close.${group}Hint`),
      subjects: passes.map(pass => formatPassLabel(t, pass)),
      onPress: () => onOpenTab('access'),
    };
    return passes.length > 0 ? [issue] : [];
  }

  const {data: passes} = passesQuery;
  const {data: scores} = scoresQuery;
  return {
    query: passes ? scoresQuery : passesQuery,
    issues: passes &&
      scores && [
        describeRoutines(scores),
        ...describePasses('offlineJudges', passes.filter(canHoldQueuedMarks)),
        ...describePasses(
          'connected',
          passes.filter(pass => pass.isOnline),
        ),
      ],
    competition: program.competition,
    mutation,
    closeCompetition: () =>
      mutation.submit(
        ({repositories, competitionId}) =>
          repositories.competitions.closeCompetition({params: {competitionId}}),
        () => {
          onOpenTab('export');
          showToast(t('competitions.close.done'));
        },
      ),
  };
}
