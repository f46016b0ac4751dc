import {maxBy, range, uniqBy} from 'es-toolkit';
import type {Rotation} from './rotations';
import type {Panel, RoutineKey, RoutineResult} from './routineTypes';

/** An `exempt` routine needs no marks and does not show that its rotation has begun. */
export type RoutineStage = 'pending' | 'started' | 'finished' | 'exempt';

interface DatedRound {
  id: string;
  /** YYYY-MM-DD. */
  date: string;
}

/** The parts of an indexed program that rotation progress reads. */
interface IndexedSchedule {
  rounds: readonly DatedRound[];
  gymnastsById: ReadonlyMap<string, {categoryId: string; isWithdrawn: boolean}>;
  categoriesById: ReadonlyMap<string, {panels: readonly Panel[]}>;
}

export interface StagedRoutine extends RoutineKey {
  stage: RoutineStage;
}

export interface RotationProgress {
  rotation: Rotation;
  /** In start order, without the exempt ones. */
  routines: StagedRoutine[];
  finishedCount: number;
  hasBegun: boolean;
}

/** `result` is undefined for a routine that was never touched. */
export function getRoutineStage(
  result: RoutineResult | undefined,
  isWithdrawn: boolean,
): RoutineStage {
  if (result?.outcome === 'didNotStart') {
    return 'exempt';
  }
  if (result?.score || result?.isUnderReview) {
    return 'finished';
  }
  if (isWithdrawn) {
    return 'exempt';
  }
  return result?.status === 'partial' ? 'started' : 'pending';
}

function listStagedRoutines(
  schedule: IndexedSchedule,
  {apparatusId, gymnastIds}: Rotation,
  getStage: (key: RoutineKey, isWithdrawn: boolean) => RoutineStage,
): StagedRoutine[] {
  return gymnastIds.flatMap(gymnastId => {
    const gymnast = schedule.gymnastsById.get(gymnastId);
    const panel = schedule.categoriesById
      .get(gymnast?.categoryId ?? '')
      ?.panels.find(candidate => candidate.apparatusId === apparatusId);
    if (!gymnast || !panel) {
      return [];
    }
    return range(1, panel.attemptCount + 1).map(attempt => {
      const key = {gymnastId, apparatusId: panel.apparatusId, attempt};
      const stage = getStage(key, gymnast.isWithdrawn);
      return {gymnastId, apparatusId: panel.apparatusId, attempt, stage};
    });
  });
}

/** One gymnast who competes early, or is marked by mistake, does not begin her rotation. */
function hasRotationBegun(
  routines: readonly StagedRoutine[],
  previousRoutines: readonly StagedRoutine[],
): boolean {
  const isMarked = ({stage}: StagedRoutine): boolean => stage !== 'pending';
  const markedGymnastCount = uniqBy(
    routines.filter(isMarked),
    ({gymnastId}) => gymnastId,
  ).length;
  const isDue =
    2 * previousRoutines.filter(isMarked).length >= previousRoutines.length;
  return markedGymnastCount >= (isDue ? 1 : 2);
}

/** Lists the progress of each rotation on `apparatusId`, in order. Omits those whose routines are all exempt. */
export function listRotationProgress(
  schedule: IndexedSchedule,
  rotations: readonly Rotation[],
  apparatusId: string,
  getStage: (key: RoutineKey, isWithdrawn: boolean) => RoutineStage,
): RotationProgress[] {
  const stagedRotations = rotations
    .filter(rotation => rotation.apparatusId === apparatusId)
    .map(rotation => ({
      rotation,
      routines: listStagedRoutines(schedule, rotation, getStage).filter(
        ({stage}) => stage !== 'exempt',
      ),
    }))
    .filter(({routines}) => routines.length > 0);
  return stagedRotations.map(({rotation, routines}, index) => ({
    rotation,
    routines,
    finishedCount: routines.filter(({stage}) => stage === 'finished').length,
    hasBegun: hasRotationBegun(
      routines,
      stagedRotations[index - 1]?.routines ?? [],
    ),
  }));
}

function isRotationFinished(progress: RotationProgress): boolean {
  return progress.finishedCount === progress.routines.length;
}

/** Lists the rounds on `today`. If there are none, lists those of the latest earlier day, or else of the first day. */
function listRoundsOfDay<Round extends DatedRound>(
  rounds: readonly Round[],
  today: string,
): Round[] {
  const dates = rounds.map(round => round.date).sort();
  const date = dates.filter(candidate => candidate <= today).pop() ?? dates[0];
  return rounds.filter(round => round.date === date);
}

/**
 * Returns the rotation that is at one apparatus now, given its `listRotationProgress`: the first unfinished
 * one of the day, counting from the last that has begun. Gymnasts with no squad follow the day's rounds.
 * Returns the day's last rotation if all are finished, and null if the day has none.
 */
export function findCurrentRotation(
  progressList: readonly RotationProgress[],
  rounds: readonly DatedRound[],
  today: string,
): RotationProgress | null {
  const roundIds = new Set<string | null>(
    listRoundsOfDay(rounds, today).map(round => round.id),
  );
  const scheduled = progressList.filter(({rotation}) =>
    roundIds.has(rotation.roundId),
  );
  const lastBegunIndex = scheduled
    .map(progress => progress.hasBegun)
    .lastIndexOf(true);
  const candidates = [
    ...scheduled.slice(Math.max(0, lastBegunIndex)),
    ...progressList.filter(({rotation}) => rotation.roundId === null),
  ];
  return (
    candidates.find(progress => !isRotationFinished(progress)) ??
    candidates[candidates.length - 1] ??
    null
  );
}

/** Returns the round of the day that has the newest of `scores`, or else the day's first. Returns null if there are no rounds. */
export function findRunningRound<
  Round extends DatedRound & {squads: readonly {id: string}[]},
>(
  schedule: {
    rounds: readonly Round[];
    gymnastsById: ReadonlyMap<string, {squadId: string | null}>;
  },
  scores: readonly {gymnastId: string; updatedAt: string}[],
  today: string,
): Round | null {
  const rounds = listRoundsOfDay(schedule.rounds, today);
  const roundsBySquadId = new Map(
    rounds.flatMap(round => round.squads.map(squad => [squad.id, round])),
  );
  const scoredRounds = scores.flatMap(({gymnastId, updatedAt}) => {
    const squadId = schedule.gymnastsById.get(gymnastId)?.squadId;
    const round = roundsBySquadId.get(squadId ?? '');
    return round ? {round, timeMs: Date.parse(updatedAt)} : [];
  });
  return maxBy(scoredRounds, ({timeMs}) => timeMs)?.round ?? rounds[0] ?? null;
}
