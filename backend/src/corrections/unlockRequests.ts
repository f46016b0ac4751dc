import type {UnlockRequest} from '@chalkmark/contract';
import {pickRoutineKey} from '@chalkmark/scoring';
import {requirePassIdentity} from '../auth/principal';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import type {LockedRoutine, RoutineUpdate} from '../routines/changeRoutines';
import {assertOwnField} from '../routines/routineAccess';
import {replaceFieldEntry, requireFieldEntry} from './fieldCorrections';
import {unlockRequests} from './tables';

export async function requestUnlock(
  transaction: CompetitionTransaction,
  locked: LockedRoutine,
  request: UnlockRequest,
): Promise<RoutineUpdate> {
  const {database, identity, now} = transaction;
  const {field, reason} = request;
  assertOwnField(identity, field);
  const entry = requireFieldEntry(locked, request, ['sent']);
  if (entry.unlockRequest !== 'open') {
    const key = pickRoutineKey(locked.row);
    await database.insert(unlockRequests).values({
      ...key,
      competitionId: locked.row.competitionId,
      field,
      reason,
      actorId: requirePassIdentity(identity).id,
      openedAt: now,
    });
    transaction.recordAudit({
      action: 'unlockRequested',
      targetId: key.gymnastId,
      ...key,
      field,
      reason,
    });
    transaction.publishEvent({type: 'dashboard.changed'});
  }
  return replaceFieldEntry(locked, field, {...entry, unlockRequest: 'open'});
}

export async function denyUnlockRequest(
  transaction: CompetitionTransaction,
  locked: LockedRoutine,
  request: UnlockRequest,
): Promise<RoutineUpdate> {
  const {field, reason} = request;
  const entry = requireFieldEntry(locked, request, ['sent']);
  if (entry.unlockRequest !== 'open') {
    throw new ApiError(
      'NO_OPEN_UNLOCK_REQUEST',
      `field ${field} has no open unlock request`,
      {field: 'field'},
    );
  }
  transaction.recordAudit({
    action: 'unlockDenied',
    targetId: locked.gymnast.id,
    ...pickRoutineKey(locked.row),
    field,
    reason,
  });
  return replaceFieldEntry(locked, field, {...entry, unlockRequest: 'denied'});
}
