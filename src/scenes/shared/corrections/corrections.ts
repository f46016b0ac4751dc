import type {FieldEntry, Routine} from '@chalkmark/contract';
import type {
  Field,
  RoutineKey,
  RoutineOutcome,
  Thousandths,
} from '@chalkmark/scoring';
import type {Repositories} from 'repositories/createRepositories';

/** `entry` is the field as the user saw it, so the server rejects the correction if it has changed since. */
export interface FieldTarget {
  field: Field;
  entry: FieldEntry;
}

/** A correction that needs only a reason. */
export type PlainCorrection =
  | (FieldTarget & {kind: 'unlock' | 'deny' | 'void'})
  | {kind: RoutineOutcome | 'dispute' | 'upheld' | 'rejected'};

export interface EntryDraft extends FieldTarget {
  kind: 'enter';
  value: Thousandths | null;
}

export interface TransferDraft {
  kind: 'move' | 'swap';
  version: number;
}

/** A correction that the user has chosen and not yet filled in. */
export type CorrectionDraft = PlainCorrection | EntryDraft | TransferDraft;

export type Correction =
  | PlainCorrection
  | (EntryDraft & {value: Thousandths})
  | (TransferDraft & {target: RoutineKey});

export function sendCorrection(
  {corrections}: Repositories,
  params: RoutineKey & {competitionId: string},
  correction: Correction,
  reason: string,
): Promise<Routine> {
  switch (correction.kind) {
    case 'unlock':
    case 'deny':
    case 'void': {
      const {kind, field, entry} = correction;
      const sendRequest = {
        unlock: corrections.unlockField,
        deny: corrections.denyUnlockRequest,
        void: corrections.voidMark,
      }[kind];
      return sendRequest({
        params,
        body: {field, revision: entry.revision, reason},
      });
    }
    case 'enter': {
      const {field, entry, value} = correction;
      const shouldReplace = entry.state === 'sent';
      const marks = [{field, value, revision: entry.revision, shouldReplace}];
      return corrections.enterMarks({params, body: {marks, reason}});
    }
    case 'move':
    case 'swap': {
      const {kind, version, target} = correction;
      const sendRequest =
        kind === 'move' ? corrections.moveMarks : corrections.swapMarks;
      return sendRequest({params, body: {version, target, reason}});
    }
    case 'judged':
    case 'zero':
    case 'didNotStart':
      return corrections.setOutcome({
        params,
        body: {outcome: correction.kind, reason},
      });
    case 'dispute':
      return corrections.openDispute({params, body: {reason}});
    case 'upheld':
    case 'rejected':
      return corrections.resolveDispute({
        params,
        body: {resolution: correction.kind, reason},
      });
  }
}
