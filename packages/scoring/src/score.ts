import {sum} from 'es-toolkit';
import type {Thousandths} from './decimal';
import {isEField, type EField, type Field} from './fields';
import type {Score} from './routineTypes';
import type {RuleSet} from './ruleSet';

export type MarkValues = Partial<Record<Field, Thousandths>>;

interface EMark {
  field: EField;
  value: Thousandths;
}

interface EMarkSelection {
  counting: EMark[];
  droppedLow: EField | null;
  droppedHigh: EField | null;
}

type ScoreRules = Pick<RuleSet, 'threeJudgeMethod'>;

export const MAX_E_SCORE: Thousandths = 10_000;

/** Returns the panel's E marks in ascending order, or null if one is missing. */
function listEMarks(
  values: MarkValues,
  panelFields: readonly Field[],
): EMark[] | null {
  const marks: EMark[] = [];
  for (const field of panelFields.filter(isEField)) {
    const value = values[field];
    if (value === undefined) {
      return null;
    }
    marks.push({field, value});
  }
  return marks.length > 0 ? marks.sort((a, b) => a.value - b.value) : null;
}

/** Splits the panel's E marks into counting and dropped ones. Returns null if one is missing. */
export function selectEMarks(
  values: MarkValues,
  panelFields: readonly Field[],
  rules: ScoreRules,
): EMarkSelection | null {
  const marks = listEMarks(values, panelFields);
  if (!marks) {
    return null;
  }
  const shouldDropExtremes =
    marks.length === 4 ||
    (marks.length === 3 && rules.threeJudgeMethod === 'median');
  if (!shouldDropExtremes) {
    return {counting: marks, droppedLow: null, droppedHigh: null};
  }
  return {
    counting: marks.slice(1, -1),
    droppedLow: marks[0]?.field ?? null,
    droppedHigh: marks[marks.length - 1]?.field ?? null,
  };
}

/**
 * Returns the range of the counting E marks, or null if one is missing.
 * A panel of three is always measured over all three marks, because a median alone has no range.
 */
export function computeESpread(
  values: MarkValues,
  panelFields: readonly Field[],
): Thousandths | null {
  const selection = selectEMarks(values, panelFields, {
    threeJudgeMethod: 'mean',
  });
  if (!selection) {
    return null;
  }
  const countingValues = selection.counting.map(mark => mark.value);
  return Math.max(...countingValues) - Math.min(...countingValues);
}

export function computeEDeduction({counting}: EMarkSelection): Thousandths {
  // Only a mean of three has a remainder. Rounding the deduction up truncates the E score.
  return Math.ceil(sum(counting.map(mark => mark.value)) / counting.length);
}

/** Computes a routine's score. Returns null unless `values` holds every field in `panelFields`. */
export function computeScore(
  values: MarkValues,
  panelFields: readonly Field[],
  rules: ScoreRules,
): Score | null {
  const selection = selectEMarks(values, panelFields, rules);
  const dScore = values.D;
  const nsPenalty = panelFields.includes('NS') ? values.NS : 0;
  if (!selection || dScore === undefined || nsPenalty === undefined) {
    return null;
  }
  const eDeduction = computeEDeduction(selection);
  const eScore = MAX_E_SCORE - eDeduction;
  return {
    eDeduction,
    eScore,
    dScore,
    nsPenalty,
    total: Math.max(0, dScore + eScore - nsPenalty),
  };
}
