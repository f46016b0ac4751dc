import {
  listScopeCategories,
  type Actor,
  type AuditEntry,
  type RoutineScore,
} from '@chalkmark/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {getActor, loadActors} from '../audit/actors';
import {loadAuditEntries} from '../audit/loadAuditEntries';
import type {Database} from '../database/database';
import {collectRows} from '../database/forEachRow';
import {selectGymnastIds} from '../gymnasts/selectGymnastIds';
import {ApiError, requireFound} from '../http/ApiError';
import {marks} from '../marks/tables';
import {requireApparatus} from '../program/requireRecords';
import {loadCategoryScores} from '../routines/scoreRows';
import type {ExportContent, ExportContext} from './exportJob';

export type MarkRow = typeof marks.$inferSelect & {actor: Actor};

/** A list that the file does not need is empty. */
export interface ExportData {
  scores: RoutineScore[];
  /** Includes superseded marks. */
  marks: MarkRow[];
  /** Newest first. */
  auditEntries: AuditEntry[];
}

const REQUIRED_DATA: Record<ExportContent['kind'], (keyof ExportData)[]> = {
  results: ['scores'],
  diplomas: ['scores'],
  marks: ['scores', 'marks'],
  signOffSheets: ['scores', 'marks'],
  auditLog: ['auditEntries'],
  startOrder: [],
  scoreSlips: [],
  passSlips: [],
};

function assertValidScope({
  program,
  scope: {rankingId, apparatusId},
}: ExportContext): void {
  if (apparatusId) {
    requireApparatus(program, apparatusId);
  }
  if (!rankingId || program.categoriesById.has(rankingId)) {
    return;
  }
  requireFound(program.teamRankingsById.get(rankingId), 'rankingId');
  if (apparatusId) {
    throw new ApiError(
      'INVALID_INPUT',
      'apparatusId: must be absent if rankingId is a team ranking',
      {field: 'apparatusId'},
    );
  }
}

async function loadMarks(
  database: Database,
  {program, scope: {apparatusId}}: ExportContext,
  categoryIds: string[],
): Promise<MarkRow[]> {
  const actors = await loadActors({database, program});
  const query = database
    .select()
    .from(marks)
    .where(
      and(
        inArray(marks.gymnastId, selectGymnastIds(database, categoryIds)),
        apparatusId ? eq(marks.apparatusId, apparatusId) : undefined,
      ),
    );
  return collectRows(database, query, row =>
    Object.assign(row, {
      actor: getActor(actors, row.accessPassId ?? row.adminId),
    }),
  );
}

/** `database` must be the snapshot that `context.program` was read from. */
export async function loadExportData(
  database: Database,
  context: ExportContext,
  kind: ExportContent['kind'],
): Promise<ExportData> {
  assertValidScope(context);
  const {program, scope} = context;
  const categoryIds = listScopeCategories(program, scope).map(({id}) => id);
  const isRequired = (key: keyof ExportData): boolean =>
    REQUIRED_DATA[kind].includes(key);
  return {
    scores: isRequired('scores')
      ? await loadCategoryScores(database, categoryIds)
      : [],
    marks: isRequired('marks')
      ? await loadMarks(database, context, categoryIds)
      : [],
    auditEntries: isRequired('auditEntries')
      ? await loadAuditEntries({database, program})
      : [],
  };
}
