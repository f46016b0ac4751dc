import {getFieldEntry, type FieldRevision} from '@chalkmark/contract';
import type {Field} from '@chalkmark/scoring';
import {ApiError} from '../http/ApiError';
import {createCategoryFinalError} from '../program/finalResults';
import type {LockedRoutine} from '../routines/changeRoutines';

export function createAlreadySubmittedError(field: Field): ApiError {
  return new ApiError(
    'ALREADY_SUBMITTED',
    `Already submitted: field ${field} has a sent mark`,
    {field: 'field'},
  );
}

export function findRevisionConflict(
  {row}: LockedRoutine,
  {field, revision}: FieldRevision,
): ApiError | null {
  const currentRevision = getFieldEntry(row, field).revision;
  return revision === currentRevision
    ? null
    : new ApiError(
        'REVISION_OUTDATED',
        `revision is ${revision}, but field ${field} is at ${currentRevision}`,
        {field: 'revision'},
      );
}

/** Returns the reason why no caller may write `mark` to its field, or null. */
export function findWriteConflict(
  locked: LockedRoutine,
  mark: FieldRevision,
): ApiError | null {
  const {row, panel} = locked;
  if (row.outcome !== 'judged') {
    return new ApiError(
      'ROUTINE_NOT_JUDGED',
      `the routine's outcome is ${row.outcome}`,
    );
  }
  if (!(row.panelFields ?? panel.fields).includes(mark.field)) {
    return new ApiError(
      'FIELD_NOT_IN_PANEL',
      `field ${mark.field} is not in the routine's panel`,
      {field: 'field'},
    );
  }
  return findRevisionConflict(locked, mark);
}

/** Returns the reason why a judge may not send `mark`, or null. */
export function findSubmissionConflict(
  locked: LockedRoutine,
  mark: FieldRevision,
): ApiError | null {
  const {state} = getFieldEntry(locked.row, mark.field);
  if (state === 'sent') {
    return createAlreadySubmittedError(mark.field);
  }
  if (locked.category.isFinal) {
    return createCategoryFinalError(locked.category);
  }
  if (locked.gymnast.isWithdrawn && state !== 'unlocked') {
    return new ApiError('GYMNAST_WITHDRAWN', 'the gymnast is withdrawn', {
      field: 'gymnastId',
    });
  }
  return findWriteConflict(locked, mark);
}
