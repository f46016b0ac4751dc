import {pickRoutineKey} from '@chalkmark/scoring';
import {retry} from 'es-toolkit';
import pLimit from 'p-limit';
import {getErrorCode} from 'repositories/AppError';
import type {MarkDraft} from 'services/MarkQueue';
import {createApiClient} from '../apiClient';
import {runStatement} from '../localDatabase';
import type {SeededRandom} from '../SeededRandom';
import {waitUntil} from '../waitUntil';
import type {FaultEnvironment} from './environment';
import {REQUEST_FAULTS} from './FaultProxy';

export const FAULT_KINDS = [
  ...REQUEST_FAULTS,
  'silentSocket',
  'killServer',
  'cutDatabase',
  'restartClient',
  'unlockMark',
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

const SILENCED_SOCKET_COUNT = 3;
const PRECONDITION_TIMEOUT_MS = 60_000;

/** Injects faults into a running environment and counts those that took effect. */
export class FaultInjector {
  readonly appliedCounts = new Map<FaultKind, number>();
  private readonly runSerially = pLimit(1);
  private readonly unlockedMarks = new Set<MarkDraft>();

  constructor(
    private readonly environment: FaultEnvironment,
    private readonly random: SeededRandom,
  ) {}

  async injectFault(kind: FaultKind): Promise<void> {
    const {databaseUrl, judges, proxy} = this.environment;
    const countFault = (): void => {
      this.appliedCounts.set(kind, (this.appliedCounts.get(kind) ?? 0) + 1);
    };
    switch (kind) {
      case 'silentSocket':
        return waitUntil(
          () => proxy.silenceSockets(SILENCED_SOCKET_COUNT) > 0,
          PRECONDITION_TIMEOUT_MS,
        ).then(countFault);
      case 'killServer':
        return this.replaceServer().then(countFault);
      case 'cutDatabase':
        // Two cuts at once would terminate each other's connection.
        return this.runSerially(() =>
          runStatement(
            databaseUrl,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()",
          ),
        ).then(countFault);
      case 'restartClient':
        this.random.drawItem(judges).onNextRestart = countFault;
        return;
      case 'unlockMark':
        return this.unlockMark().then(countFault);
      default:
        proxy.injectFault('POST', kind, countFault);
        proxy.injectFault('GET', kind, countFault);
    }
  }

  private async replaceServer(): Promise<void> {
    const {servers, startServer} = this.environment;
    const server = await this.claimItem(
      () => servers.filter(({child}) => !child.killed),
      ({child}) => child.kill('SIGKILL'),
    );
    await server.stop('SIGKILL');
    servers[servers.indexOf(server)] = await startServer();
  }

  private async unlockMark(): Promise<void> {
    const {adminToken, judges, program, servers} = this.environment;
    const mark = await this.claimItem(
      () =>
        judges.flatMap(judge =>
          judge.confirmedMarks.filter(candidate => {
            const {state, revision} = judge.getShownEntry(candidate.gymnastId);
            return (
              state === 'sent' &&
              revision === candidate.revision &&
              !this.unlockedMarks.has(candidate)
            );
          }),
        ),
      claimedMark => this.unlockedMarks.add(claimedMark),
    );
    const request = {
      params: {competitionId: program.competition.id, ...pickRoutineKey(mark)},
      body: {field: mark.field, revision: mark.revision, reason: 'Wrong value'},
    };
    await retry(
      () =>
        createApiClient(this.random.drawItem(servers).url, adminToken)
          .unlockField(request)
          // An outdated revision means that an earlier attempt committed and its response was lost.
          .catch((error: unknown) =>
            getErrorCode(error) === 'REVISION_OUTDATED'
              ? null
              : Promise.reject(error),
          ),
      {retries: 200, delay: 200},
    );
  }

  /** Waits for a candidate and claims it in the same tick, so that two faults never pick the same one. */
  private async claimItem<Item>(
    listCandidates: () => Item[],
    claim: (item: Item) => unknown,
  ): Promise<Item> {
    return retry(
      async () => {
        const item = this.random.drawItem(listCandidates());
        claim(item);
        return item;
      },
      {retries: PRECONDITION_TIMEOUT_MS / 100, delay: 100},
    );
  }
}
