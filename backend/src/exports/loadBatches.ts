import {
  listScopeCategories,
  type Actor,
  type AuditEntry,
  type ExportScope,
  type RoutineScore,
} from '@chalkmark/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {chunk} from 'es-toolkit';
import {getActor, loadActors} from '../audit/actors';
import {loadAuditEntries} from '../audit/loadAuditEntries';
import {marks} from '../marks/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {toRoutineScore} from '../routines/scoreRows';
import {scores} from '../routines/tables';
import {serializeRows, type SerializedRows} from './serializedRows';

export type MarkRow = typeof marks.$inferSelect & {actor: Actor};

// Each size gives about 200 rows on six apparatus, so that marks are accepted between two batches without a noticeable delay.
const SCORE_BATCH_GYMNAST_COUNT = 36;
const MARK_BATCH_GYMNAST_COUNT = 6;
const AUDIT_BATCH_ENTRY_COUNT = 200;

async function loadByGymnasts<Row>(
  {program}: CompetitionSnapshot,
  scope: ExportScope,
  gymnastCount: number,
  loadRows: (gymnastIds: string[]) => Promise<Row[]>,
): Promise<SerializedRows<Row>[]> {
  const categoryIds = new Set(
    listScopeCategories(program, scope).map(({id}) => id),
  );
  const gymnastIds = program.gymnasts
    .filter(({categoryId}) => categoryIds.has(categoryId))
    .map(({id}) => id);
  const batches: SerializedRows<Row>[] = [];
  for (const batchIds of chunk(gymnastIds, gymnastCount)) {
    batches.push(serializeRows(await loadRows(batchIds)));
  }
  return batches;
}

export function loadScoreBatches(
  snapshot: CompetitionSnapshot,
  scope: ExportScope,
): Promise<SerializedRows<RoutineScore>[]> {
  return loadByGymnasts(
    snapshot,
    scope,
    SCORE_BATCH_GYMNAST_COUNT,
    async gymnastIds => {
      const rows = await snapshot.database
        .select()
        .from(scores)
        .where(inArray(scores.gymnastId, gymnastIds));
      return rows.map(toRoutineScore);
    },
  );
}

/** Includes superseded marks. */
export async function loadMarkBatches(
  snapshot: CompetitionSnapshot,
  scope: ExportScope,
): Promise<SerializedRows<MarkRow>[]> {
  const actors = await loadActors(snapshot);
  return loadByGymnasts(
    snapshot,
    scope,
    MARK_BATCH_GYMNAST_COUNT,
    async gymnastIds => {
      const rows = await snapshot.database
        .select()
        .from(marks)
        .where(
          and(
            inArray(marks.gymnastId, gymnastIds),
            scope.apparatusId
              ? eq(marks.apparatusId, scope.apparatusId)
              : undefined,
          ),
        );
      return rows.map(row => ({
        ...row,
        actor: getActor(actors, row.accessPassId ?? row.adminId),
      }));
    },
  );
}

/** Loads the whole audit log, newest first. */
export async function loadAuditBatches(
  snapshot: CompetitionSnapshot,
): Promise<SerializedRows<AuditEntry>[]> {
  const batches: SerializedRows<AuditEntry>[] = [];
  let entries: AuditEntry[] = [];
  do {
    entries = await loadAuditEntries(snapshot, {
      beforeId: entries.at(-1)?.id,
      limit: AUDIT_BATCH_ENTRY_COUNT,
    });
    batches.push(serializeRows(entries));
  } while (entries.length === AUDIT_BATCH_ENTRY_COUNT);
  return batches;
}
