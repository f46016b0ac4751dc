import {
  isInPassScope,
  listUnassignedFields,
  listUnfinishedRoutines,
  type IndexedProgram,
  type Pass,
} from '@chalkmark/contract';
import type {Field} from '@chalkmark/scoring';
import {useQuery} from '@tanstack/react-query';
import {intersection} from 'es-toolkit';
import {useToast} from 'components/Toast';
import {listRoutines} from 'data/queries/routineIndex';
import {useTranslation} from 'i18n';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {usePasses} from 'scenes/shared/queries/usePasses';
import type {Issue} from '../../IssueRow';
import {canHoldQueuedMarks} from '../passState';
import {usePassMutation, type PassMutation} from '../usePassMutation';

interface RevokeViewModel {
  issues: Issue[];
  mutation: PassMutation;
  revokePass(): void;
}

/** Returns the fields that no other pass could send for some category of `pass`. */
function listExclusiveFields(
  program: IndexedProgram,
  passes: Pass[],
  pass: Pass,
): Field[] {
  const {apparatusId} = pass;
  if (apparatusId === null) {
    return [];
  }
  const otherPasses = passes.filter(({id}) => id !== pass.id);
  const unassignedFields = program.categories
    .filter(category => isInPassScope(pass, apparatusId, category.id))
    .flatMap(category =>
      listUnassignedFields(category, apparatusId, otherPasses),
    );
  return intersection(pass.fields, unassignedFields);
}

export function useRevokeViewModel(
  selectedPass: Pass,
  onClose: () => void,
): RevokeViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const program = useProgram();
  const isLive = program.competition.status === 'live';
  const {data: passes = []} = usePasses();
  const {data: scores} = useQuery({
    ...useLiveQueries().scores,
    enabled: isLive,
  });
  const mutation = usePassMutation(() => {
    onClose();
    showToast(t('passes.revoke.done'));
  });
  // The connection state can change while the dialog is open.
  const pass = passes.find(({id}) => id === selectedPass.id) ?? selectedPass;
  const exclusiveFields = listExclusiveFields(program, passes, pass);
  const unfinishedRoutines =
    isLive && scores
      ? listUnfinishedRoutines(program, listRoutines(scores)).filter(routine =>
          isInPassScope(pass, routine.apparatusId, routine.categoryId),
        )
      : [];

  const issues: Issue[] = [];
  if (pass.isOnline) {
    issues.push({
      tone: 'info',
      title: t('passes.revoke.online'),
      description: t('passes.revoke.onlineHint'),
    });
  }
  if (canHoldQueuedMarks(pass)) {
    issues.push({
      tone: 'warning',
      title: t('passes.revoke.offline'),
      description: t('passes.revoke.offlineHint'),
    });
  }
  if (exclusiveFields.length > 0) {
    issues.push({
      tone: 'warning',
      title: t('passes.revoke.unassigned', {
        fields: exclusiveFields.join(', '),
      }),
      description: t('competitions.issues.fieldsWithoutJudgeHint'),
      subjects:
        unfinishedRoutines.length > 0
          ? [
              t('competitions.close.unfinished', {
                count: unfinishedRoutines.length,
              }),
            ]
          : undefined,
    });
  }

  return {
    issues,
    mutation,
    revokePass: () =>
      mutation.submit((repository, competitionId) =>
        repository.revokePass({params: {competitionId, passId: pass.id}}),
      ),
  };
}
