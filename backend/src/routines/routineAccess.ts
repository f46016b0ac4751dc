import {
  findRoutineSetup,
  isInPassScope,
  type Identity,
  type IndexedProgram,
  type RoutineSetup,
} from '@chalkmark/contract';
import type {Field, RoutineKey} from '@chalkmark/scoring';
import {requirePassIdentity} from '../auth/principal';
import {ApiError, requireFound} from '../http/ApiError';
import {requireGymnast} from '../program/requireRecords';

/** Returns the set-up of the routine `key`. Throws if it does not exist or lies outside the pass of `identity`. */
export function requireRoutineSetup(
  program: IndexedProgram,
  identity: Identity | null,
  key: RoutineKey,
): RoutineSetup {
  const gymnast = requireGymnast(program, key.gymnastId);
  if (
    identity &&
    identity.role !== 'admin' &&
    !isInPassScope(identity, key.apparatusId, gymnast.categoryId)
  ) {
    throw new ApiError(
      'FORBIDDEN',
      "the pass does not cover this apparatus or the gymnast's category",
      {field: 'apparatusId'},
    );
  }
  return requireFound(
    findRoutineSetup(program, key),
    key.attempt > 1 ? 'attempt' : 'apparatusId',
  );
}

export function assertOwnField(identity: Identity | null, field: Field): void {
  if (!requirePassIdentity(identity).fields.includes(field)) {
    throw new ApiError(
      'FORBIDDEN',
      `the pass does not include field ${field}`,
      {field: 'field'},
    );
  }
}
