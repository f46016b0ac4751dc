import {
  getFieldEntry,
  type FieldEntries,
  type MarkTransfer,
  type OutcomeChange,
  type Routine,
} from '@chalkmark/contract';
import {
  FIELDS,
  formatRoutineKey,
  isSameRoutine,
  listMarkedFields,
  pickRoutineKey,
  type RoutineKey,
} from '@chalkmark/scoring';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {describeMarkChange} from '../marks/auditMark';
import {insertMarks, supersedeMarks, type MarkRow} from '../marks/markRows';
import {
  getCompetitionScope,
  runCompetitionTransaction,
  type CompetitionTransaction,
} from '../program/competitionTransaction';
import {
  saveRoutines,
  type LockedRoutine,
  type RoutineChange,
  type RoutineUpdate,
} from '../routines/changeRoutines';
import type {RoutineRow} from '../routines/routineRows';
import {lockCorrectableRoutine, type CorrectionRequest} from './correctRoutine';

type TransferAction = 'markMoved' | 'markSwapped';

/** A locked routine whose current marks have been superseded. */
interface TransferSide {
  locked: LockedRoutine;
  marks: MarkRow[];
}

/** Returns the marks of `contentRow` at the next revisions of `revisionRow`, so that no queued mark undoes the correction. */
function raiseRevisions(
  revisionRow: RoutineRow,
  contentRow: RoutineRow,
): FieldEntries {
  const fields: FieldEntries = {};
  for (const field of FIELDS) {
    const {state, value} = getFieldEntry(contentRow, field);
    fields[field] = {
      revision: getFieldEntry(revisionRow, field).revision + 1,
      state,
      value,
    };
  }
  return fields;
}

function isUntouched(row: RoutineRow): boolean {
  return row.outcome === 'judged' && listMarkedFields(row.fields).length === 0;
}

function auditOutcomeChange(
  transaction: CompetitionTransaction,
  row: RoutineRow,
  {outcome, reason}: OutcomeChange,
): void {
  if (outcome !== row.outcome) {
    transaction.recordAudit({
      action: 'outcomeChanged',
      targetId: row.gymnastId,
      ...pickRoutineKey(row),
      valueBefore: row.outcome,
      valueAfter: outcome,
      reason,
    });
  }
}

/** The routine keeps its marks, and they count again once its outcome is `judged`. */
export async function setOutcome(
  transaction: CompetitionTransaction,
  {row}: LockedRoutine,
  change: OutcomeChange,
): Promise<RoutineUpdate> {
  auditOutcomeChange(transaction, row, change);
  return change.outcome === row.outcome
    ? {}
    : {outcome: change.outcome, fields: raiseRevisions(row, row)};
}

/** Locks in key order, so that two opposite transfers cannot deadlock. */
async function lockRoutinePair(
  transaction: CompetitionTransaction,
  first: RoutineKey,
  second: RoutineKey,
): Promise<[LockedRoutine, LockedRoutine]> {
  if (formatRoutineKey(first) > formatRoutineKey(second)) {
    const [lockedSecond, lockedFirst] = await lockRoutinePair(
      transaction,
      second,
      first,
    );
    return [lockedFirst, lockedSecond];
  }
  return [
    await lockCorrectableRoutine(transaction, first),
    await lockCorrectableRoutine(transaction, second),
  ];
}

/** Copies the marks and the outcome of `from` to `to`. Each copy keeps its judge and its times. */
async function copyMarks(
  transaction: CompetitionTransaction,
  from: TransferSide,
  to: TransferSide,
  action: TransferAction,
  reason: string,
): Promise<RoutineChange> {
  const {outcome, panelFields} = from.locked.row;
  const fields = raiseRevisions(to.locked.row, from.locked.row);
  for (const field of FIELDS) {
    const outgoingMark = to.marks.find(mark => mark.field === field);
    const original = from.marks.find(mark => mark.field === field);
    const copy = original && {
      ...original,
      ...pickRoutineKey(to.locked.row),
      id: randomUUID(),
      revision: getFieldEntry({fields}, field).revision,
      supersedeCause: null,
    };
    if (copy) {
      await insertMarks(transaction.database, [copy]);
    }
    const auditedMark = copy ?? outgoingMark;
    if (auditedMark) {
      transaction.recordAudit({
        action,
        ...describeMarkChange(
          auditedMark,
          outgoingMark?.value ?? null,
          copy?.value ?? null,
        ),
        reason,
      });
    }
  }
  auditOutcomeChange(transaction, to.locked.row, {outcome, reason});
  return {locked: to.locked, update: {fields, outcome, panelFields}};
}

/** Exchanges the marks of two routines on one apparatus. A move is an exchange with a routine that has none. */
export function transferMarks(
  context: ServerContext,
  request: CorrectionRequest<MarkTransfer>,
  action: TransferAction,
): Promise<Routine> {
  const {params: sourceKey, body} = request;
  if (
    isSameRoutine(sourceKey, body.target) ||
    sourceKey.apparatusId !== body.target.apparatusId
  ) {
    throw new ApiError(
      'INVALID_INPUT',
      'target must be another routine on the same apparatus',
      {field: 'target'},
    );
  }
  return runCompetitionTransaction(
    context,
    getCompetitionScope(request),
    'shared',
    async transaction => {
      const [source, target] = await lockRoutinePair(
        transaction,
        sourceKey,
        body.target,
      );
      if (source.row.version !== body.version) {
        throw new ApiError(
          'REVISION_OUTDATED',
          `version is ${body.version}, but the routine is at ${source.row.version}`,
          {field: 'version'},
        );
      }
      if (isUntouched(source.row)) {
        throw new ApiError('ROUTINE_HAS_NO_MARKS', 'the routine has no marks');
      }
      if (action === 'markMoved' && !isUntouched(target.row)) {
        throw new ApiError(
          'TARGET_HAS_MARKS',
          'target already has marks or an outcome',
          {field: 'target'},
        );
      }
      // A transferred value may settle a rejected mark.
      transaction.publishEvent({type: 'dashboard.changed'});
      const sourceSide = {
        locked: source,
        marks: await supersedeMarks(
          transaction.database,
          source.row,
          FIELDS,
          'moved',
        ),
      };
      const targetSide = {
        locked: target,
        marks: await supersedeMarks(
          transaction.database,
          target.row,
          FIELDS,
          'moved',
        ),
      };
      const [sourceRoutine] = await saveRoutines(context, transaction, [
        await copyMarks(
          transaction,
          targetSide,
          sourceSide,
          action,
          body.reason,
        ),
        await copyMarks(
          transaction,
          sourceSide,
          targetSide,
          action,
          body.reason,
        ),
      ]);
      return sourceRoutine;
    },
  );
}
