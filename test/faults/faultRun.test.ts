import {expect, test} from 'vitest';
import {runFaults} from '../../dev/faults/runFaults';

test(
  'no mark is lost or doubled when every kind of fault occurs',
  {timeout: 300_000},
  async () => {
    const {faultCounts, ...report} = await runFaults(7, 300);
    expect(
      Object.keys(faultCounts).filter(kind => faultCounts[kind] === 0),
      'fault kinds that never occurred',
    ).toEqual([]);
    expect(report).toEqual({
      marks: 300,
      lost: 0,
      doubled: 0,
      wrongScores: 0,
      staleScreens: 0,
    });
  },
);
