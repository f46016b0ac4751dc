import {groupBy, range, uniq} from 'es-toolkit';

interface ScheduledSquad {
  id: string;
  /** Null takes the next free slot: an apparatus if one is free, otherwise a rest slot. */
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

interface ScheduledCategory {
  id: string;
  panels: readonly {apparatusId: string}[];
}

/** `gymnasts` are in start order, and each category's `panels` in apparatus order. */
export interface Schedule {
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

/** An apparatus id, or null for a rest slot. */
type Slot = string | null;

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

function rotateLeft<T>(items: readonly T[], offset: number): T[] {
  const index = items.length > 0 ? offset % items.length : 0;
  return [...items.slice(index), ...items.slice(0, index)];
}

/** Returns the slot sequence of each squad. `squads` share `circuit`. */
function assignSlots(
  squads: readonly ScheduledSquad[],
  circuit: readonly string[],
): Slot[][] {
  const slots: Slot[] = range(Math.max(circuit.length, squads.length)).map(
    index => circuit[index] ?? null,
  );
  const chosenIndexes = squads.map(squad =>
    circuit.indexOf(squad.firstApparatusId ?? ''),
  );
  const freeIndexes = range(slots.length).filter(
    index => !chosenIndexes.includes(index),
  );
  return chosenIndexes.map(index =>
    rotateLeft(slots, index >= 0 ? index : (freeIndexes.shift() ?? 0)),
  );
}

function buildSquadRotations(
  schedule: Schedule,
  round: ScheduledRound | null,
  members: readonly ScheduledGymnast[],
  slots: readonly Slot[],
): Rotation[] {
  return slots.map((apparatusId, index) => {
    const categoryIds = new Set(
      schedule.categories
        .filter(category =>
          category.panels.some(panel => panel.apparatusId === apparatusId),
        )
        .map(category => category.id),
    );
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
        .filter(gymnast => categoryIds.has(gymnast.categoryId))
        .map(gymnast => gymnast.id),
    };
  });
}

function buildRoundRotations(
  schedule: Schedule,
  round: ScheduledRound,
  membersBySquadId: Record<string, ScheduledGymnast[]>,
): Rotation[] {
  const squads = round.squads.flatMap(squad => {
    const members = membersBySquadId[squad.id];
    return members
      ? {...squad, members, circuit: listCircuit(schedule.categories, members)}
      : [];
  });
  // Squads rotate among those with the same apparatus, so women's and men's squads can share a round.
  const groups = Object.values(
    groupBy(squads, squad => [...squad.circuit].sort().join()),
  );
  return groups
    .flatMap(group => {
      const slotSequences = assignSlots(group, group[0]?.circuit ?? []);
      return group.flatMap((squad, index) =>
        buildSquadRotations(
          schedule,
          round,
          squad.members,
          slotSequences[index] ?? [],
        ),
      );
    })
    .sort((a, b) => a.number - b.number);
}

/** Lists every rotation by round and number. Gymnasts with no squad come last, as one squad in plain start order. */
export function buildRotations(schedule: Schedule): Rotation[] {
  const membersBySquadId = groupBy(
    schedule.gymnasts,
    gymnast => gymnast.squadId ?? '',
  );
  const unassignedGymnasts = membersBySquadId[''] ?? [];
  return [
    ...schedule.rounds.flatMap(round =>
      buildRoundRotations(schedule, round, membersBySquadId),
    ),
    ...buildSquadRotations(
      schedule,
      null,
      unassignedGymnasts,
      listCircuit(schedule.categories, unassignedGymnasts),
    ),
  ];
}
