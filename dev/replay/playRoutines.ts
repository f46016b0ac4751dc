import type {Program} from '@chalkmark/contract';
import {
  FIELDS,
  formatRoutineKey,
  type Field,
  type RoutineKey,
} from '@chalkmark/scoring';
import {differenceBy, groupBy, range} from 'es-toolkit';
import type {ApiClient} from '../apiClient';
import type {JudgeClients} from '../judgeClients';
import type {ResolvedRow} from './setUpCompetition';

function listFilledFields(row: ResolvedRow): Field[] {
  return FIELDS.filter(field => row.values[field] !== undefined);
}

function listRoutineKeys({categories, gymnasts}: Program): RoutineKey[] {
  return gymnasts.flatMap(gymnast =>
    (
      categories.find(category => category.id === gymnast.categoryId)?.panels ??
      []
    ).flatMap(({apparatusId, attemptCount}) =>
      range(1, attemptCount + 1).map(attempt => ({
        gymnastId: gymnast.id,
        apparatusId,
        attempt,
      })),
    ),
  );
}

/** Sends every mark and outcome in `rows`. A routine that has no row did not start. */
export async function playRoutines(
  api: ApiClient,
  judges: JudgeClients,
  program: Program,
  rows: ResolvedRow[],
): Promise<void> {
  const params = {competitionId: program.competition.id};
  const scoredRows = rows.filter(row => row.status === 'scored');
  // A routine keeps the panel of its first mark, so a panel whose size varies is played one size at a time.
  for (const panelRows of Object.values(
    groupBy(scoredRows, row =>
      [row.categoryId, row.key.apparatusId, ...listFilledFields(row)].join(),
    ),
  )) {
    for (const [index, row] of panelRows.entries()) {
      if (index === 0) {
        await api.updatePanels({
          params,
          body: {
            apparatusIds: [row.key.apparatusId],
            categoryIds: [row.categoryId],
            fields: listFilledFields(row),
            reason: 'Panel as published',
          },
        });
      }
      await judges.sendMarks(row.key, row.values);
    }
  }

  for (const {key} of rows.filter(row => row.status === 'zero')) {
    await api.setOutcome({
      params: {...params, ...key},
      body: {outcome: 'zero'},
    });
  }
  const startedKeys = rows
    .filter(row => row.status !== 'dns')
    .map(row => row.key);
  for (const key of differenceBy(
    listRoutineKeys(program),
    startedKeys,
    formatRoutineKey,
  )) {
    await api.setOutcome({
      params: {...params, ...key},
      body: {outcome: 'didNotStart'},
    });
  }
}
