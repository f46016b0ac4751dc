import {
  getFieldEntry,
  type MarkSubmission,
  type PassIdentity,
  type RoutineSetup,
} from '@chalkmark/contract';
import {formatRoutineKey, isSameRoutine} from '@chalkmark/scoring';
import {ApiError, requireFound} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import type {RoutineChange} from '../routines/changeRoutines';
import type {RoutineRow} from '../routines/routineRows';
import {describeMarkChange} from './auditMark';
import {findSubmissionConflict} from './markConflicts';
import {insertMarks, supersedeMarks, type MarkRow} from './markRows';
import {rejectedMarks} from './tables';

function hasSameContent(stored: MarkRow, submission: MarkSubmission): boolean {
  return (
    isSameRoutine(stored, submission) &&
    stored.field === submission.field &&
    stored.value === submission.value &&
    stored.revision === submission.revision
  );
}

/** Decides on the marks of one transaction in their order of arrival. Each sees the effect of those before it. */
export class MarkBatch {
  private readonly rowsByKey: Map<string, RoutineRow>;
  private readonly marksById: Map<string, MarkRow>;
  private readonly changesByKey = new Map<string, RoutineChange>();
  private readonly newMarks: MarkRow[] = [];
  private readonly replacingMarks: MarkRow[] = [];
  private readonly rejections: (typeof rejectedMarks.$inferInsert)[] = [];

  /** `storedMarks` are the existing marks whose id occurs in the batch. */
  constructor(
    private readonly transaction: CompetitionTransaction,
    lockedRows: RoutineRow[],
    storedMarks: MarkRow[],
  ) {
    this.rowsByKey = new Map(
      lockedRows.map(row => [formatRoutineKey(row), row]),
    );
    this.marksById = new Map(storedMarks.map(mark => [mark.id, mark]));
  }

  /** Returns the mark that `submission` repeats, if the pass `passId` stored it. */
  findOwnMark(submission: MarkSubmission, passId: string): MarkRow | null {
    const mark = this.marksById.get(submission.id);
    return mark?.accessPassId === passId && hasSameContent(mark, submission)
      ? mark
      : null;
  }

  /** Returns the new mark, or the stored one if `submission` repeats it. Throws an ApiError to reject it. */
  addMark(
    submission: MarkSubmission,
    pass: PassIdentity,
    setup: RoutineSetup,
  ): {mark: MarkRow; lockedRow: RoutineRow} {
    const routineKey = formatRoutineKey(submission);
    const lockedRow = requireFound(this.rowsByKey.get(routineKey), 'gymnastId');
    const storedMark = this.marksById.get(submission.id);
    if (storedMark) {
      if (!hasSameContent(storedMark, submission)) {
        throw new ApiError(
          'MARK_ID_REUSED',
          'id belongs to a mark with other content',
          {field: 'id'},
        );
      }
      return {mark: storedMark, lockedRow};
    }

    const mark = this.createMarkRow(submission, pass);
    const currentRow = {
      ...lockedRow,
      ...this.changesByKey.get(routineKey)?.update,
    };
    const conflict = findSubmissionConflict(
      {...setup, row: currentRow},
      submission,
    );
    if (conflict) {
      this.rejections.push({
        ...mark,
        accessPassId: pass.id,
        errorCode: conflict.body.code,
      });
      throw conflict;
    }

    const {field, revision, value} = mark;
    this.recordMark(mark, currentRow, submission.wasQueued ?? false);
    this.changesByKey.set(routineKey, {
      locked: {...setup, row: lockedRow},
      update: {
        fields: {
          ...currentRow.fields,
          [field]: {revision, state: 'sent', value},
        },
      },
    });
    return {mark, lockedRow};
  }

  /** Writes the accepted and the rejected marks, and returns the changes to their routines. */
  async writeMarks(): Promise<RoutineChange[]> {
    const {database, deferWrite, publishEvent} = this.transaction;
    for (const mark of this.replacingMarks) {
      await supersedeMarks(database, mark, [mark.field], 'replaced');
    }
    if (this.rejections.length > 0) {
      await database
        .insert(rejectedMarks)
        .values(this.rejections)
        .onConflictDoNothing();
      publishEvent({type: 'dashboard.changed'});
    }
    deferWrite(() => insertMarks(database, this.newMarks));
    return [...this.changesByKey.values()];
  }

  private createMarkRow(
    submission: MarkSubmission,
    pass: PassIdentity,
  ): MarkRow {
    return {
      ...submission,
      competitionId: pass.competitionId,
      accessPassId: pass.id,
      adminId: null,
      state: 'sent',
      supersedeCause: null,
      clientCreatedAt: new Date(submission.clientCreatedAt),
      serverReceivedAt: this.transaction.now,
    };
  }

  private recordMark(
    mark: MarkRow,
    rowBefore: RoutineRow,
    wasQueued: boolean,
  ): void {
    const entryBefore = getFieldEntry(rowBefore, mark.field);
    this.marksById.set(mark.id, mark);
    this.newMarks.push(mark);
    if (entryBefore.state === 'unlocked') {
      this.replacingMarks.push(mark);
    }
    if (wasQueued) {
      this.transaction.recordAudit({
        action: 'markQueued',
        actorId: mark.accessPassId,
        ...describeMarkChange(mark, null, mark.value),
        deviceTime: mark.clientCreatedAt,
      });
    }
    this.transaction.recordAudit({
      action: 'markSent',
      actorId: mark.accessPassId,
      ...describeMarkChange(mark, entryBefore.value, mark.value),
    });
  }
}
