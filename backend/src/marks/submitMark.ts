import {
  getFieldEntry,
  type MarkReceipt,
  type MarkSubmission,
} from '@chalkmark/contract';
import {isSameRoutine} from '@chalkmark/scoring';
import {requirePassIdentity, type Principal} from '../auth/principal';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {
  runCompetitionTransaction,
  type CompetitionTransaction,
} from '../program/competitionTransaction';
import {
  lockRoutine,
  saveRoutines,
  type LockedRoutine,
} from '../routines/changeRoutines';
import {redactRoutine} from '../routines/redactRoutine';
import {assertOwnField} from '../routines/routineAccess';
import {toRoutine} from '../routines/routineRows';
import {describeMarkChange} from './auditMark';
import {findSubmissionConflict} from './markConflicts';
import {
  findMark,
  insertMark,
  supersedeMarks,
  toMark,
  type MarkRow,
} from './markRows';
import {rejectedMarks} from './tables';

function createReusedIdError(): ApiError {
  return new ApiError(
    'MARK_ID_REUSED',
    'id belongs to a mark with other content',
    {field: 'id'},
  );
}

function hasSameContent(stored: MarkRow, submission: MarkSubmission): boolean {
  return (
    isSameRoutine(stored, submission) &&
    stored.field === submission.field &&
    stored.value === submission.value &&
    stored.revision === submission.revision
  );
}

async function storeMark(
  context: ServerContext,
  transaction: CompetitionTransaction,
  locked: LockedRoutine,
  mark: MarkRow,
  wasQueued: boolean,
): Promise<MarkReceipt> {
  const {field, value, revision} = mark;
  const entryBefore = getFieldEntry(locked.row, field);
  if (entryBefore.state === 'unlocked') {
    await supersedeMarks(transaction.database, mark, [field], 'replaced');
  }
  if (!(await insertMark(transaction.database, mark))) {
    throw createReusedIdError();
  }
  if (wasQueued) {
    transaction.recordAudit({
      action: 'markQueued',
      ...describeMarkChange(mark, null, value),
      deviceTime: mark.clientCreatedAt,
    });
  }
  transaction.recordAudit({
    action: 'markSent',
    ...describeMarkChange(mark, entryBefore.value, value),
  });
  const fields = {
    ...locked.row.fields,
    [field]: {revision, state: 'sent', value},
  };
  return {
    mark: toMark(mark),
    routine: await saveRoutines(context, transaction, {
      locked,
      update: {fields},
    }),
  };
}

/** Stores a judge's mark exactly once. The promise resolves only after the commit. */
export async function submitMark(
  context: ServerContext,
  principal: Principal,
  submission: MarkSubmission,
): Promise<MarkReceipt> {
  const {id: accessPassId, competitionId} = requirePassIdentity(
    principal.identity,
  );
  const result = await runCompetitionTransaction(
    context,
    {principal, competitionId},
    'shared',
    async transaction => {
      const {database, identity, now} = transaction;
      assertOwnField(identity, submission.field);
      const locked = await lockRoutine(transaction, submission);

      const storedMark = await findMark(database, submission.id);
      if (storedMark) {
        if (!hasSameContent(storedMark, submission)) {
          throw createReusedIdError();
        }
        return {
          mark: toMark(storedMark),
          routine: redactRoutine(
            toRoutine(locked.row, locked.category.ruleSet),
            identity,
          ),
        };
      }

      const mark = {
        ...submission,
        competitionId,
        accessPassId,
        adminId: null,
        state: 'sent',
        supersedeCause: null,
        clientCreatedAt: new Date(submission.clientCreatedAt),
        serverReceivedAt: now,
      } satisfies MarkRow;
      const conflict = findSubmissionConflict(locked, submission);
      if (conflict) {
        // The conflict is returned and not thrown, so that its record commits.
        await database
          .insert(rejectedMarks)
          .values({...mark, errorCode: conflict.body.code})
          .onConflictDoNothing();
        transaction.publishEvent({type: 'dashboard.changed'});
        return conflict;
      }
      return storeMark(
        context,
        transaction,
        locked,
        mark,
        submission.wasQueued ?? false,
      );
    },
  );
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
