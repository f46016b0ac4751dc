import {
  getFieldEntry,
  type Routine,
  type RoutineSetup,
} from '@chalkmark/contract';
import {
  deriveRoutineResult,
  FIELDS,
  getRoutineProgress,
  resolvePanelFields,
  type RoutineKey,
} from '@chalkmark/scoring';
import {and, eq, isNull} from 'drizzle-orm';
import {isEqual} from 'es-toolkit';
import type {ServerContext} from '../context';
import {unlockRequests} from '../corrections/tables';
import {getSingleRow} from '../database/database';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {updateRankings} from '../rankings/updateRankings';
import {requireRoutineSetup} from './routineAccess';
import {
  lockRoutineRows,
  matchRoutine,
  toRoutine,
  upsertRoutines,
  type RoutineRow,
} from './routineRows';
import {upsertScores} from './scoreRows';

export interface LockedRoutine extends RoutineSetup {
  row: RoutineRow;
}

export type RoutineUpdate = Partial<
  Pick<RoutineRow, 'fields' | 'panelFields' | 'outcome' | 'isDisputed'>
>;

export interface RoutineChange {
  locked: LockedRoutine;
  update: RoutineUpdate;
}

type SavedRoutines<Changes> = {[Index in keyof Changes]: Routine};

interface DerivedChange {
  locked: LockedRoutine;
  row: RoutineRow;
  routine: Routine;
  isResultChanged: boolean;
  isRankingAffected: boolean;
}

/** Checks that the actor may change the routine `key` now, and locks it. Lock several routines in key order. */
export async function lockRoutine(
  {database, program, identity, now}: CompetitionTransaction,
  key: RoutineKey,
): Promise<LockedRoutine> {
  const {id, status} = program.competition;
  const setup = requireRoutineSetup(program, identity, key);
  if (status !== 'live') {
    throw new ApiError(
      status === 'draft' ? 'COMPETITION_NOT_STARTED' : 'COMPETITION_READ_ONLY',
      `the competition's status is ${status}`,
    );
  }
  return {
    ...setup,
    row: getSingleRow(await lockRoutineRows(database, id, [key], now)),
  };
}

function deriveChange(
  {locked, update}: RoutineChange,
  now: Date,
): DerivedChange {
  const {ruleSet} = locked.category;
  const row = {
    ...locked.row,
    ...update,
    version: locked.row.version + 1,
    updatedAt: now,
  };
  row.panelFields = resolvePanelFields(row, locked.panel.fields);
  const results = [
    deriveRoutineResult(locked.row, ruleSet),
    deriveRoutineResult(row, ruleSet),
  ];
  const isResultChanged = !isEqual(results[0], results[1]);
  return {
    locked,
    row,
    routine: toRoutine(row, ruleSet),
    isResultChanged,
    isRankingAffected:
      isResultChanged &&
      results.some(result => getRoutineProgress(result, false) !== 'pending'),
  };
}

/** Any change to a field resolves its open unlock request. */
async function resolveUnlockRequests(
  transaction: CompetitionTransaction,
  {locked, row}: DerivedChange,
): Promise<void> {
  for (const field of FIELDS) {
    const {unlockRequest} = getFieldEntry(row, field);
    if (
      getFieldEntry(locked.row, field).unlockRequest === 'open' &&
      unlockRequest !== 'open'
    ) {
      await transaction.database
        .update(unlockRequests)
        .set({
          resolvedAt: transaction.now,
          resolution: unlockRequest ?? 'granted',
        })
        .where(
          and(
            matchRoutine(unlockRequests, row),
            eq(unlockRequests.field, field),
            isNull(unlockRequests.resolvedAt),
          ),
        );
      transaction.publishEvent({type: 'dashboard.changed'});
    }
  }
}

function publishChange(
  transaction: CompetitionTransaction,
  {locked, routine, isResultChanged, isRankingAffected}: DerivedChange,
): void {
  const {category} = locked;
  transaction.publishEvent(
    {type: 'mark.state', routine},
    {categoryId: category.id, isPublic: false},
  );
  if (isResultChanged) {
    transaction.publishEvent(
      {type: 'score.updated', score: routine},
      {
        categoryId: category.id,
        isPublic: isRankingAffected && !category.isHeldBack,
      },
    );
  }
}

/** Stores each change with its score, rankings and events. Returns the changed routines, unredacted, in the same order. */
export async function saveRoutines<
  const Changes extends readonly RoutineChange[],
>(
  context: ServerContext,
  transaction: CompetitionTransaction,
  routineChanges: Changes,
): Promise<SavedRoutines<Changes>> {
  const {database, now, program} = transaction;
  const changes = routineChanges.map(change => deriveChange(change, now));
  for (const change of changes) {
    publishChange(transaction, change);
    await resolveUnlockRequests(transaction, change);
  }
  await updateRankings(
    context.rankingCache,
    transaction,
    changes
      .filter(change => change.isRankingAffected)
      .map(change => change.routine),
  );
  transaction.deferWrite(() =>
    upsertRoutines(
      database,
      changes.map(change => change.row),
    ),
  );
  transaction.deferWrite(() =>
    upsertScores(
      database,
      program.competition.id,
      changes
        .filter(change => change.isResultChanged)
        .map(change => change.routine),
    ),
  );
  return changes.map(change => change.routine) as SavedRoutines<Changes>;
}
