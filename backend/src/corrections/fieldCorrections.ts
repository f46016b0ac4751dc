import {
  getFieldEntry,
  type EnteredMarks,
  type FieldCorrection,
  type FieldEntry,
  type FieldRevision,
} from '@chalkmark/contract';
import {pickRoutineKey, type Field, type FieldState} from '@chalkmark/scoring';
import {randomUUID} from 'node:crypto';
import {getSingleRow} from '../database/database';
import {ApiError} from '../http/ApiError';
import {describeMarkChange} from '../marks/auditMark';
import {
  createAlreadySubmittedError,
  findRevisionConflict,
  findWriteConflict,
} from '../marks/markConflicts';
import {
  insertMarks,
  matchCurrentMarks,
  supersedeMarks,
  type MarkRow,
} from '../marks/markRows';
import {marks} from '../marks/tables';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import type {LockedRoutine, RoutineUpdate} from '../routines/changeRoutines';

/** Returns the field's entry. Throws unless it is at the requested revision and in one of `states`. */
export function requireFieldEntry(
  locked: LockedRoutine,
  request: FieldRevision,
  states: FieldState[],
): FieldEntry {
  const conflict = findRevisionConflict(locked, request);
  if (conflict) {
    throw conflict;
  }
  const entry = getFieldEntry(locked.row, request.field);
  if (!states.includes(entry.state)) {
    throw new ApiError(
      'FIELD_NOT_SENT',
      `field ${request.field} is ${entry.state}`,
      {field: 'field'},
    );
  }
  return entry;
}

export function replaceFieldEntry(
  {row}: LockedRoutine,
  field: Field,
  entry: FieldEntry,
): RoutineUpdate {
  return {fields: {...row.fields, [field]: entry}};
}

export async function unlockField(
  transaction: CompetitionTransaction,
  locked: LockedRoutine,
  correction: FieldCorrection,
): Promise<RoutineUpdate> {
  const {field, reason} = correction;
  const {revision, value} = requireFieldEntry(locked, correction, ['sent']);
  const mark = getSingleRow(
    await transaction.database
      .update(marks)
      .set({state: 'unlocked'})
      .where(matchCurrentMarks(locked.row, [field]))
      .returning(),
  );
  transaction.recordAudit({
    action: 'markUnlocked',
    ...describeMarkChange(mark, value, null),
    reason,
  });
  return replaceFieldEntry(locked, field, {
    revision: revision + 1,
    state: 'unlocked',
    value,
  });
}

export async function voidMark(
  transaction: CompetitionTransaction,
  locked: LockedRoutine,
  correction: FieldCorrection,
): Promise<RoutineUpdate> {
  const {field, reason} = correction;
  const {revision, value} = requireFieldEntry(locked, correction, [
    'sent',
    'unlocked',
  ]);
  const mark = getSingleRow(
    await supersedeMarks(transaction.database, locked.row, [field], 'voided'),
  );
  transaction.recordAudit({
    action: 'markVoided',
    ...describeMarkChange(mark, value, null),
    reason,
  });
  return replaceFieldEntry(locked, field, {
    revision: revision + 1,
    state: 'empty',
    value: null,
  });
}

/** Enters an administrator's marks. A field that already holds the same value is left alone, so a repeated request is safe. */
export async function enterMarks(
  transaction: CompetitionTransaction,
  locked: LockedRoutine,
  entered: EnteredMarks,
): Promise<RoutineUpdate> {
  const {database, identity, now} = transaction;
  const {row} = locked;
  const fields = {...row.fields};
  for (const {field, value, revision, shouldReplace} of entered.marks) {
    const entry = getFieldEntry(row, field);
    if (entry.state === 'sent' && entry.value === value) {
      continue;
    }
    const conflict = findWriteConflict(locked, {field, revision});
    if (conflict) {
      throw conflict;
    }
    if (entry.state === 'sent' && !shouldReplace) {
      throw createAlreadySubmittedError(field);
    }
    const mark: MarkRow = {
      ...pickRoutineKey(row),
      id: randomUUID(),
      competitionId: row.competitionId,
      field,
      value,
      revision: revision + 1,
      state: 'sent',
      supersedeCause: null,
      accessPassId: null,
      adminId: identity?.id ?? null,
      clientCreatedAt: now,
      serverReceivedAt: now,
    };
    await supersedeMarks(database, row, [field], 'replaced');
    await insertMarks(database, [mark]);
    transaction.recordAudit({
      action: 'markEntered',
      ...describeMarkChange(mark, entry.value, value),
      reason: entered.reason,
    });
    fields[field] = {revision: mark.revision, state: 'sent', value};
  }
  // An entered value may settle a rejected mark.
  transaction.publishEvent({type: 'dashboard.changed'});
  return {fields};
}
