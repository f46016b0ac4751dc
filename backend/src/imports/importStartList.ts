import type {NewImport} from '@chalkmark/contract';
import {planImport} from '@chalkmark/start-list';
import {and, eq} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {insertRows} from '../database/insertRows';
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

  const firstStartOrder = await loadNextStartOrder(database, competitionId);
  await insertRows(
    database,
    gymnasts,
    plan.gymnasts.map((gymnast, index) => ({
      ...gymnast,
      competitionId,
      importId: input.id,
      startOrder: firstStartOrder + index,
    })),
  );
  transaction.recordAudit({
    action: 'startListImported',
    targetId: input.id,
    valueAfter: String(input.rows.length),
  });
}
