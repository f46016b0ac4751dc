import type {RankingRow} from '@chalkmark/scoring';

/** The rows that share one rank. */
export interface AwardStep {
  rank: number;
  rows: RankingRow[];
}

/** Groups the ranked rows of a table by rank, from last to first. */
export function listAwardSteps(rows: readonly RankingRow[]): AwardStep[] {
  const steps: AwardStep[] = [];
  for (const row of rows) {
    const lastStep = steps[steps.length - 1];
    if (lastStep?.rank === row.rank) {
      lastStep.rows.push(row);
    } else if (row.rank !== null) {
      steps.push({rank: row.rank, rows: [row]});
    }
  }
  return steps.reverse();
}
