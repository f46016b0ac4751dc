import type {GymnastChanges} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import {requireGymnast} from '../program/requireRecords';
import {listGymnastChanges} from './gymnastAudit';
import {loadNextStartOrder} from './gymnastQueries';
import {
  assertMembershipsValid,
  assertStartNumbersFree,
  canJoinTeam,
} from './gymnastRules';
import {resolveCategory} from './resolveCategory';
import {gymnasts} from './tables';

/** A gymnast starts last in a new squad, and leaves her team if its ranking does not span her new category. */
export async function updateGymnast(
  transaction: CompetitionTransaction,
  gymnastId: string,
  {category: categoryReference, reason, ...changes}: GymnastChanges,
): Promise<void> {
  const {database, program} = transaction;
  const before = requireGymnast(program, gymnastId);
  const category = await resolveCategory(
    transaction,
    categoryReference ?? {id: before.categoryId},
  );

  const after = {...before, ...changes, categoryId: category.id};
  assertMembershipsValid(program, changes, after);
  if (after.startNo !== before.startNo) {
    assertStartNumbersFree(program, [after.startNo]);
  }
  if (after.teamId && !canJoinTeam(program, after.teamId, category.id)) {
    after.teamId = null;
  }
  const startOrder =
    after.squadId === before.squadId
      ? undefined
      : await loadNextStartOrder(database, program.competition.id);
  await database
    .update(gymnasts)
    .set({...after, startOrder})
    .where(eq(gymnasts.id, gymnastId));
  for (const change of listGymnastChanges(program, before, after, category)) {
    transaction.recordAudit({
      ...change,
      targetId: gymnastId,
      gymnastId,
      reason: reason ?? null,
    });
  }
}
