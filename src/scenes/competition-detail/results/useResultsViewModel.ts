import type {CompetitionStatus, TeamRanking} from '@chalkmark/contract';
import type {RoutineKey} from '@chalkmark/scoring';
import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {listRoutines} from 'data/queries/routineIndex';
import {useSceneNavigation} from 'scenes/routes';
import {useOpenScoreDetail} from 'scenes/shared/navigation/useOpenScoreDetail';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import type {QueryProgress} from 'scenes/shared/queries/QueryFallback';
import {useHoldBack} from 'scenes/shared/rankings/useHoldBack';
import {listCategoryProgress, type CategoryProgress} from './categoryProgress';

type DialogName = 'finalise' | 'reopen';

export interface ResultsViewModel {
  status: CompetitionStatus;
  query: QueryProgress;
  /** Undefined until the scores are loaded. */
  progressList: CategoryProgress[] | undefined;
  teamRankings: TeamRanking[];
  dialog: {name: DialogName; progress: CategoryProgress} | null;
  openDialog(name: DialogName, categoryId: string): void;
  closeDialog(): void;
  setHeldBack(categoryId: string, isHeldBack: boolean): void;
  openRoutine(key: RoutineKey): void;
  openRankings(rankingId: string): void;
  openAwards(rankingId: string): void;
  openHallScreen(): void;
}

export function useResultsViewModel(): ResultsViewModel {
  const navigation = useSceneNavigation();
  const openScoreDetail = useOpenScoreDetail();
  const program = useProgram();
  const {id: competitionId, status} = program.competition;
  const query = useQuery(useLiveQueries().scores);
  const {setHeldBack} = useHoldBack();
  const [selection, setSelection] = useState<{
    name: DialogName;
    categoryId: string;
  } | null>(null);
  const progressList = useMemo(
    () => query.data && listCategoryProgress(program, listRoutines(query.data)),
    [program, query.data],
  );
  const progress = progressList?.find(
    ({category}) => category.id === selection?.categoryId,
  );
  return {
    status,
    query,
    progressList,
    teamRankings: program.teamRankings,
    dialog: selection && progress ? {name: selection.name, progress} : null,
    openDialog: (name, categoryId) => setSelection({name, categoryId}),
    closeDialog: () => setSelection(null),
    setHeldBack,
    openRoutine: key => {
      setSelection(null);
      openScoreDetail(key);
    },
    openRankings: rankingId =>
      navigation.navigate('Rankings', {competitionId, rankingId}),
    openAwards: rankingId =>
      navigation.navigate('Awards', {competitionId, rankingId}),
    openHallScreen: () => navigation.navigate('HallScreen', {competitionId}),
  };
}
