import {FIELDS, type Panel} from '@chalkmark/scoring';
import type {Apparatus} from './program';

/** Returns the panel that a competition's first categories get on an apparatus. */
export function getDefaultPanel({id, defaultPanel}: Apparatus): Panel {
  return {
    apparatusId: id,
    fields: [...FIELDS],
    attemptCount: 1,
    ...defaultPanel,
  };
}
