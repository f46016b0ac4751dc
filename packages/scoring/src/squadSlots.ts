import {minBy, range, sortBy, sumBy} from 'es-toolkit';
import type {Circuit} from './circuits';

/** An apparatus id, or null for a rest slot. */
export type Slot = string | null;

interface SquadStart {
  firstApparatusId: string | null;
  /** Null for a squad with no gymnasts. */
  circuit: Circuit | null;
}

/** The squads of one round that follow each other through the same apparatus. */
interface Cycle {
  circuit: Circuit;
  squadIndexes: number[];
}

interface SequenceChoice {
  squadIndex: number;
  candidates: Slot[][];
  /** The candidate that starts on the squad's first apparatus, if it has one. */
  fixedSequence: Slot[] | undefined;
}

export function rotateLeft<T>(items: readonly T[], offset: number): T[] {
  const index = items.length > 0 ? offset % items.length : 0;
  return [...items.slice(index), ...items.slice(0, index)];
}

/**
 * Finds the cycle in which the empty squad at `squadIndex` holds a slot, so that a squad that empties moves no other squad.
 * That is the nearest cycle, looking back first, in which its first apparatus is free.
 */
function findEmptySquadCycle(
  squads: readonly SquadStart[],
  squadIndex: number,
  cycles: readonly Cycle[],
): Cycle | undefined {
  const apparatusId = squads[squadIndex]?.firstApparatusId;
  const candidates = cycles.filter(
    ({circuit, squadIndexes}) =>
      !apparatusId ||
      (circuit.apparatusIds.includes(apparatusId) &&
        squadIndexes.every(
          index => squads[index]?.firstApparatusId !== apparatusId,
        )),
  );
  return minBy(candidates, ({squadIndexes}) =>
    Math.min(
      ...squadIndexes.map(index =>
        index < squadIndex ? squadIndex - index : index,
      ),
    ),
  );
}

function buildCycles(squads: readonly SquadStart[]): Cycle[] {
  const cyclesByKey = new Map<string, Cycle>();
  squads.forEach(({circuit}, index) => {
    if (circuit) {
      const cycle = cyclesByKey.get(circuit.key) ?? {circuit, squadIndexes: []};
      cycle.squadIndexes.push(index);
      cyclesByKey.set(circuit.key, cycle);
    }
  });
  const cycles = [...cyclesByKey.values()];
  squads.forEach(({circuit}, index) => {
    if (!circuit) {
      findEmptySquadCycle(squads, index, cycles)?.squadIndexes.push(index);
    }
  });
  cycles.forEach(cycle => cycle.squadIndexes.sort((a, b) => a - b));
  return sortBy(cycles, [cycle => cycle.squadIndexes[0]]);
}

/** Lists the slot sequence from each starting point of `cycle`. It has a rest slot for each squad beyond its apparatus count. */
function listSequences({
  circuit: {apparatusIds},
  squadIndexes,
}: Cycle): Slot[][] {
  const offsets = range(Math.max(apparatusIds.length, squadIndexes.length));
  const slots = offsets.map(offset => apparatusIds[offset] ?? null);
  return offsets.map(offset => rotateLeft(slots, offset));
}

function countConflicts(
  sequence: readonly Slot[],
  otherSequences: readonly Slot[][],
): number {
  return sumBy(
    otherSequences,
    other =>
      sequence.filter((slot, index) => slot !== null && slot === other[index])
        .length,
  );
}

function listChoices(squads: readonly SquadStart[]): SequenceChoice[] {
  const choices = buildCycles(squads).flatMap(cycle => {
    const candidates = listSequences(cycle);
    return cycle.squadIndexes.map(squadIndex => ({
      squadIndex,
      candidates,
      fixedSequence: candidates.find(
        ([slot]) =>
          slot !== null && slot === squads[squadIndex]?.firstApparatusId,
      ),
    }));
  });
  return sortBy(choices, [choice => (choice.fixedSequence ? 0 : 1)]);
}

/** Gives each squad in turn its fixed sequence, or the free one with the fewest conflicts, searching from `searchOffset`. */
function assignGreedily(
  squadCount: number,
  choices: readonly SequenceChoice[],
  searchOffset: number,
): {sequences: Slot[][]; conflictCount: number} {
  const sequences = range(squadCount).map((): Slot[] => []);
  let conflictCount = 0;
  for (const {squadIndex, candidates, fixedSequence} of choices) {
    const freeCandidates = rotateLeft(candidates, searchOffset).filter(
      candidate => !sequences.includes(candidate),
    );
    const sequence =
      fixedSequence ??
      minBy(freeCandidates, candidate =>
        countConflicts(candidate, sequences),
      ) ??
      [];
    conflictCount += countConflicts(sequence, sequences);
    sequences[squadIndex] = sequence;
  }
  return {sequences, conflictCount};
}

/**
 * Returns the slot sequence of each of a round's `squads`. Squads with no first apparatus take the free starting
 * points of their cycle that conflict with the fewest other squads, which matters where two cycles share floor and vault.
 */
export function assignSlots(squads: readonly SquadStart[]): Slot[][] {
  const choices = listChoices(squads);
  const offsetCount = Math.max(
    1,
    ...squads.map(squad => squad.circuit?.apparatusIds.length ?? 0),
  );
  const assignments = range(offsetCount).map(offset =>
    assignGreedily(squads.length, choices, offset),
  );
  return (
    minBy(assignments, assignment => assignment.conflictCount)?.sequences ?? []
  );
}
