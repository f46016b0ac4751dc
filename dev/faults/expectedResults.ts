// The default rules, written without the scoring package so that they can check it.
import type {Gymnast} from '@chalkmark/contract';
import {groupBy, orderBy, sumBy} from 'es-toolkit';
import type {MarkDraft} from 'services/MarkQueue';

export interface ExpectedScore {
  gymnastId: string;
  apparatusId: string;
  total: number;
  eScore: number;
  dScore: number;
}

interface RankedRow {
  id: string;
  rank: number | null;
  total: number | null;
}

/** Returns the score of each routine that has all six fields. `marks` lists each field's marks in the order of entry. */
export function computeExpectedScores(marks: MarkDraft[]): ExpectedScore[] {
  return Object.values(
    groupBy(marks, mark => mark.gymnastId + mark.apparatusId),
  ).flatMap(routineMarks => {
    const {
      D: dScore,
      NS: nsPenalty,
      ...eValues
    } = Object.fromEntries(routineMarks.map(mark => [mark.field, mark.value]));
    const [, low, high, highest] = Object.values(eValues).sort((a, b) => a - b);
    const [mark] = routineMarks;
    if (
      !mark ||
      dScore === undefined ||
      nsPenalty === undefined ||
      low === undefined ||
      high === undefined ||
      highest === undefined
    ) {
      return [];
    }
    const eScore = 10_000 - (low + high) / 2;
    return {
      gymnastId: mark.gymnastId,
      apparatusId: mark.apparatusId,
      total: Math.max(0, dScore + eScore - nsPenalty),
      eScore,
      dScore,
    };
  });
}

/** Ranks `gymnasts` on the sums of their `scores`. */
export function computeExpectedRanking(
  gymnasts: Gymnast[],
  scores: ExpectedScore[],
): RankedRow[] {
  const scoresByGymnastId = groupBy(scores, score => score.gymnastId);
  const sums = gymnasts.flatMap(({id, startNo}) => {
    const ownScores = scoresByGymnastId[id];
    return ownScores
      ? {
          id,
          startNo,
          total: sumBy(ownScores, score => score.total),
          eScore: sumBy(ownScores, score => score.eScore),
          dScore: sumBy(ownScores, score => score.dScore),
        }
      : [];
  });
  const sortedSums = orderBy(
    sums,
    ['total', 'eScore', 'dScore', 'startNo'],
    ['desc', 'desc', 'desc', 'asc'],
  );
  return sortedSums.map(({id, total, eScore, dScore}) => ({
    id,
    total,
    rank:
      1 +
      sortedSums.findIndex(
        other =>
          other.total === total &&
          other.eScore === eScore &&
          other.dScore === dScore,
      ),
  }));
}
