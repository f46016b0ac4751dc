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
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {updateRankings} from '../rankings/updateRankings';
import {redactRoutine} from './redactRoutine';
import {requireRoutineSetup} from './routineAccess';
import {
  lockRoutineRow,
  matchRoutine,
  toRoutine,
  updateRoutine,
  type RoutineRow,
} from './routineRows';
import {upsertScore} from './scoreRows';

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

interface DerivedChange {
  locked: LockedRoutine;
  row: RoutineRow;
  routine: Routine;
  isResultChanged: boolean;
  isRankingAffected: boolean;
}

/** Checks that the actor may change the routine `key` now, and locks it. Lock several routines in key order. */
export async function lockRoutine(
  {database, program, identity}: CompetitionTransaction,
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
  return {...setup, row: await lockRoutineRow(database, id, key)};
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

/** Any change to a field answers its open unlock request. */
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

async function writeChange(
  transaction: CompetitionTransaction,
  change: DerivedChange,
): Promise<void> {
  const {database} = transaction;
  await Promise.all([
    updateRoutine(database, change.row),
    change.isResultChanged &&
      upsertScore(database, change.row.competitionId, change.routine),
    resolveUnlockRequests(transaction, change),
  ]);
}

/** Stores each change with its score, rankings and events. Returns the routine of `change` as the actor may see it. */
export async function saveRoutines(
  context: ServerContext,
  transaction: CompetitionTransaction,
  change: RoutineChange,
  ...otherChanges: RoutineChange[]
): Promise<Routine> {
  const firstChange = deriveChange(change, transaction.now);
  const changes = [
    firstChange,
    ...otherChanges.map(other => deriveChange(other, transaction.now)),
  ];
  changes.forEach(derived => publishChange(transaction, derived));
  // Rankings come first: on a cache miss they load their previous state from the scores that are about to change.
  await updateRankings(
    context.rankingCache,
    transaction,
    changes
      .filter(derived => derived.isRankingAffected)
      .map(derived => derived.routine),
  );
  await Promise.all(changes.map(derived => writeChange(transaction, derived)));
  return redactRoutine(firstChange.routine, transaction.identity);
}
