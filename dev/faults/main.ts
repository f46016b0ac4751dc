import {program} from 'commander';
import {sum} from 'es-toolkit';
import {createIntegerParser} from '../parseInteger';
import {runFaults} from './runFaults';

const options = program
  .name('npm run -s faults --')
  .description(
    "Drives the app's queue and connection code through injected faults, and checks that no mark is lost or doubled.",
  )
  .option(
    '--seed <number>',
    'seed of the marks and the fault schedule',
    createIntegerParser(0),
    1,
  )
  .option(
    '--marks <count>',
    'how many marks the judges confirm',
    createIntegerParser(24),
    500,
  )
  .parse()
  .opts<{seed: number; marks: number}>();

const {marks, faultCounts, lost, doubled, wrongScores, staleScreens} =
  await runFaults(options.seed, options.marks);
console.log(
  Object.entries(faultCounts)
    .map(([kind, count]) => `${kind}: ${count}`)
    .join('\n'),
);
console.log(
  JSON.stringify({
    marks,
    faults: sum(Object.values(faultCounts)),
    lost,
    doubled,
    wrongScores,
    staleScreens,
  }),
);
// Silenced sockets never close, and would keep the process alive.
process.exit(
  marks === options.marks && lost + doubled + wrongScores + staleScreens === 0
    ? 0
    : 1,
);
