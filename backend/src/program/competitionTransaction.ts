import type {Identity, IndexedProgram, LiveEvent} from '@chalkmark/contract';
import {
  insertAuditEntries,
  type NewAuditEntry,
} from '../audit/insertAuditEntries';
import {loadSessions, toPrincipal} from '../auth/authenticate';
import type {Principal} from '../auth/principal';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {runTransaction} from '../database/transaction';
import {
  notifyEvents,
  type EventScope,
  type ScopedEvent,
} from '../live/notifications';
import {loadProgramVersion} from './loadProgram';

/** Who acts on which competition. `principal` is null if the server acts by itself. */
export interface CompetitionScope {
  principal: Principal | null;
  competitionId: string;
}

/** Routines change under the shared lock. The set-up and access rights change under the exclusive lock. */
type LockMode = 'shared' | 'exclusive';

export type AuditRecord = Omit<NewAuditEntry, 'competitionId' | 'at'>;

export interface CompetitionTransaction {
  database: Database;
  /** The program as of the start of the transaction. */
  program: IndexedProgram;
  /** The actor, authenticated again under the lock. */
  identity: Identity | null;
  now: Date;
  recordAudit(record: AuditRecord): void;
  /** Sends `event` if and only if the transaction commits. */
  publishEvent(event: LiveEvent, scope?: EventScope): void;
  /** Runs `write` just before the commit, in one round trip with the audit entries and events. */
  deferWrite(write: () => Promise<unknown>): void;
  runAfterCommit(callback: () => void): void;
}

/** Returns the scope of a request on a route with a `competitionId` parameter. */
export function getCompetitionScope(request: {
  principal: Principal;
  params: {competitionId: string};
}): CompetitionScope {
  return {
    principal: request.principal,
    competitionId: request.params.competitionId,
  };
}

/** The lock's key is the first 48 bits of `competitionId`. Two competitions with equal keys would only share a lock. */
function buildLockStatement(competitionId: string, lockMode: LockMode): string {
  const lockKey = Number.parseInt(
    competitionId.replace('-', '').slice(0, 12),
    16,
  );
  return `SELECT pg_advisory_xact_lock${lockMode === 'shared' ? '_shared' : ''}(${lockKey})`;
}

/** Runs `work` under the competition's lock, and commits its audit entries and events with it. */
export async function runCompetitionTransaction<Result>(
  context: ServerContext,
  {principal, competitionId}: CompetitionScope,
  lockMode: LockMode,
  work: (transaction: CompetitionTransaction) => Promise<Result>,
): Promise<Result> {
  const auditRecords: AuditRecord[] = [];
  const events: ScopedEvent[] = [];
  const deferredWrites: (() => Promise<unknown>)[] = [];
  const commitCallbacks: (() => void)[] = [];

  const result = await runTransaction(
    context.database,
    async database => {
      const [programVersion, sessions] = await Promise.all([
        loadProgramVersion(database, competitionId),
        principal && loadSessions(database, [principal.tokenHash]),
      ]);
      // The lock is held once those statements have returned.
      const now = context.clock.getNow();
      const identity =
        principal &&
        toPrincipal(sessions?.get(principal.tokenHash), now).identity;
      const workResult = await work({
        database,
        program: await context.programCache.getProgram(
          database,
          competitionId,
          programVersion,
        ),
        identity,
        now,
        recordAudit: record => auditRecords.push(record),
        publishEvent: (event, scope) => events.push({event, scope}),
        deferWrite: write => deferredWrites.push(write),
        runAfterCommit: callback => commitCallbacks.push(callback),
      });
      await Promise.all([
        ...deferredWrites.map(write => write()),
        insertAuditEntries(
          database,
          auditRecords.map(record => ({
            actorId: identity?.id,
            ...record,
            competitionId,
            at: now,
          })),
        ),
        notifyEvents(database, competitionId, events),
      ]);
      return workResult;
    },
    buildLockStatement(competitionId, lockMode),
  );

  commitCallbacks.forEach(callback => callback());
  return result;
}
