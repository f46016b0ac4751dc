import {and, eq, inArray, notExists, sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {categories} from '../categories/tables';
import type {Database} from '../database/database';
import {eraseGymnastHistory} from '../deletion/eraseGymnast';
import {loadMarkedGymnastIds} from '../gymnasts/gymnastQueries';
import {gymnasts} from '../gymnasts/tables';
import {ApiError, requireFound} from '../http/ApiError';
import {accessPasses} from '../passes/tables';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {rounds, squads} from '../schedule/tables';
import {teamRankingCategories, teamRankings, teams} from '../teams/tables';
import {startListImports} from './tables';

/** Deletes the records among `recordIds` that nothing refers to, children before their parents. */
async function deleteUnusedRecords(
  database: Database,
  competitionId: string,
  recordIds: string[],
): Promise<void> {
  const isUnused = (
    idColumn: PgColumn,
    ...foreignKeys: PgColumn[]
  ): SQL | undefined =>
    and(
      inArray(idColumn, recordIds),
      ...foreignKeys.map(key =>
        notExists(
          database.select({key}).from(key.table).where(eq(key, idColumn)),
        ),
      ),
    );
  const categoryPasses = database
    .select({id: accessPasses.id})
    .from(accessPasses)
    .where(
      and(
        eq(accessPasses.competitionId, competitionId),
        sql`${categories.id} = ANY(${accessPasses.categoryIds})`,
      ),
    );

  await database.delete(teams).where(isUnused(teams.id, gymnasts.teamId));
  await database
    .delete(teamRankings)
    .where(isUnused(teamRankings.id, teams.teamRankingId));
  await database.delete(squads).where(isUnused(squads.id, gymnasts.squadId));
  await database.delete(rounds).where(isUnused(rounds.id, squads.roundId));
  await database
    .delete(categories)
    .where(
      and(
        isUnused(
          categories.id,
          gymnasts.categoryId,
          teamRankingCategories.categoryId,
        ),
        notExists(categoryPasses),
      ),
    );
}

export async function undoImport(
  transaction: CompetitionTransaction,
  importId: string,
): Promise<void> {
  const {database, program} = transaction;
  const competitionId = program.competition.id;
  const [row] = await database
    .select()
    .from(startListImports)
    .where(
      and(
        eq(startListImports.id, importId),
        eq(startListImports.competitionId, competitionId),
      ),
    );
  const {createdEntityIds} = requireFound(row, 'importId');

  const isImported = and(
    eq(gymnasts.competitionId, competitionId),
    eq(gymnasts.importId, importId),
  );
  const importedGymnasts = await database
    .select({id: gymnasts.id, lastName: gymnasts.lastName})
    .from(gymnasts)
    .where(isImported);
  const markedIds = await loadMarkedGymnastIds(database, competitionId);
  if (importedGymnasts.some(gymnast => markedIds.has(gymnast.id))) {
    throw new ApiError(
      'IMPORT_HAS_MARKS',
      `a gymnast of import ${importId} has marks`,
    );
  }

  await eraseGymnastHistory(transaction, importedGymnasts);
  await database.delete(gymnasts).where(isImported);
  await deleteUnusedRecords(database, competitionId, createdEntityIds);
  await database
    .delete(startListImports)
    .where(eq(startListImports.id, importId));
  transaction.recordAudit({
    action: 'importUndone',
    targetId: importId,
    valueBefore: String(importedGymnasts.length),
  });
}
