import type {Apparatus, Pass, RoutineScore} from '@chalkmark/contract';
import {findCurrentRotation, type Rotation} from '@chalkmark/scoring';
import {groupBy} from 'es-toolkit';
import {useMemo} from 'react';
import type {RoutineIndex} from 'data/queries/routineIndex';
import {useSceneNavigation} from 'scenes/routes';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useDashboard} from 'scenes/shared/queries/useDashboard';
import {usePaperSlips} from 'scenes/shared/queries/usePaperSlips';
import {usePasses} from 'scenes/shared/queries/usePasses';
import {listApparatusProgress} from '../../apparatusProgress';
import {listOpenItems, type OpenItem} from './openItems';

const DEVICE_NOTICE_DURATION_MS = 5 * 60_000;

export interface ApparatusState {
  apparatus: Apparatus;
  /** Null if the apparatus has no rotation today, and undefined while that is unknown. */
  rotation: Rotation | null | undefined;
  finishedCount: number;
  routineCount: number;
  /** The passes that are valid today. */
  passes: Pass[] | undefined;
}

interface DashboardViewModel {
  openItems: OpenItem[];
  /** Empty unless the competition is live. */
  apparatusStates: ApparatusState[];
  deviceReplacements: {id: string; label: string; replacedAt: string}[];
  rejectedSlipCount: number;
  openPaperEntry(): void;
}

export function useDashboardViewModel(
  scores: RoutineIndex<RoutineScore> | null,
): DashboardViewModel {
  const navigation = useSceneNavigation();
  const program = useProgram();
  const {data: dashboard} = useDashboard();
  const {data: passes, dataUpdatedAt: passesUpdatedAtMs} = usePasses();
  const slips = usePaperSlips();
  const isLive = program.competition.status === 'live';
  const apparatusProgress = useMemo(
    () => (isLive && scores ? listApparatusProgress(program, scores) : []),
    [isLive, program, scores],
  );
  const passesByApparatusId = useMemo(
    () =>
      groupBy(
        passes?.filter(pass => !pass.revoked && pass.validity === 'today') ??
          [],
        pass => pass.apparatusId ?? '',
      ),
    [passes],
  );
  const skippedRoutines = apparatusProgress.flatMap(
    progress => progress.skippedRoutines,
  );
  return {
    openItems: dashboard ? listOpenItems(dashboard, skippedRoutines) : [],
    apparatusStates: (isLive ? program.apparatus : []).map(
      (apparatus, index) => {
        const progressList = apparatusProgress[index]?.progressList;
        const current =
          progressList && dashboard
            ? findCurrentRotation(progressList, program.rounds, dashboard.today)
            : undefined;
        return {
          apparatus,
          rotation: current && current.rotation,
          finishedCount: current?.finishedCount ?? 0,
          routineCount: current?.routines.length ?? 0,
          passes: passesByApparatusId[apparatus.id],
        };
      },
    ),
    deviceReplacements: (passes ?? []).flatMap(
      ({id, label, deviceReplacedAt: replacedAt}) =>
        replacedAt &&
        passesUpdatedAtMs - Date.parse(replacedAt) < DEVICE_NOTICE_DURATION_MS
          ? {id, label, replacedAt}
          : [],
    ),
    rejectedSlipCount: slips.filter(slip => slip.errorCode !== null).length,
    openPaperEntry: () =>
      navigation.navigate('PaperEntry', {
        competitionId: program.competition.id,
      }),
  };
}
