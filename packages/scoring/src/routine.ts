import type {Thousandths} from './decimal';
import {FIELDS, isEField, type Field} from './fields';
import type {
  FieldState,
  RoutineKey,
  RoutineOutcome,
  RoutineResult,
  Score,
  ScoreStatus,
} from './routineTypes';
import type {RuleSet} from './ruleSet';
import {computeScore, type MarkValues} from './score';

type FieldValues = Partial<
  Record<Field, {state: FieldState; value: Thousandths | null}>
>;

/** The inputs of a routine's result. */
interface RoutineInput {
  /** The panel as of the first mark. Null while the routine has no marks. */
  panelFields: Field[] | null;
  fields: FieldValues;
  outcome: RoutineOutcome;
  isDisputed: boolean;
}

const ZERO_SCORE: Score = {
  eDeduction: null,
  eScore: null,
  dScore: null,
  nsPenalty: null,
  total: 0,
};

export function formatRoutineKey(key: RoutineKey): string {
  return `${key.gymnastId}/${key.apparatusId}/${key.attempt}`;
}

export function pickRoutineKey({
  gymnastId,
  apparatusId,
  attempt,
}: RoutineKey): RoutineKey {
  return {gymnastId, apparatusId, attempt};
}

export function isSameRoutine(a: RoutineKey, b: RoutineKey): boolean {
  return (
    a.gymnastId === b.gymnastId &&
    a.apparatusId === b.apparatusId &&
    a.attempt === b.attempt
  );
}

/** Lists the fields that hold a sent or unlocked mark. */
export function listMarkedFields(fields: FieldValues): Field[] {
  return FIELDS.filter(field => (fields[field]?.state ?? 'empty') !== 'empty');
}

export function getSentValues(fields: FieldValues): MarkValues {
  const values: MarkValues = {};
  for (const field of FIELDS) {
    const entry = fields[field];
    if (entry?.state === 'sent' && entry.value !== null) {
      values[field] = entry.value;
    }
  }
  return values;
}

/**
 * Returns the panel that scores `routine`: the one it had at its first mark, less any field
 * that is absent from `configuredFields` and has no mark. Returns null if the routine has no marks.
 */
export function resolvePanelFields(
  routine: Pick<RoutineInput, 'panelFields' | 'fields'>,
  configuredFields: readonly Field[],
): Field[] | null {
  const markedFields = listMarkedFields(routine.fields);
  if (markedFields.length === 0) {
    return null;
  }
  const keptFields = (routine.panelFields ?? configuredFields).filter(
    field => configuredFields.includes(field) || markedFields.includes(field),
  );
  if (keptFields.some(isEField)) {
    return keptFields;
  }
  return [...configuredFields.filter(isEField), ...keptFields];
}

function deriveScore(routine: RoutineInput, ruleSet: RuleSet): Score | null {
  switch (routine.outcome) {
    case 'zero':
      return ZERO_SCORE;
    case 'didNotStart':
      return null;
    case 'judged':
      return computeScore(
        getSentValues(routine.fields),
        routine.panelFields ?? [],
        ruleSet,
      );
  }
}

function deriveStatus(routine: RoutineInput, score: Score | null): ScoreStatus {
  if (routine.isDisputed) {
    return 'disputed';
  }
  if (score || routine.outcome === 'didNotStart') {
    return 'complete';
  }
  return listMarkedFields(routine.fields).length > 0 ? 'partial' : 'notStarted';
}

export function deriveRoutineResult(
  routine: RoutineInput,
  ruleSet: RuleSet,
): RoutineResult {
  const score = deriveScore(routine, ruleSet);
  const hasUnlockedField =
    routine.outcome === 'judged' &&
    FIELDS.some(field => routine.fields[field]?.state === 'unlocked');
  return {
    status: deriveStatus(routine, score),
    outcome: routine.outcome,
    isUnderReview: routine.isDisputed || hasUnlockedField,
    score,
  };
}

type RoutineProgress = 'scored' | 'didNotStart' | 'underReview' | 'pending';

/**
 * Classifies a routine for rankings and progress. `result` is undefined for a routine that was never touched.
 * A withdrawn gymnast's unfinished routines count as `didNotStart`.
 */
export function getRoutineProgress(
  result: RoutineResult | undefined,
  isWithdrawn: boolean,
): RoutineProgress {
  if (result?.isUnderReview) {
    return 'underReview';
  }
  if (result?.score) {
    return 'scored';
  }
  return isWithdrawn || result?.outcome === 'didNotStart'
    ? 'didNotStart'
    : 'pending';
}
