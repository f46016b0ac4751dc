import {groupBy, maxBy, minBy, range, sortBy, sumBy} from 'es-toolkit';
import {
  createCircuitLookup,
  findMainCircuit,
  groupByCircuit,
  type ScheduledCategory,
} from './circuits';

interface SquadCandidate {
  id: string;
  categoryId: string;
  /** Equal for gymnasts of one club. Empty for a gymnast with no club. */
  clubKey: string;
  teamId: string | null;
}

/** A team, or one gymnast who has none. A unit is never split. */
interface Unit {
  clubKey: string;
  gymnastIds: string[];
}

/** Squad sizes may differ by this much if that keeps a club together. */
export const SQUAD_SIZE_TOLERANCE = 2;
const MIN_SUGGESTED_SQUAD_SIZE = 4;

function countGymnasts(units: readonly Unit[]): number {
  return sumBy(units, unit => unit.gymnastIds.length);
}

function createUnits(gymnasts: readonly SquadCandidate[]): Unit[] {
  const unitsById = new Map<string, Unit>();
  for (const {id, teamId, clubKey} of gymnasts) {
    const unitId = teamId ?? id;
    const unit = unitsById.get(unitId) ?? {
      clubKey: clubKey ? `club:${clubKey}` : unitId,
      gymnastIds: [],
    };
    unit.gymnastIds.push(id);
    unitsById.set(unitId, unit);
  }
  return [...unitsById.values()];
}

/** Groups `units` by club, largest club first. */
function groupByClub(units: readonly Unit[]): Unit[][] {
  return sortBy(Object.values(groupBy(units, unit => unit.clubKey)), [
    club => -countGymnasts(club),
  ]);
}

/** Selects the units of `club` whose move reduces `sizeDifference` between two squads. */
function selectBalancingUnits(
  club: readonly Unit[],
  sizeDifference: number,
): Unit[] {
  const selectedUnits: Unit[] = [];
  let remainingDifference = sizeDifference;
  for (const unit of club) {
    if (unit.gymnastIds.length < remainingDifference) {
      selectedUnits.push(unit);
      remainingDifference -= 2 * unit.gymnastIds.length;
    }
  }
  return selectedUnits;
}

/** Selects what to move from `source` to `target`: a whole club, else part of a club that is split already, else part of any club. */
function selectTransfer(
  source: readonly Unit[],
  target: readonly Unit[],
): Unit[] {
  const sizeDifference = countGymnasts(source) - countGymnasts(target);
  const clubs = groupByClub(source);
  const wholeClub = clubs.find(club => countGymnasts(club) < sizeDifference);
  if (wholeClub) {
    return wholeClub;
  }
  const targetClubKeys = new Set(target.map(unit => unit.clubKey));
  const splitClubs = groupByClub(
    source.filter(unit => targetClubKeys.has(unit.clubKey)),
  );
  const canSplitClub =
    sizeDifference > SQUAD_SIZE_TOLERANCE || target.length === 0;
  return (
    [...splitClubs, ...(canSplitClub ? clubs : [])]
      .map(club => selectBalancingUnits(club, sizeDifference))
      .find(units => units.length > 0) ?? []
  );
}

/** Every transfer reduces the sum of the squared squad sizes, so the recursion ends. */
function balanceSquads(squads: Unit[][]): Unit[][] {
  const largest = maxBy(squads, countGymnasts) ?? [];
  const smallest = minBy(squads, countGymnasts) ?? [];
  const transfer = new Set(selectTransfer(largest, smallest));
  if (transfer.size === 0) {
    return squads;
  }
  return balanceSquads(
    squads.map(squad =>
      squad === smallest
        ? [...squad, ...transfer]
        : squad.filter(unit => !transfer.has(unit)),
    ),
  );
}

function distributeGymnasts(
  gymnasts: readonly SquadCandidate[],
  squadCount: number,
): string[][] {
  const squads = range(squadCount).map((): Unit[] => []);
  for (const club of groupByClub(createUnits(gymnasts))) {
    minBy(squads, countGymnasts)?.push(...club);
  }
  return balanceSquads(squads)
    .filter(squad => squad.length > 0)
    .map(squad =>
      groupByClub(squad)
        .flat()
        .flatMap(unit => unit.gymnastIds),
    );
}

/**
 * Divides `gymnasts` into `squadCount` squads of even size, and returns each squad's gymnast ids in start order.
 * A squad has one apparatus set, so there are at least as many squads as sets. A team is never split, and a club only
 * to keep sizes within `SQUAD_SIZE_TOLERANCE`. Squads that would be empty are left out.
 */
export function fillSquads(
  categories: readonly ScheduledCategory[],
  gymnasts: readonly SquadCandidate[],
  squadCount: number,
): string[][] {
  const groups = groupByCircuit(gymnasts, createCircuitLookup(categories)).map(
    members => ({members, squadCount: 1}),
  );
  for (let count = groups.length; count < squadCount; count += 1) {
    const group = maxBy(
      groups,
      candidate => candidate.members.length / candidate.squadCount,
    );
    if (group) {
      group.squadCount += 1;
    }
  }
  return groups.flatMap(group =>
    distributeGymnasts(group.members, group.squadCount),
  );
}

/** Suggests one squad per apparatus of each apparatus set, or fewer where the squads would be very small. */
export function suggestSquadCount(
  categories: readonly ScheduledCategory[],
  gymnasts: readonly {categoryId: string}[],
): number {
  const getCircuit = createCircuitLookup(categories);
  return sumBy(groupByCircuit(gymnasts, getCircuit), members => {
    const apparatusCount =
      findMainCircuit(members, getCircuit)?.apparatusIds.length ?? 0;
    return Math.max(
      1,
      Math.min(
        apparatusCount,
        Math.floor(members.length / MIN_SUGGESTED_SQUAD_SIZE),
      ),
    );
  });
}
