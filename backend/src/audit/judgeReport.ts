import {findRoutineSetup, type JudgeReportRow} from '@chalkmark/contract';
import {
  computeJudgeStatistics,
  E_FIELDS,
  getSentValues,
  type Field,
  type JudgedRoutine,
} from '@chalkmark/scoring';
import {and, eq, inArray, isNotNull, isNull, or, sql} from 'drizzle-orm';
import {sortBy} from 'es-toolkit';
import {marks} from '../marks/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';
import {matchRoutine} from '../routines/routineRows';
import {routines} from '../routines/tables';
import {getActor, loadActors} from './actors';

type JudgeField = Pick<
  JudgeReportRow,
  'passId' | 'apparatusId' | 'field' | 'correctionCount'
>;

const NO_STATISTICS = {
  routineCount: 0,
  meanSignedDistance: null,
  meanAbsoluteDistance: null,
  droppedHighCount: 0,
  droppedLowCount: 0,
};

/** A pass that holds several E fields types in the marks of several judges, so each field is a judge of its own. */
function formatJudgeId(
  passId: string,
  apparatusId: string,
  field: Field,
): string {
  return `${passId}/${apparatusId}/${field}`;
}

function loadJudgeFields({
  database,
  program,
}: CompetitionSnapshot): Promise<JudgeField[]> {
  const isCorrected = or(
    inArray(marks.supersedeCause, ['replaced', 'voided']),
    and(isNull(marks.supersedeCause), eq(marks.state, 'unlocked')),
  );
  return database
    .select({
      passId: sql<string>`${marks.accessPassId}`,
      apparatusId: marks.apparatusId,
      field: marks.field,
      correctionCount: sql`count(*) filter (where ${isCorrected})`.mapWith(
        Number,
      ),
    })
    .from(marks)
    .where(
      and(
        eq(marks.competitionId, program.competition.id),
        inArray(marks.field, E_FIELDS),
        isNotNull(marks.accessPassId),
      ),
    )
    .groupBy(marks.accessPassId, marks.apparatusId, marks.field);
}

async function loadJudgedRoutines({
  database,
  program,
}: CompetitionSnapshot): Promise<JudgedRoutine[]> {
  const competitionId = program.competition.id;
  const authors = database
    .select({
      gymnastId: marks.gymnastId,
      apparatusId: marks.apparatusId,
      attempt: marks.attempt,
      passIdsByField: sql<
        Partial<Record<Field, string | null>>
      >`json_object_agg(${marks.field}, ${marks.accessPassId})`.as('pass_ids'),
    })
    .from(marks)
    .where(
      and(
        eq(marks.competitionId, competitionId),
        inArray(marks.field, E_FIELDS),
        isNull(marks.supersedeCause),
      ),
    )
    .groupBy(marks.gymnastId, marks.apparatusId, marks.attempt)
    .as('authors');
  const rows = await database
    .select({
      gymnastId: routines.gymnastId,
      apparatusId: routines.apparatusId,
      attempt: routines.attempt,
      panelFields: routines.panelFields,
      fields: routines.fields,
      passIdsByField: authors.passIdsByField,
    })
    .from(routines)
    .innerJoin(authors, matchRoutine(authors, routines))
    .where(
      and(
        eq(routines.competitionId, competitionId),
        eq(routines.outcome, 'judged'),
      ),
    );
  return rows.flatMap(row => {
    const rules = findRoutineSetup(program, row)?.category.ruleSet;
    const values = getSentValues(row.fields);
    const eMarks = E_FIELDS.flatMap(field => {
      const value = values[field];
      const passId = row.passIdsByField[field];
      const judgeId = passId
        ? formatJudgeId(passId, row.apparatusId, field)
        : null;
      return value === undefined ? [] : {field, value, judgeId};
    });
    return rules ? {panelFields: row.panelFields ?? [], rules, eMarks} : [];
  });
}

/** Lists every E judge who has sent a mark, by apparatus and field. */
export async function loadJudgeReport(
  snapshot: CompetitionSnapshot,
): Promise<JudgeReportRow[]> {
  const actors = await loadActors(snapshot);
  const judgeFields = await loadJudgeFields(snapshot);
  const statistics = computeJudgeStatistics(await loadJudgedRoutines(snapshot));
  const apparatusIds = snapshot.program.apparatus.map(({id}) => id);
  const rows = judgeFields.map(row => ({
    ...row,
    ...(statistics.get(formatJudgeId(row.passId, row.apparatusId, row.field)) ??
      NO_STATISTICS),
    judge: getActor(actors, row.passId),
  }));
  return sortBy(rows, [
    row => apparatusIds.indexOf(row.apparatusId),
    'field',
    row => row.judge.name,
  ]);
}
