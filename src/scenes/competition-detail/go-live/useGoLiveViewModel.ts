import {
  listSetupBlockers,
  listSetupWarnings,
  type SetupBlocker,
  type SetupWarning,
} from '@chalkmark/contract';
import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {useAdminIdentity} from 'scenes/shared/account/useIdentity';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  useProgramMutation,
  type ProgramMutation,
} from 'scenes/shared/program/useProgramMutation';
import type {QueryProgress} from 'scenes/shared/queries/QueryFallback';
import {usePasses} from 'scenes/shared/queries/usePasses';
import type {CompetitionDialogProps} from '../dialogProps';
import {formatUnstaffedPanel} from '../formatUnstaffedPanel';
import type {Issue} from '../IssueRow';

interface GoLiveViewModel {
  query: QueryProgress;
  /** Undefined until the passes have loaded. */
  issues: Issue[] | undefined;
  isBlocked: boolean;
  mutation: ProgramMutation;
  goLive(): void;
}

export function useGoLiveViewModel({
  onClose,
  onOpenTab,
}: CompetitionDialogProps): GoLiveViewModel {
  const {t, formatDate, formatDay} = useTranslation();
  const {showToast} = useToast();
  const navigation = useSceneNavigation();
  const program = useProgram();
  const {licenceValidUntil} = useAdminIdentity();
  const query = usePasses();
  const mutation = useProgramMutation();
  const blockers = listSetupBlockers(program);

  function describeBlocker(blocker: SetupBlocker): Issue {
    return {
      tone: 'danger',
      title: t(`competitions.issues.${blocker}`),
      description: t(`competitions.issues.${blocker}Hint`),
      onPress: () =>
        onOpenTab(blocker === 'noGymnasts' ? 'start-list' : 'panels'),
    };
  }

  function describeWarning(warning: SetupWarning): Issue {
    const titleKey = `competitions.issues.${warning.type}` as const;
    const issue = {tone: 'warning', description: t(`${titleKey}Hint`)} as const;
    switch (warning.type) {
      case 'categoriesWithoutApparatus':
        return {
          ...issue,
          title: t(titleKey, {count: warning.categories.length}),
          subjects: warning.categories.map(category => category.name),
          onPress: () => onOpenTab('panels'),
        };
      case 'fieldsWithoutJudge':
        return {
          ...issue,
          title: t(titleKey, {
            count: warning.panels.flatMap(panel => panel.fields).length,
          }),
          subjects: warning.panels.map(formatUnstaffedPanel),
          onPress: () => onOpenTab('access'),
        };
      case 'dayWithoutJudge':
        return {
          ...issue,
          title: t(titleKey, {day: formatDay(warning.date)}),
          subjects: warning.panels.map(formatUnstaffedPanel),
          onPress: () => onOpenTab('access'),
        };
      case 'passesWithoutValidDay':
        return {
          ...issue,
          title: t(titleKey, {count: warning.passes.length}),
          subjects: warning.passes.map(pass => formatPassLabel(t, pass)),
          onPress: () => onOpenTab('access'),
        };
      case 'gymnastsWithoutSquad':
        return {
          ...issue,
          title: t(titleKey, {count: warning.gymnastCount}),
          onPress: () => {
            onClose();
            navigation.navigate('Schedule', {
              competitionId: program.competition.id,
            });
          },
        };
      case 'licenceEnding':
        return {
          ...issue,
          title: t(titleKey, {date: formatDate(warning.licenceValidUntil)}),
          onPress: () => {
            onClose();
            navigation.navigate('Settings');
          },
        };
    }
  }

  return {
    query,
    issues: query.data && [
      ...blockers.map(describeBlocker),
      ...listSetupWarnings(program, query.data, licenceValidUntil).map(
        describeWarning,
      ),
    ],
    isBlocked: blockers.length > 0,
    mutation,
    goLive: () =>
      mutation.submit(
        ({repositories, competitionId}) =>
          repositories.competitions.startCompetition({params: {competitionId}}),
        () => {
          onOpenTab('progress');
          showToast(t('competitions.goLive.done'));
        },
      ),
  };
}
