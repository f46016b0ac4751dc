import type {Gymnast, Round, Squad} from '@chalkmark/contract';
import {
  buildRotations,
  listRotationConflicts,
  type Rotation,
} from '@chalkmark/scoring';
import {groupBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';

export interface SquadOverview {
  squad: Squad;
  /** In start order. */
  members: Gymnast[];
  rotations: Rotation[];
}

export type ScheduleDialog =
  | {type: 'addRound'}
  | {type: 'editRound' | 'deleteRound' | 'fillRound' | 'addSquad'; round: Round}
  | ({
      type: 'editSquad' | 'deleteSquad' | 'addMembers' | 'reorderMembers';
      round: Round;
    } & SquadOverview)
  | {type: 'moveGymnast'; gymnast: Gymnast};

export interface ScheduleViewModel {
  /** Undefined while there are no rounds. */
  round: Round | undefined;
  selectRound(roundId: string): void;
  squads: SquadOverview[];
  conflicts: Rotation[][];
  unassignedGymnasts: Gymnast[];
  setIsStartOrderRotated(round: Round, isStartOrderRotated: boolean): void;
  errorMessage: string | undefined;
  dialog: ScheduleDialog | null;
  setDialog(dialog: ScheduleDialog | null): void;
}

export function useScheduleViewModel(): ScheduleViewModel {
  const program = useProgram();
  const mutation = useProgramMutation();
  const [roundId, selectRound] = useState('');
  const [dialog, setDialog] = useState<ScheduleDialog | null>(null);
  const round = program.roundsById.get(roundId) ?? program.rounds[0];

  const plan = useMemo(() => {
    const membersBySquadId = groupBy(
      program.gymnasts,
      gymnast => gymnast.squadId ?? '',
    );
    const rotations = buildRotations(program).filter(
      rotation => rotation.roundId === round?.id,
    );
    return {
      squads: (round?.squads ?? []).map(squad => ({
        squad,
        members: membersBySquadId[squad.id] ?? [],
        rotations: rotations.filter(rotation => rotation.squadId === squad.id),
      })),
      conflicts: listRotationConflicts(rotations),
      unassignedGymnasts: (membersBySquadId[''] ?? []).filter(
        gymnast => !gymnast.isWithdrawn,
      ),
    };
  }, [program, round]);

  return {
    ...plan,
    round,
    selectRound,
    setIsStartOrderRotated: (
      {id, name, date, startTime},
      isStartOrderRotated,
    ) =>
      mutation.submit(({repositories, competitionId}) =>
        repositories.schedule.updateRound({
          params: {competitionId, roundId: id},
          body: {name, date, startTime, isStartOrderRotated},
        }),
      ),
    errorMessage: mutation.errorMessage,
    dialog,
    setDialog,
  };
}
