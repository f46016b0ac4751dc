import type {Thousandths} from './decimal';
import type {Field} from './fields';
import type {RuleSet} from './ruleSet';
import {computeEDeduction, selectEMarks, type MarkValues} from './score';

interface AttributedMark {
  field: Field;
  value: Thousandths;
  /** Null for a mark that counts for the panel but for no judge. */
  judgeId: string | null;
}

interface JudgedRoutine {
  panelFields: readonly Field[];
  rules: Pick<RuleSet, 'threeJudgeMethod'>;
  eMarks: readonly AttributedMark[];
}

/** A distance is the judge's deduction less the panel's, so a strict judge has a positive mean. */
interface JudgeStatistics {
  routineCount: number;
  meanSignedDistance: Thousandths;
  meanAbsoluteDistance: Thousandths;
  droppedHighCount: number;
  droppedLowCount: number;
}

const EMPTY_SUMS = {
  routineCount: 0,
  signedDistance: 0,
  absoluteDistance: 0,
  droppedHighCount: 0,
  droppedLowCount: 0,
};

/** Rounds halves away from zero, so that strict and lenient judges are treated alike. */
function roundDistance(distance: number): Thousandths {
  return Math.sign(distance) * Math.round(Math.abs(distance)) || 0;
}

/** Accumulates each judge's statistics, one routine at a time. */
export class JudgeStatisticsAccumulator {
  private readonly sumsByJudgeId = new Map<string, typeof EMPTY_SUMS>();

  /**
   * Ignores a routine that lacks an E mark.
   * A mark that equals a counting mark is not counted as dropped, because the choice between the two is arbitrary.
   */
  addRoutine({panelFields, rules, eMarks}: JudgedRoutine): void {
    const values: MarkValues = {};
    for (const {field, value} of eMarks) {
      values[field] = value;
    }
    const selection = selectEMarks(values, panelFields, rules);
    if (!selection) {
      return;
    }
    const eDeduction = computeEDeduction(selection);
    for (const {judgeId, value} of eMarks) {
      if (judgeId !== null) {
        const isDropped = selection.counting.every(
          mark => mark.value !== value,
        );
        this.addMark(judgeId, value - eDeduction, isDropped);
      }
    }
  }

  /** Returns undefined if no counted routine has a mark of `judgeId`. */
  getStatistics(judgeId: string): JudgeStatistics | undefined {
    const sums = this.sumsByJudgeId.get(judgeId);
    if (!sums) {
      return undefined;
    }
    const {signedDistance, absoluteDistance, ...counts} = sums;
    return {
      ...counts,
      meanSignedDistance: roundDistance(signedDistance / counts.routineCount),
      meanAbsoluteDistance: roundDistance(
        absoluteDistance / counts.routineCount,
      ),
    };
  }

  private addMark(
    judgeId: string,
    distance: Thousandths,
    isDropped: boolean,
  ): void {
    const sums = this.sumsByJudgeId.get(judgeId) ?? {...EMPTY_SUMS};
    sums.routineCount += 1;
    sums.signedDistance += distance;
    sums.absoluteDistance += Math.abs(distance);
    sums.droppedHighCount += Number(isDropped && distance > 0);
    sums.droppedLowCount += Number(isDropped && distance < 0);
    this.sumsByJudgeId.set(judgeId, sums);
  }
}
