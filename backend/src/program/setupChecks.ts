import {toNameKey} from '@chalkmark/contract';
import {ApiError} from '../http/ApiError';

interface NamedRecord {
  id: string;
  name: string;
}

/** Throws NAME_TAKEN if one of `siblings`, other than `record` itself, has the name of `record`. */
export function assertNameAvailable(
  siblings: readonly NamedRecord[],
  record: {id?: string; name: string},
  field = 'name',
): void {
  const nameKey = toNameKey(record.name);
  if (
    siblings.some(
      ({id, name}) => id !== record.id && toNameKey(name) === nameKey,
    )
  ) {
    throw new ApiError('NAME_TAKEN', `${field} is already in use`, {
      field,
      details: {name: record.name},
    });
  }
}

export function assertWithinLimit(
  count: number,
  limit: number,
  subject: string,
): void {
  if (count > limit) {
    throw new ApiError(
      'LIMIT_REACHED',
      `the limit of ${limit} ${subject} is reached`,
      {details: {limit}},
    );
  }
}
