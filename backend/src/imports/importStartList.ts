import type {NewImport} from '@chalkmark/contract';
import {planImport} from '@chalkmark/start-list';
import {and, eq} from 'drizzle-orm';
import {chunk, compact} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {defineRowWriter} from '../database/rowWriter';
import {loadNextStartOrder} from '../gymnasts/gymnastQueries';
import {
  assertGymnastCapacity,
  assertStartNumbersFree,
} from '../gymnasts/gymnastRules';
import {gymnasts} from '../gymnasts/tables';
import {ApiError} from '../http/ApiError';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {
  insertMissingCategories,
  insertPlannedSchedule,
  insertPlannedTeams,
} from './insertPlannedRecords';
import {startListImports} from './tables';

/** Serialising all rows at once would block the thread that accepts marks. */
const GYMNASTS_PER_STATEMENT = 200;

const writeGymnasts = defineRowWriter(gymnasts);

/** Does nothing if the competition already has an import with `input.id`. */
export async function importStartList(
  transaction: CompetitionTransaction,
  input: NewImport,
): Promise<void> {
  const {database, program, now} = transaction;
  const competitionId = program.competition.id;
  const existingCount = await database.$count(
    startListImports,
    and(
      eq(startListImports.id, input.id),
      eq(startListImports.competitionId, competitionId),
    ),
  );
  if (existingCount > 0) {
    return;
  }
  assertGymnastCapacity(program, input.rows.length);
  assertStartNumbersFree(
    program,
    input.rows.map(row => row.startNo),
  );

  const newCategories = await insertMissingCategories(transaction, input);
  const plan = planImport(
    {...program, categories: [...program.categories, ...newCategories]},
    input,
    randomUUID,
  );
  await insertPlannedSchedule(transaction, plan);
  await insertPlannedTeams(transaction, plan);

  const createdRecords = compact([
    ...newCategories,
    ...plan.rounds,
    ...plan.squads,
    plan.teamRanking,
    ...plan.teams,
  ]);
  const {rowCount} = await database
    .insert(startListImports)
    .values({
      id: input.id,
      competitionId,
      gymnastCount: input.rows.length,
      createdEntityIds: createdRecords.map(record => record.id),
      createdAt: now,
    })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new ApiError('INVALID_INPUT', 'id must be a newly generated UUID', {
      field: 'id',
    });
  }

  let nextStartOrder = await loadNextStartOrder(database, competitionId);
  for (const plannedGymnasts of chunk(plan.gymnasts, GYMNASTS_PER_STATEMENT)) {
    await writeGymnasts(
      database,
      plannedGymnasts.map(gymnast => ({
        id: randomUUID(),
        competitionId,
        importId: input.id,
        startOrder: nextStartOrder++,
        isWithdrawn: false,
        isGuest: false,
        isHidden: false,
        ...gymnast,
      })),
    );
  }
  transaction.recordAudit({
    action: 'startListImported',
    targetId: input.id,
    valueAfter: String(input.rows.length),
  });
}
