import {
  findRoutineSetup,
  isInPassScope,
  type IndexedProgram,
  type PassIdentity,
  type Round,
  type RoutineSetup,
  type Squad,
} from '@chalkmark/contract';
import {
  buildRotations,
  formatRoutineKey,
  type RoutineKey,
} from '@chalkmark/scoring';
import {range} from 'es-toolkit';

/** One routine in a rotation's start order. */
export interface RoutineSlot extends RoutineSetup {
  /** The formatted `key`. */
  id: string;
  key: RoutineKey;
  rotationId: string;
}

export interface JudgeRotation {
  id: string;
  number: number;
  /** Undefined, as is `squad`, for the gymnasts who have no squad. */
  round: Round | undefined;
  squad: Squad | undefined;
  slots: RoutineSlot[];
}

/** The routines that one pass judges. */
export interface JudgeSchedule {
  apparatusId: string;
  rotations: JudgeRotation[];
  slotsById: ReadonlyMap<string, RoutineSlot>;
}

export function buildJudgeSchedule(
  program: IndexedProgram,
  pass: PassIdentity,
): JudgeSchedule {
  function listSlots(
    rotationId: string,
    gymnastId: string,
    apparatusId: string,
  ): RoutineSlot[] {
    const setup = findRoutineSetup(program, {
      gymnastId,
      apparatusId,
      attempt: 1,
    });
    if (!setup || !isInPassScope(pass, apparatusId, setup.category.id)) {
      return [];
    }
    return range(1, setup.panel.attemptCount + 1).map(attempt => {
      const key = {gymnastId, apparatusId, attempt};
      return {...setup, id: formatRoutineKey(key), key, rotationId};
    });
  }

  const rotations = buildRotations(program)
    .flatMap(({apparatusId, gymnastIds, number, roundId, squadId}) => {
      if (apparatusId === null || apparatusId !== pass.apparatusId) {
        return [];
      }
      // A squad visits an apparatus once.
      const id = squadId ?? 'unassigned';
      return {
        id,
        number,
        round: program.roundsById.get(roundId ?? ''),
        squad: program.squadsById.get(id),
        slots: gymnastIds.flatMap(gymnastId =>
          listSlots(id, gymnastId, apparatusId),
        ),
      };
    })
    .filter(rotation => rotation.slots.length > 0);
  return {
    apparatusId: pass.apparatusId ?? '',
    rotations,
    slotsById: new Map(
      rotations.flatMap(({slots}) => slots).map(slot => [slot.id, slot]),
    ),
  };
}

export function findRotation(
  {rotations}: JudgeSchedule,
  rotationId: string | undefined,
): JudgeRotation | undefined {
  return rotations.find(({id}) => id === rotationId);
}
