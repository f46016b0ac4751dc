import type {DisputeResolution} from '@chalkmark/contract';
import {pickRoutineKey} from '@chalkmark/scoring';
import {and, isNull} from 'drizzle-orm';
import {getSingleRow} from '../database/database';
import {ApiError, requireFound} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import type {LockedRoutine, RoutineUpdate} from '../routines/changeRoutines';
import {matchRoutine} from '../routines/routineRows';
import {disputes} from './tables';

export async function openDispute(
  transaction: CompetitionTransaction,
  {row}: LockedRoutine,
  {reason}: {reason: string},
): Promise<RoutineUpdate> {
  const {database, identity, now} = transaction;
  if (row.isDisputed) {
    throw new ApiError('ALREADY_DISPUTED', 'the routine has an open dispute');
  }
  const key = pickRoutineKey(row);
  const actorId = requireFound(identity, 'authorization').id;
  const dispute = getSingleRow(
    await database
      .insert(disputes)
      .values({
        ...key,
        competitionId: row.competitionId,
        actorId,
        reason,
        openedAt: now,
      })
      .returning(),
  );
  transaction.recordAudit({
    action: 'disputeOpened',
    targetId: dispute.id,
    ...key,
    reason,
  });
  transaction.publishEvent({type: 'dashboard.changed'});
  return {isDisputed: true};
}

export async function resolveDispute(
  transaction: CompetitionTransaction,
  {row}: LockedRoutine,
  {resolution, reason}: DisputeResolution,
): Promise<RoutineUpdate> {
  if (!row.isDisputed) {
    throw new ApiError('NOT_DISPUTED', 'the routine has no open dispute');
  }
  const dispute = getSingleRow(
    await transaction.database
      .update(disputes)
      .set({resolution, resolvedAt: transaction.now})
      .where(and(matchRoutine(disputes, row), isNull(disputes.resolvedAt)))
      .returning(),
  );
  transaction.recordAudit({
    action: resolution === 'upheld' ? 'disputeUpheld' : 'disputeRejected',
    targetId: dispute.id,
    ...pickRoutineKey(row),
    reason,
  });
  transaction.publishEvent({type: 'dashboard.changed'});
  return {isDisputed: false};
}
