import {
  listSetupBlockers,
  listUnstaffedPanels,
  type Competition,
  type CompetitionStatus,
  type IndexedProgram,
  type Pass,
  type Program,
} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';
import {createIssuedPassesQuery} from 'data/queries/passQueries';
import {useDevice} from 'platform/DeviceContext';
import {
  COMPETITION_TABS,
  type CompetitionTab,
  type SceneProps,
} from 'scenes/routes';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {useFinishedCategoryCount} from './useFinishedCategoryCount';
import {useOpenItemCount} from './useOpenItemCount';

export type CompetitionDialogName =
  'edit' | 'delete' | 'goLive' | 'close' | 'reopen' | 'anonymise';
export type SetupStep = 'start-list' | 'panels' | 'access' | 'passwords';

export interface CompetitionDetailViewModel {
  competition: Competition;
  tab: CompetitionTab;
  /** Also closes the open dialog. */
  openTab(tab: CompetitionTab): void;
  badgeCounts: Partial<Record<CompetitionTab, number>>;
  /** Null once nothing is left to set up. */
  nextStep: SetupStep | null;
  /** True if going live, or closing, is all that is left to do. */
  isStatusChangeDue: boolean;
  dialogName: CompetitionDialogName | null;
  openDialog(name: CompetitionDialogName): void;
  closeDialog(): void;
}

const DEFAULT_TABS: Record<CompetitionStatus, CompetitionTab> = {
  draft: 'start-list',
  live: 'progress',
  closed: 'results',
};

function findNextStep(
  program: Program,
  passes: Pass[] | undefined,
): SetupStep | null {
  if (program.competition.status !== 'draft') {
    return null;
  }
  const [blocker] = listSetupBlockers(program);
  if (blocker) {
    return blocker === 'noGymnasts' ? 'start-list' : 'panels';
  }
  return passes && listUnstaffedPanels(program, passes).length > 0
    ? 'access'
    : null;
}

function hasOnlyFinalResults({
  gymnasts,
  categoriesById,
}: IndexedProgram): boolean {
  return gymnasts.every(
    ({categoryId}) => categoriesById.get(categoryId)?.isFinal,
  );
}

export function useCompetitionDetailViewModel({
  navigation,
  route,
}: SceneProps<'CompetitionDetail'>): CompetitionDetailViewModel {
  const {guardAgainstUnload} = useDevice();
  const program = useProgram();
  const {competition} = program;
  // Fixed at mount, so that a status change on another device does not switch the tab.
  const [defaultTab] = useState(DEFAULT_TABS[competition.status]);
  const [dialogName, setDialogName] = useState<CompetitionDialogName | null>(
    null,
  );
  const {data: passes} = usePasses();
  const tab =
    COMPETITION_TABS.find(name => name === route.params.tab) ?? defaultTab;
  const openItemCount = useOpenItemCount(tab);
  const finishedCategoryCount = useFinishedCategoryCount();
  const {data: issuedPasses = []} = useQuery(
    createIssuedPassesQuery(competition.id),
  );
  const hasPasswords = issuedPasses.length > 0;
  const setupStep = useMemo(
    () => findNextStep(program, passes),
    [program, passes],
  );
  useEffect(
    () => (hasPasswords ? guardAgainstUnload() : undefined),
    [hasPasswords, guardAgainstUnload],
  );
  const nextStep = hasPasswords ? 'passwords' : setupStep;

  return {
    competition,
    tab,
    openTab: nextTab => {
      setDialogName(null);
      navigation.setParams({tab: nextTab});
    },
    badgeCounts: {progress: openItemCount, results: finishedCategoryCount},
    nextStep,
    isStatusChangeDue:
      competition.status === 'draft'
        ? nextStep === null
        : competition.status === 'live' && hasOnlyFinalResults(program),
    dialogName,
    openDialog: setDialogName,
    closeDialog: () => setDialogName(null),
  };
}
