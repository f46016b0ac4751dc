import {
  AUDIT_PAGE_SIZE,
  formatFullName,
  type AuditEntry,
  type AuditFilter,
  type AuditPage,
  type IndexedProgram,
} from '@chalkmark/contract';
import type {RoutineKey} from '@chalkmark/scoring';
import {and, desc, eq, inArray, lt, or, type SQL} from 'drizzle-orm';
import {marks} from '../marks/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {matchRoutine} from '../routines/routineRows';
import {getActor, loadActors, type ActorsById} from './actors';
import {auditEntries} from './tables';

type AuditRow = typeof auditEntries.$inferSelect;

interface AuditSelection extends AuditFilter {
  routine?: RoutineKey;
  beforeId?: number;
  limit?: number;
}

function findTargetName(
  program: IndexedProgram,
  actors: ActorsById,
  {gymnastId, targetId}: AuditRow,
): string | null {
  const gymnast = program.gymnastsById.get(gymnastId ?? targetId);
  if (gymnast) {
    return `${gymnast.startNo} ${formatFullName(gymnast)}`.trim();
  }
  const target =
    program.categoriesById.get(targetId) ??
    program.apparatusById.get(targetId) ??
    program.roundsById.get(targetId) ??
    program.squadsById.get(targetId) ??
    program.teamRankingsById.get(targetId) ??
    program.teamsById.get(targetId) ??
    actors.get(targetId);
  return target?.name || null;
}

function matchPass(
  {database, program}: CompetitionSnapshot,
  passId: string,
): SQL | undefined {
  const markIds = database
    .select({id: marks.id})
    .from(marks)
    .where(
      and(
        eq(marks.competitionId, program.competition.id),
        eq(marks.accessPassId, passId),
      ),
    );
  return or(
    eq(auditEntries.actorId, passId),
    eq(auditEntries.targetId, passId),
    inArray(auditEntries.targetId, markIds),
  );
}

/** Loads the entries that match `selection`, newest first, with the names of their actors and targets. */
export async function loadAuditEntries(
  snapshot: CompetitionSnapshot,
  selection: AuditSelection = {},
): Promise<AuditEntry[]> {
  const {database, program} = snapshot;
  const {gymnastId, passId, action, routine, beforeId, limit} = selection;
  const query = database
    .select()
    .from(auditEntries)
    .where(
      and(
        eq(auditEntries.competitionId, program.competition.id),
        gymnastId ? eq(auditEntries.gymnastId, gymnastId) : undefined,
        passId ? matchPass(snapshot, passId) : undefined,
        action && eq(auditEntries.action, action),
        routine && matchRoutine(auditEntries, routine),
        beforeId === undefined ? undefined : lt(auditEntries.id, beforeId),
      ),
    )
    .orderBy(desc(auditEntries.id));
  const rows = await (limit ? query.limit(limit) : query);
  const actors = await loadActors(snapshot);
  return rows.map(row => ({
    ...row,
    at: row.at.toISOString(),
    deviceTime: row.deviceTime?.toISOString() ?? null,
    actor: row.actorId ? getActor(actors, row.actorId) : null,
    targetName: findTargetName(program, actors, row),
  }));
}

export async function loadAuditPage(
  snapshot: CompetitionSnapshot,
  selection: Omit<AuditSelection, 'limit'>,
): Promise<AuditPage> {
  const matches = await loadAuditEntries(snapshot, {
    ...selection,
    limit: AUDIT_PAGE_SIZE + 1,
  });
  const entries = matches.slice(0, AUDIT_PAGE_SIZE);
  const hasNextPage = matches.length > entries.length;
  return {
    entries,
    nextBeforeId: hasNextPage ? (entries.at(-1)?.id ?? null) : null,
  };
}
