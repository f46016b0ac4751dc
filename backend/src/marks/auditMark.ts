import {
  formatDecimal,
  pickRoutineKey,
  type Field,
  type RoutineKey,
  type Thousandths,
} from '@chalkmark/scoring';
import type {AuditRecord} from '../program/competitionTransaction';

type MarkAuditFields = Omit<AuditRecord, 'action'>;

/** Returns the audit columns for a change of the value in the field of `mark`. */
export function describeMarkChange(
  mark: RoutineKey & {id: string; field: Field},
  before: Thousandths | null,
  after: Thousandths | null,
): MarkAuditFields {
  return {
    ...pickRoutineKey(mark),
    targetId: mark.id,
    field: mark.field,
    valueBefore: before === null ? null : formatDecimal(before, 2),
    valueAfter: after === null ? null : formatDecimal(after, 2),
  };
}
