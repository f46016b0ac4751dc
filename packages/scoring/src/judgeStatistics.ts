import {groupBy, meanBy} from 'es-toolkit';
import type {Thousandths} from './decimal';
import type {Field} from './fields';
import type {RuleSet} from './ruleSet';
import {computeEDeduction, selectEMarks, type MarkValues} from './score';

export interface AttributedMark {
  field: Field;
  value: Thousandths;
  /** Null for a mark that counts for the panel but for no judge. */
  judgeId: string | null;
}

export interface JudgedRoutine {
  panelFields: readonly Field[];
  rules: Pick<RuleSet, 'threeJudgeMethod'>;
  eMarks: readonly AttributedMark[];
}

/** A distance is the judge's deduction less the panel's, so a strict judge has a positive mean. */
export interface JudgeStatistics {
  routineCount: number;
  meanSignedDistance: Thousandths;
  meanAbsoluteDistance: Thousandths;
  droppedHighCount: number;
  droppedLowCount: number;
}

interface Comparison {
  judgeId: string;
  distance: Thousandths;
  isDropped: boolean;
}

function compareMarks({
  panelFields,
  rules,
  eMarks,
}: JudgedRoutine): Comparison[] {
  const values: MarkValues = {};
  for (const {field, value} of eMarks) {
    values[field] = value;
  }
  const selection = selectEMarks(values, panelFields, rules);
  if (!selection) {
    return [];
  }
  const eDeduction = computeEDeduction(selection);
  return eMarks.flatMap(({judgeId, value}) =>
    judgeId === null
      ? []
      : {
          judgeId,
          distance: value - eDeduction,
          isDropped: selection.counting.every(mark => mark.value !== value),
        },
  );
}

/** Rounds halves away from zero, so that strict and lenient judges are treated alike. */
function roundDistance(distance: number): Thousandths {
  return Math.sign(distance) * Math.round(Math.abs(distance)) || 0;
}

function summariseComparisons(comparisons: Comparison[]): JudgeStatistics {
  const dropped = comparisons.filter(({isDropped}) => isDropped);
  return {
    routineCount: comparisons.length,
    meanSignedDistance: roundDistance(
      meanBy(comparisons, ({distance}) => distance),
    ),
    meanAbsoluteDistance: roundDistance(
      meanBy(comparisons, ({distance}) => Math.abs(distance)),
    ),
    droppedHighCount: dropped.filter(({distance}) => distance > 0).length,
    droppedLowCount: dropped.filter(({distance}) => distance < 0).length,
  };
}

/**
 * Returns the statistics of each judge id over the routines that have all their E marks.
 * A mark that equals a counting mark is not counted as dropped, because the choice between the two is arbitrary.
 */
export function computeJudgeStatistics(
  routines: readonly JudgedRoutine[],
): Map<string, JudgeStatistics> {
  const comparisonsByJudgeId = groupBy(
    routines.flatMap(compareMarks),
    ({judgeId}) => judgeId,
  );
  return new Map(
    Object.entries(comparisonsByJudgeId).map(([judgeId, comparisons]) => [
      judgeId,
      summariseComparisons(comparisons),
    ]),
  );
}
