import type {Identity} from '@chalkmark/contract';
import type {Field} from '@chalkmark/scoring';
import {mapValues} from 'es-toolkit';

/** A routine in decoded or encoded form. */
interface RedactableRoutine {
  score: object | null;
  fields: Partial<Record<Field, {value: unknown}>>;
}

/** Hides the other judges' values from a judge until the routine has a score. Responses and events both use it. */
export function redactRoutine<Routine extends RedactableRoutine>(
  routine: Routine,
  identity: Identity | null,
): Routine {
  if (identity?.role !== 'judge' || routine.score) {
    return routine;
  }
  return {
    ...routine,
    fields: mapValues(routine.fields, (entry, field) =>
      identity.fields.includes(field) ? entry : {...entry, value: null},
    ),
  };
}
