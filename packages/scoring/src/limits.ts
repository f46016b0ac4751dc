import type {Thousandths} from './decimal';
import type {Field} from './fields';

interface FieldLimit {
  max: Thousandths;
  step: Thousandths;
}

type MarkValueError = 'outOfRange' | 'offStep';

const DEDUCTION_LIMIT: FieldLimit = {max: 10_000, step: 50};
const DIFFICULTY_LIMIT: FieldLimit = {max: 20_000, step: 10};

export function getFieldLimit(field: Field): FieldLimit {
  return field === 'D' ? DIFFICULTY_LIMIT : DEDUCTION_LIMIT;
}

/** Returns the reason why `value` is invalid for `field`, or null if it is valid. */
export function findMarkValueError(
  field: Field,
  value: Thousandths,
): MarkValueError | null {
  const {max, step} = getFieldLimit(field);
  if (value < 0 || value > max) {
    return 'outOfRange';
  }
  return value % step === 0 ? null : 'offStep';
}
