import {
  findRoutineSetup,
  getFieldEntry,
  type Dashboard,
  type FieldEntry,
  type OpenDispute,
} from '@chalkmark/contract';
import {
  formatRoutineKey,
  type Field,
  type RoutineKey,
} from '@chalkmark/scoring';
import {and, eq, isNull} from 'drizzle-orm';
import {keyBy, uniq} from 'es-toolkit';
import {getActor, loadActors} from '../audit/actors';
import {getLocalDate} from '../clock';
import {disputes, unlockRequests} from '../corrections/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {loadGymnastRoutines} from '../routines/routineRows';
import {loadUnsettledMarks} from './rejectedMarks';

type RequestRow = Omit<typeof disputes.$inferSelect, 'resolution'>;

export async function loadDashboard(
  snapshot: CompetitionSnapshot,
  now: Date,
): Promise<Dashboard> {
  const {database, program} = snapshot;
  const {id: competitionId, timeZone} = program.competition;
  const actors = await loadActors(snapshot);
  const disputeRows = await database
    .select()
    .from(disputes)
    .where(
      and(
        eq(disputes.competitionId, competitionId),
        isNull(disputes.resolvedAt),
      ),
    )
    .orderBy(disputes.openedAt, disputes.id);
  const requestRows = await database
    .select()
    .from(unlockRequests)
    .where(
      and(
        eq(unlockRequests.competitionId, competitionId),
        isNull(unlockRequests.resolvedAt),
      ),
    )
    .orderBy(unlockRequests.openedAt, unlockRequests.id);
  const markRows = await loadUnsettledMarks(snapshot);
  const routinesByKey = keyBy(
    await loadGymnastRoutines(
      database,
      uniq([...requestRows, ...markRows].map(row => row.gymnastId)),
    ),
    formatRoutineKey,
  );

  const isInProgram = (key: RoutineKey): boolean =>
    findRoutineSetup(program, key) !== null;
  const getCurrentEntry = (row: RoutineKey & {field: Field}): FieldEntry =>
    getFieldEntry(routinesByKey[formatRoutineKey(row)], row.field);
  const toOpenRequest = (row: RequestRow): OpenDispute => ({
    ...row,
    actor: getActor(actors, row.actorId),
    at: row.openedAt.toISOString(),
  });

  return {
    today: getLocalDate(now, timeZone),
    disputes: disputeRows.filter(isInProgram).map(toOpenRequest),
    unlockRequests: requestRows.filter(isInProgram).map(row => ({
      ...toOpenRequest(row),
      field: row.field,
      currentEntry: getCurrentEntry(row),
    })),
    rejectedMarks: markRows.filter(isInProgram).map(row => ({
      ...row,
      actor: getActor(actors, row.accessPassId),
      at: row.serverReceivedAt.toISOString(),
      currentEntry: getCurrentEntry(row),
    })),
  };
}
