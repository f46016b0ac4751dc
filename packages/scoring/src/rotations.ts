import {groupBy, difference, uniq} from 'es-toolkit';
import {
  createCircuitLookup,
  findMainCircuit,
  type CircuitLookup,
  type ScheduledCategory,
} from './circuits';
import {assignSlots, rotateLeft, type Slot} from './squadSlots';

interface ScheduledSquad {
  id: string;
  /** Null takes a free slot: an apparatus if one is free, otherwise a rest slot. */
  firstApparatusId: string | null;
}

interface ScheduledRound {
  id: string;
  /** Whether the gymnast who went first goes last on the next apparatus. */
  isStartOrderRotated: boolean;
  squads: readonly ScheduledSquad[];
}

interface ScheduledGymnast {
  id: string;
  categoryId: string;
  squadId: string | null;
}

/** `gymnasts` are in start order, and each category's `panels` in apparatus order. */
interface Schedule {
  categories: readonly ScheduledCategory[];
  rounds: readonly ScheduledRound[];
  gymnasts: readonly ScheduledGymnast[];
}

/** One squad's turn on one apparatus. `roundId` and `squadId` are null for the gymnasts who have no squad. */
export interface Rotation {
  roundId: string | null;
  squadId: string | null;
  /** Starts at 1 in each round. */
  number: number;
  /** Null for a rest slot. */
  apparatusId: string | null;
  /** The gymnasts who compete on this apparatus, in start order. Empty for a rest slot. */
  gymnastIds: string[];
}

/** Lists the apparatus that any of `gymnasts` competes on, in apparatus order. */
export function listCircuit(
  categories: readonly ScheduledCategory[],
  gymnasts: readonly Pick<ScheduledGymnast, 'categoryId'>[],
): string[] {
  const categoryIds = new Set(gymnasts.map(gymnast => gymnast.categoryId));
  return uniq(
    categories
      .filter(category => categoryIds.has(category.id))
      .flatMap(category => category.panels.map(panel => panel.apparatusId)),
  );
}

function buildSquadRotations(
  round: ScheduledRound | null,
  members: readonly ScheduledGymnast[],
  slots: readonly Slot[],
  getCircuit: CircuitLookup,
): Rotation[] {
  return slots.map((apparatusId, index) => {
    const visitedCount = slots
      .slice(0, index)
      .filter(slot => slot !== null).length;
    return {
      roundId: round?.id ?? null,
      squadId: members[0]?.squadId ?? null,
      number: index + 1,
      apparatusId,
      gymnastIds: rotateLeft(
        members,
        round?.isStartOrderRotated ? visitedCount : 0,
      )
        .filter(
          gymnast =>
            apparatusId !== null &&
            getCircuit(gymnast).apparatusIds.includes(apparatusId),
        )
        .map(gymnast => gymnast.id),
    };
  });
}

/** A squad follows the apparatus of most of its members. Apparatus that only the others use come after those. */
function buildRoundRotations(
  round: ScheduledRound,
  membersBySquadId: Record<string, ScheduledGymnast[]>,
  getCircuit: CircuitLookup,
): Rotation[] {
  const squads = round.squads.map(({id, firstApparatusId}) => {
    const members = membersBySquadId[id] ?? [];
    return {
      firstApparatusId,
      members,
      circuit: findMainCircuit(members, getCircuit),
    };
  });
  const slotSequences = assignSlots(squads);
  return squads
    .flatMap(({members}, index) => {
      const slots = members.length > 0 ? (slotSequences[index] ?? []) : [];
      const apparatusIds = uniq(
        members.flatMap(member => getCircuit(member).apparatusIds),
      );
      return buildSquadRotations(
        round,
        members,
        [...slots, ...difference(apparatusIds, slots)],
        getCircuit,
      );
    })
    .sort((a, b) => a.number - b.number);
}

/** Lists every rotation by round and number. Gymnasts with no squad come last, as one squad in plain start order. */
export function buildRotations(schedule: Schedule): Rotation[] {
  const getCircuit = createCircuitLookup(schedule.categories);
  const membersBySquadId = groupBy(
    schedule.gymnasts,
    gymnast => gymnast.squadId ?? '',
  );
  const unassignedGymnasts = membersBySquadId[''] ?? [];
  return [
    ...schedule.rounds.flatMap(round =>
      buildRoundRotations(round, membersBySquadId, getCircuit),
    ),
    ...buildSquadRotations(
      null,
      unassignedGymnasts,
      listCircuit(schedule.categories, unassignedGymnasts),
      getCircuit,
    ),
  ];
}

/** Lists each group of `rotations` that puts two or more squads on one apparatus at once. */
export function listRotationConflicts(
  rotations: readonly Rotation[],
): Rotation[][] {
  return Object.values(
    groupBy(
      rotations.filter(rotation => rotation.apparatusId !== null),
      ({roundId, number, apparatusId}) => `${roundId}/${number}/${apparatusId}`,
    ),
  ).filter(group => group.length > 1);
}
