import {formatRoutineKey} from '@chalkmark/scoring';
import {eq, getTableColumns, isNotNull} from 'drizzle-orm';
import {countBy, groupBy, isEqual, keyBy, pick, sumBy, union} from 'es-toolkit';
import {createLiveQueries} from 'data/queries/liveQueries';
import type {MarkDraft} from 'services/MarkQueue';
import {auditEntries} from '../../backend/src/audit/tables';
import {marks, rejectedMarks} from '../../backend/src/marks/tables';
import {scores} from '../../backend/src/routines/tables';
import type {FakeDevice} from '../fakes/FakeDevice';
import type {FaultEnvironment} from './environment';
import {
  computeExpectedRanking,
  computeExpectedScores,
  type ExpectedScore,
} from './expectedResults';
import type {SimulatedJudge} from './SimulatedJudge';

export function listConfirmedMarks({judges}: FaultEnvironment): MarkDraft[] {
  return judges.flatMap(judge => judge.confirmedMarks);
}

function formatMarkContent(
  mark: Omit<MarkDraft, 'startNo' | 'apparatusName'>,
): string {
  return `${formatRoutineKey(mark)}/${mark.field}/${mark.revision}=${mark.value}`;
}

/**
 * A confirmed mark is lost unless it has a row with an audit entry. Each further row or entry is doubled,
 * and so is a stored mark that the server also rejected as if it were a second one.
 */
export async function countMarkErrors(
  environment: FaultEnvironment,
): Promise<{lost: number; doubled: number}> {
  const {database} = environment;
  const rows = await database.select().from(marks);
  const auditRows = await database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.action, 'markSent'));
  const rejectedRows = await database
    .select()
    .from(rejectedMarks)
    .innerJoin(marks, eq(marks.id, rejectedMarks.id));
  const rowsByContent = groupBy(rows, formatMarkContent);
  const auditCountByMarkId = countBy(auditRows, entry => entry.targetId);

  const confirmedMarks = listConfirmedMarks(environment);
  const intactCount = confirmedMarks.filter(mark =>
    rowsByContent[formatMarkContent(mark)]?.some(
      row => auditCountByMarkId[row.id],
    ),
  ).length;
  const extraAuditCount = sumBy(
    Object.values(auditCountByMarkId),
    count => count - 1,
  );
  return {
    lost: confirmedMarks.length - intactCount,
    doubled: rows.length - intactCount + extraAuditCount + rejectedRows.length,
  };
}

export async function countWrongScores(
  environment: FaultEnvironment,
): Promise<number> {
  const rows = await environment.database
    .select(
      pick(getTableColumns(scores), [
        'gymnastId',
        'apparatusId',
        'total',
        'eScore',
        'dScore',
      ]),
    )
    .from(scores)
    .where(isNotNull(scores.total));
  const actual = keyBy(rows, row => row.gymnastId + row.apparatusId);
  const expected = keyBy(
    computeExpectedScores(listConfirmedMarks(environment)),
    score => score.gymnastId + score.apparatusId,
  );
  return union(Object.keys(actual), Object.keys(expected)).filter(
    key => !isEqual(actual[key], expected[key]),
  ).length;
}

function isOnline({client}: FakeDevice): boolean {
  return client.store.getState().session.connectionStatus === 'online';
}

function hasCurrentRankings(
  {program}: FaultEnvironment,
  {client}: FakeDevice,
  expectedScores: ExpectedScore[],
): boolean {
  const queries = createLiveQueries(
    client.repositories,
    program.competition.id,
  );
  return program.categories.every(category => {
    const gymnasts = program.gymnasts.filter(
      gymnast => gymnast.categoryId === category.id,
    );
    return client.queryClient
      .getQueryData(queries.getRanking(category.id).queryKey)
      ?.tables.every(({apparatusId, rows}) =>
        isEqual(
          rows
            .filter(row => row.status === 'ranked')
            .map(row => pick(row, ['id', 'rank', 'total'])),
          computeExpectedRanking(
            gymnasts,
            expectedScores.filter(
              score =>
                apparatusId === null || score.apparatusId === apparatusId,
            ),
          ),
        ),
      );
  });
}

function hasCurrentMarks(judge: SimulatedJudge): boolean {
  return Object.values(
    keyBy(judge.confirmedMarks, mark => mark.gymnastId),
  ).every(({gymnastId, revision, value}) =>
    isEqual(judge.getShownEntry(gymnastId), {state: 'sent', revision, value}),
  );
}

/** Counts the hall screens and judges' consoles whose cache differs from the confirmed marks. It triggers no refetch. */
export function countStaleScreens(environment: FaultEnvironment): number {
  const expectedScores = computeExpectedScores(listConfirmedMarks(environment));
  const staleScreens = environment.screens.filter(
    screen =>
      !isOnline(screen) ||
      !hasCurrentRankings(environment, screen, expectedScores),
  );
  const staleConsoles = environment.judges.filter(
    judge => !isOnline(judge.device) || !hasCurrentMarks(judge),
  );
  return staleScreens.length + staleConsoles.length;
}
