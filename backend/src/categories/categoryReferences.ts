import {and, arrayContains, eq, not, sql} from 'drizzle-orm';
import {insertRows} from '../database/insertRows';
import {notifyAccessChanged} from '../live/notifications';
import {revokePass} from '../passes/passChanges';
import {accessPasses} from '../passes/tables';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {teamRankingCategories} from '../teams/tables';
import {deleteTeamRanking} from '../teams/teamRankings';

/** Makes every pass and team ranking that names the category `sourceId` name `targetId` too. */
export async function copyCategoryReferences(
  {database, program}: CompetitionTransaction,
  sourceId: string,
  targetId: string,
): Promise<void> {
  const passes = await database
    .update(accessPasses)
    .set({
      categoryIds: sql`array_append(${accessPasses.categoryIds}, ${targetId})`,
    })
    .where(
      and(
        eq(accessPasses.competitionId, program.competition.id),
        arrayContains(accessPasses.categoryIds, [sourceId]),
        not(arrayContains(accessPasses.categoryIds, [targetId])),
      ),
    )
    .returning({id: accessPasses.id});
  await Promise.all(passes.map(pass => notifyAccessChanged(database, pass.id)));

  await insertRows(
    database,
    teamRankingCategories,
    program.teamRankings
      .filter(
        ({categoryIds}) =>
          categoryIds.includes(sourceId) && !categoryIds.includes(targetId),
      )
      .map(ranking => ({teamRankingId: ranking.id, categoryId: targetId})),
  );
}

/** A pass that named only `categoryId` is revoked. */
export async function removeCategoryFromPasses(
  transaction: CompetitionTransaction,
  categoryId: string,
): Promise<void> {
  const {database, program} = transaction;
  const passes = await database
    .update(accessPasses)
    .set({
      categoryIds: sql`array_remove(${accessPasses.categoryIds}, ${categoryId})`,
    })
    .where(
      and(
        eq(accessPasses.competitionId, program.competition.id),
        arrayContains(accessPasses.categoryIds, [categoryId]),
      ),
    )
    .returning({id: accessPasses.id, categoryIds: accessPasses.categoryIds});
  for (const {id, categoryIds} of passes) {
    if (categoryIds?.length === 0) {
      await revokePass(transaction, id);
    } else {
      await notifyAccessChanged(database, id);
    }
  }
}

/** Deletes the team rankings that span no category but `categoryId`. */
export async function deleteDependentTeamRankings(
  transaction: CompetitionTransaction,
  categoryId: string,
): Promise<void> {
  for (const ranking of transaction.program.teamRankings) {
    if (ranking.categoryIds.every(id => id === categoryId)) {
      await deleteTeamRanking(transaction, ranking.id);
    }
  }
}
