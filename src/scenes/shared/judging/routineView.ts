import {
  getFieldEntry,
  type ErrorCode,
  type FieldEntry,
  type PassIdentity,
  type Routine,
} from '@chalkmark/contract';
import {
  computeESpread,
  getRoutineProgress,
  getSentValues,
  type Field,
  type FieldState,
  type Thousandths,
} from '@chalkmark/scoring';
import type {QueuedMark} from 'data/redux/storedProfile';
import {
  getRoutineStatus,
  type RoutineStatus,
} from 'scenes/shared/formatting/routineStatus';
import {canEditMark} from 'services/MarkQueue';
import type {RoutineSlot} from './judgeSchedule';

/** A field's server state, overlaid with the mark that this device holds for it. */
export interface FieldView extends Omit<FieldEntry, 'state'> {
  field: Field;
  state: FieldState | 'queued' | 'rejected';
  isOwn: boolean;
  storedMark: QueuedMark | undefined;
  /** The error that a new mark would get. Null if the field is editable. */
  lockCause: ErrorCode | null;
}

export type JudgeStatus =
  | RoutineStatus
  | 'queued'
  | 'rejected'
  | 'sent'
  | 'unlockDenied'
  | 'unlocked'
  | 'unlockRequested'
  | 'withdrawn'
  | 'zero';

/** A routine as one pass sees it. */
export interface RoutineView {
  slot: RoutineSlot;
  routine: Routine | undefined;
  /** Every field of the routine's panel. */
  fields: FieldView[];
  ownFields: FieldView[];
  status: JudgeStatus;
  /** True while the pass has a first mark to give. */
  isPending: boolean;
  /** True if any judge has marked it. */
  isStarted: boolean;
}

function findLockCause(
  {category, gymnast}: RoutineSlot,
  routine: Routine | undefined,
  {state}: FieldEntry,
  storedMark: QueuedMark | undefined,
): ErrorCode | null {
  if (state === 'sent' || (storedMark && !canEditMark(storedMark))) {
    return 'ALREADY_SUBMITTED';
  }
  if (category.isFinal) {
    return 'CATEGORY_FINAL';
  }
  if (gymnast.isWithdrawn && state !== 'unlocked') {
    return 'GYMNAST_WITHDRAWN';
  }
  return routine && routine.outcome !== 'judged' ? 'ROUTINE_NOT_JUDGED' : null;
}

function getJudgeStatus(
  {gymnast}: RoutineSlot,
  routine: Routine | undefined,
  ownFields: FieldView[],
): JudgeStatus {
  const urgentState = (['rejected', 'queued'] as const).find(state =>
    ownFields.some(field => field.state === state),
  );
  if (urgentState) {
    return urgentState;
  }
  if (routine && routine.outcome !== 'judged') {
    return routine.outcome;
  }
  if (ownFields.some(({state}) => state === 'unlocked')) {
    return 'unlocked';
  }
  if (ownFields.some(({unlockRequest}) => unlockRequest === 'open')) {
    return 'unlockRequested';
  }
  const routineStatus = getRoutineStatus(routine, gymnast.isWithdrawn);
  if (routineStatus === 'didNotStart') {
    return 'withdrawn';
  }
  if (routineStatus === 'disputed' || ownFields.length === 0) {
    return routineStatus;
  }
  if (ownFields.some(({state}) => state === 'empty')) {
    return ownFields.some(({state}) => state === 'sent')
      ? 'partial'
      : 'notStarted';
  }
  return ownFields.some(({unlockRequest}) => unlockRequest === 'denied')
    ? 'unlockDenied'
    : 'sent';
}

/** `storedMarks` are this routine's marks in the device's queue, oldest first. */
export function buildRoutineView(
  pass: PassIdentity,
  slot: RoutineSlot,
  routine: Routine | undefined,
  storedMarks: readonly QueuedMark[] = [],
): RoutineView {
  const fields = (routine?.panelFields ?? slot.panel.fields).map(
    (field): FieldView => {
      const entry = getFieldEntry(routine, field);
      const storedMark = storedMarks.filter(mark => mark.field === field).pop();
      return {
        ...entry,
        ...(storedMark && {
          state: storedMark.status === 'rejected' ? 'rejected' : 'queued',
          value: storedMark.value,
        }),
        field,
        isOwn: pass.fields.includes(field),
        storedMark,
        lockCause: findLockCause(slot, routine, entry, storedMark),
      };
    },
  );
  const ownFields = fields.filter(({isOwn}) => isOwn);
  const isPanelHead = pass.role === 'panelHead';
  const isSupervising = isPanelHead && ownFields.length === 0;
  const isStarted = fields.some(({state}) => state !== 'empty');
  const status = getJudgeStatus(slot, routine, ownFields);
  return {
    slot,
    routine,
    fields,
    ownFields,
    status:
      isPanelHead && isStarted && status === 'notStarted' ? 'partial' : status,
    isPending: isSupervising
      ? getRoutineProgress(routine, slot.gymnast.isWithdrawn) === 'pending'
      : ownFields.some(({state, lockCause}) => state === 'empty' && !lockCause),
    isStarted,
  };
}

/** Lists the fields that the score of a started routine still lacks. */
export function listMissingFields({fields, isStarted}: RoutineView): Field[] {
  return fields
    .filter(
      ({state, lockCause}) => isStarted && state !== 'queued' && !lockCause,
    )
    .map(({field}) => field);
}

/** Returns the range of the counting E marks if it exceeds `threshold`, otherwise null. */
export function findExcessiveSpread(
  {routine}: RoutineView,
  threshold: Thousandths,
): Thousandths | null {
  const spread =
    routine?.outcome === 'judged'
      ? computeESpread(getSentValues(routine.fields), routine.panelFields ?? [])
      : null;
  return spread !== null && spread > threshold ? spread : null;
}
