import {
  ATTEMPT_METHODS,
  MISSED_APPARATUS_RULES,
  THREE_JUDGE_METHODS,
  TIE_RULES,
  type RuleSet,
} from '@chalkmark/scoring';
import {Option, program as command} from 'commander';
import Papa from 'papaparse';
import {signInAdminClient} from '../apiClient';
import {insertClub} from '../fixtures/insertClub';
import {createJudgeClients} from '../judgeClients';
import {createIntegerParser} from '../parseInteger';
import {createScratchDeployment} from '../scratchDeployment';
import {fetchResults} from './fetchResults';
import {playRoutines} from './playRoutines';
import {readReplayFile} from './readReplayFile';
import {setUpCompetition} from './setUpCompetition';

interface ReplayOptions {
  threeJudges: RuleSet['threeJudgeMethod'];
  ties: RuleSet['tieRule'];
  attempts: RuleSet['attemptMethod'];
  missed: RuleSet['missedApparatus'];
  teamBest?: number;
}

function createChoice(
  flags: string,
  description: string,
  choices: readonly string[],
): Option {
  return new Option(flags, description).choices(choices).default(choices[0]);
}

async function replayFile(
  filePath: string,
  options: ReplayOptions,
): Promise<void> {
  const fileRows = readReplayFile(filePath);
  const deployment = await createScratchDeployment();
  try {
    const {url} = await deployment.startServer();
    const api = await signInAdminClient(
      url,
      (await insertClub(deployment.database)).admin,
    );
    const {program, rows} = await setUpCompetition(api, fileRows, {
      countingScoreCount: options.teamBest,
      ruleSet: {
        threeJudgeMethod: options.threeJudges,
        tieRule: options.ties,
        attemptMethod: options.attempts,
        allAroundAttempt: 'combined',
        missedApparatus: options.missed,
      },
    });
    await playRoutines(
      api,
      await createJudgeClients(url, api, program),
      program,
      rows,
    );
    console.log(
      Papa.unparse(await fetchResults(api, program, rows), {newline: '\n'}),
    );
  } finally {
    await deployment.close();
  }
}

await command
  .name('npm run -s replay --')
  .description(
    'Plays a competition through the real server, with one pass per judge, and prints the figures that it derives as CSV.',
  )
  .argument(
    '<file>',
    'CSV with the columns start_no,first_name,last_name,club,team,category,apparatus,attempt,status,e1,e2,e3,e4,d,ns',
  )
  .addOption(
    createChoice(
      '--three-judges <method>',
      'how three E marks combine',
      THREE_JUDGE_METHODS,
    ),
  )
  .addOption(createChoice('--ties <rule>', 'how ties are broken', TIE_RULES))
  .addOption(
    createChoice(
      '--attempts <method>',
      'how two attempts combine',
      ATTEMPT_METHODS,
    ),
  )
  .addOption(
    createChoice(
      '--missed <rule>',
      'the all-around with a missed apparatus',
      MISSED_APPARATUS_RULES,
    ),
  )
  .option(
    '--team-best <count>',
    'rank teams over all categories, counting this many totals per apparatus',
    createIntegerParser(1),
  )
  .action(replayFile)
  .parseAsync()
  .catch((error: Error) => command.error(error.message));
