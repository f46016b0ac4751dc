import {findRoutineSetup, type JudgeReportRow} from '@chalkmark/contract';
import {
  E_FIELDS,
  JudgeStatisticsAccumulator,
  parseDecimal,
  type Field,
} from '@chalkmark/scoring';
import {and, eq, inArray, isNotNull, isNull, or, sql} from 'drizzle-orm';
import {sortBy, zip} from 'es-toolkit';
import {forEachRow} from '../database/forEachRow';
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

async function accumulateStatistics({
  database,
  program,
}: CompetitionSnapshot): Promise<JudgeStatisticsAccumulator> {
  const competitionId = program.competition.id;
  const sentMarks = database
    .select({
      gymnastId: marks.gymnastId,
      apparatusId: marks.apparatusId,
      attempt: marks.attempt,
      // Aggregates of one query see the rows in the same order, so equal indexes describe one mark.
      fields: sql<Field[]>`json_agg(${marks.field})`.as('mark_fields'),
      values: sql<string[]>`json_agg(${marks.value}::text)`.as('mark_values'),
      passIds: sql<(string | null)[]>`json_agg(${marks.accessPassId})`.as(
        'pass_ids',
      ),
    })
    .from(marks)
    .where(
      and(
        eq(marks.competitionId, competitionId),
        inArray(marks.field, E_FIELDS),
        isNull(marks.supersedeCause),
        eq(marks.state, 'sent'),
      ),
    )
    .groupBy(marks.gymnastId, marks.apparatusId, marks.attempt)
    .as('sent_marks');
  const query = database
    .select({
      gymnastId: routines.gymnastId,
      apparatusId: routines.apparatusId,
      attempt: routines.attempt,
      panelFields: routines.panelFields,
      fields: sentMarks.fields,
      values: sentMarks.values,
      passIds: sentMarks.passIds,
    })
    .from(routines)
    .innerJoin(sentMarks, matchRoutine(sentMarks, routines))
    .where(
      and(
        eq(routines.competitionId, competitionId),
        eq(routines.outcome, 'judged'),
      ),
    );
  const accumulator = new JudgeStatisticsAccumulator();
  await forEachRow(database, query, row => {
    const rules = findRoutineSetup(program, row)?.category.ruleSet;
    const eMarks = zip(row.fields, row.values, row.passIds).map(
      ([field, value, passId]) => ({
        field,
        value: parseDecimal(value) ?? Number.NaN,
        judgeId: passId && formatJudgeId(passId, row.apparatusId, field),
      }),
    );
    if (rules) {
      accumulator.addRoutine({
        panelFields: row.panelFields ?? [],
        rules,
        eMarks,
      });
    }
  });
  return accumulator;
}

/** Lists every E judge who has sent a mark, by apparatus and field. */
export async function loadJudgeReport(
  snapshot: CompetitionSnapshot,
): Promise<JudgeReportRow[]> {
  const actors = await loadActors(snapshot);
  const judgeFields = await loadJudgeFields(snapshot);
  const accumulator = await accumulateStatistics(snapshot);
  const apparatusIds = snapshot.program.apparatus.map(({id}) => id);
  const rows = judgeFields.map(row => ({
    ...row,
    ...(accumulator.getStatistics(
      formatJudgeId(row.passId, row.apparatusId, row.field),
    ) ?? NO_STATISTICS),
    judge: getActor(actors, row.passId),
  }));
  return sortBy(rows, [
    row => apparatusIds.indexOf(row.apparatusId),
    'field',
    row => row.judge.name,
  ]);
}
