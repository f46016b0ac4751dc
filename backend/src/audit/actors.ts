import type {Actor} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {adminUsers} from '../accounts/tables';
import {competitions} from '../competitions/tables';
import {accessPasses} from '../passes/tables';
import type {CompetitionSnapshot} from '../program/readCompetition';

export type ActorsById = ReadonlyMap<string, Actor>;

const DELETED_ADMIN: Actor = {role: 'admin', name: ''};

/** Loads the competition's passes and its club's administrators. */
export async function loadActors({
  database,
  program,
}: CompetitionSnapshot): Promise<ActorsById> {
  const competitionId = program.competition.id;
  const passes = await database
    .select({
      id: accessPasses.id,
      role: accessPasses.role,
      name: accessPasses.label,
    })
    .from(accessPasses)
    .where(eq(accessPasses.competitionId, competitionId));
  const admins = await database
    .select({id: adminUsers.id, name: adminUsers.displayName})
    .from(adminUsers)
    .innerJoin(competitions, eq(competitions.clubId, adminUsers.clubId))
    .where(eq(competitions.id, competitionId));
  return new Map<string, Actor>([
    ...passes.map(({id, ...actor}) => [id, actor] as const),
    ...admins.map(({id, name}) => [id, {role: 'admin', name}] as const),
  ]);
}

/** A pass outlives its marks, so an unknown `actorId` is a deleted administrator. */
export function getActor(actors: ActorsById, actorId: string | null): Actor {
  return actors.get(actorId ?? '') ?? DELETED_ADMIN;
}
