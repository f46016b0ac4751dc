import {range} from 'es-toolkit';
import {SeededRandom} from '../SeededRandom';
import {waitUntil} from '../waitUntil';
import {startFaultEnvironment, type FaultEnvironment} from './environment';
import {FAULT_KINDS, FaultInjector, type FaultKind} from './FaultInjector';
import {
  countMarkErrors,
  countStaleScreens,
  countWrongScores,
  listConfirmedMarks,
} from './verification';

/** How many marks there are for each fault of a kind. */
const MARKS_PER_FAULT: Record<FaultKind, number> = {
  dropRequest: 80,
  dropResponse: 40,
  delay: 80,
  loginPage: 80,
  badGateway: 80,
  silentSocket: 200,
  killServer: 300,
  cutDatabase: 300,
  restartClient: 40,
  unlockMark: 50,
};
const SETTLE_TIMEOUT_MS = 60_000;

interface FaultReport {
  marks: number;
  faultCounts: Record<FaultKind, number>;
  lost: number;
  doubled: number;
  wrongScores: number;
  staleScreens: number;
}

/** A fault that is injected once the judges have confirmed `markCount` marks. */
interface ScheduledFault {
  kind: FaultKind;
  markCount: number;
}

function createSchedule(
  random: SeededRandom,
  markCount: number,
): ScheduledFault[] {
  return FAULT_KINDS.flatMap(kind =>
    range(Math.ceil(markCount / MARKS_PER_FAULT[kind])).map(() => ({
      kind,
      markCount: random.drawInteger(1, Math.floor(markCount * 0.9)),
    })),
  ).sort((a, b) => a.markCount - b.markCount);
}

async function injectSchedule(
  environment: FaultEnvironment,
  injector: FaultInjector,
  schedule: ScheduledFault[],
): Promise<void> {
  const injections: Promise<void>[] = [];
  for (const {kind, markCount} of schedule) {
    await waitUntil(
      () => listConfirmedMarks(environment).length >= markCount,
      SETTLE_TIMEOUT_MS,
    );
    injections.push(injector.injectFault(kind));
  }
  await Promise.all(injections);
}

/** `seed` fixes the marks and the schedule of faults. How they interleave still depends on timing. */
export async function runFaults(
  seed: number,
  markCount: number,
): Promise<FaultReport> {
  const random = new SeededRandom(seed);
  const schedule = createSchedule(random, markCount);
  const unlockCount = schedule.filter(({kind}) => kind === 'unlockMark').length;
  const environment = await startFaultEnvironment(
    random,
    markCount - unlockCount,
  );
  const injector = new FaultInjector(environment, random.fork());
  const stopController = new AbortController();
  try {
    const judging = Promise.all(
      environment.judges.map(judge => judge.run(stopController.signal)),
    );
    await injectSchedule(environment, injector, schedule);
    await waitUntil(
      () =>
        listConfirmedMarks(environment).length >= markCount &&
        environment.judges.every(judge => judge.isIdle()),
      SETTLE_TIMEOUT_MS,
    );
    stopController.abort();
    await judging;
    await waitUntil(
      () => countStaleScreens(environment) === 0,
      SETTLE_TIMEOUT_MS,
    );
    return {
      marks: listConfirmedMarks(environment).length,
      faultCounts: Object.fromEntries(
        FAULT_KINDS.map(kind => [kind, injector.appliedCounts.get(kind) ?? 0]),
      ) as FaultReport['faultCounts'],
      staleScreens: countStaleScreens(environment),
      ...(await countMarkErrors(environment)),
      wrongScores: await countWrongScores(environment),
    };
  } finally {
    stopController.abort();
    await environment.close();
  }
}
