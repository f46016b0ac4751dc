import type {Gymnast, Team} from '@chalkmark/contract';
import {inArray} from 'drizzle-orm';
import {gymnasts} from '../gymnasts/tables';
import type {CompetitionTransaction} from '../program/competitionTransaction';

/** Moves `members` into `team`, or out of their teams if it is null, and audits each move. */
export async function assignTeam(
  transaction: CompetitionTransaction,
  members: readonly Gymnast[],
  team: Pick<Team, 'id' | 'name'> | null,
): Promise<void> {
  const {database, program} = transaction;
  await database
    .update(gymnasts)
    .set({teamId: team?.id ?? null})
    .where(
      inArray(
        gymnasts.id,
        members.map(member => member.id),
      ),
    );
  for (const {id, teamId} of members) {
    transaction.recordAudit({
      action: 'gymnastTeamChanged',
      targetId: id,
      gymnastId: id,
      valueBefore: program.teamsById.get(teamId ?? '')?.name ?? null,
      valueAfter: team?.name ?? null,
    });
  }
}
