import {
  MAX_COMPETITION_COUNT,
  type NewCompetition,
  type Program,
} from '@chalkmark/contract';
import {and, eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {adminUsers} from '../accounts/tables';
import {insertAuditEntries} from '../audit/insertAuditEntries';
import type {Principal} from '../auth/principal';
import {generateCode} from '../auth/secrets';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {runTransaction} from '../database/transaction';
import {ApiError, requireFound} from '../http/ApiError';
import {loadProgram} from '../program/loadProgram';
import {readProgram} from '../program/readCompetition';
import {copySetup} from './copySetup';
import {competitions} from './tables';
import {assertTimeZone} from './timeZones';

const CODE_LENGTH = 6;

async function findClubCompetition(
  database: Database,
  clubId: string,
  competitionId: string,
): Promise<{id: string} | undefined> {
  const [competition] = await database
    .select({id: competitions.id})
    .from(competitions)
    .where(
      and(eq(competitions.id, competitionId), eq(competitions.clubId, clubId)),
    );
  return competition;
}

async function readSourceProgram(
  context: ServerContext,
  clubId: string,
  sourceId: string,
): Promise<Program> {
  const source = await findClubCompetition(context.database, clubId, sourceId);
  return readProgram(context, requireFound(source, 'sourceCompetitionId').id);
}

/** Keeps the owner's account from being deleted until the transaction ends. */
async function lockOwner(database: Database, ownerId: string): Promise<void> {
  const [owner] = await database
    .select({id: adminUsers.id})
    .from(adminUsers)
    .where(eq(adminUsers.id, ownerId))
    .for('no key update');
  if (!owner) {
    throw new ApiError('SESSION_ENDED', 'the administrator was deleted');
  }
}

async function assertBelowLimit(
  database: Database,
  clubId: string,
): Promise<void> {
  const competitionCount = await database.$count(
    competitions,
    eq(competitions.clubId, clubId),
  );
  if (competitionCount >= MAX_COMPETITION_COUNT) {
    throw new ApiError(
      'LIMIT_REACHED',
      `a club can have at most ${MAX_COMPETITION_COUNT} competitions`,
      {details: {limit: MAX_COMPETITION_COUNT}},
    );
  }
}

/** Throws if another competition has `values.id`. */
async function insertWithUniqueCode(
  database: Database,
  values: Omit<typeof competitions.$inferInsert, 'code'> & {id: string},
): Promise<void> {
  const [row] = await database
    .insert(competitions)
    .values({...values, code: generateCode(CODE_LENGTH)})
    .onConflictDoNothing()
    .returning({id: competitions.id});
  if (row) {
    return;
  }
  if (await database.$count(competitions, eq(competitions.id, values.id))) {
    throw new ApiError('INVALID_INPUT', `id ${values.id} is in use`, {
      field: 'id',
    });
  }
  await insertWithUniqueCode(database, values);
}

export async function createCompetition(
  context: ServerContext,
  {clubId, identity}: Principal,
  {
    id: competitionId = randomUUID(),
    sourceCompetitionId,
    ...details
  }: NewCompetition,
): Promise<Program> {
  assertTimeZone(details.timeZone);
  const source = sourceCompetitionId
    ? await readSourceProgram(context, clubId, sourceCompetitionId)
    : null;
  return runTransaction(context.database, async database => {
    await lockOwner(database, identity.id);
    if (await findClubCompetition(database, clubId, competitionId)) {
      return loadProgram(database, competitionId);
    }
    await assertBelowLimit(database, clubId);
    await insertWithUniqueCode(database, {
      ...details,
      id: competitionId,
      clubId,
      ownerId: identity.id,
      spreadThreshold: source?.competition.spreadThreshold,
    });
    if (source) {
      await copySetup(database, source, competitionId);
    }
    await insertAuditEntries(database, [
      {
        competitionId,
        actorId: identity.id,
        action: 'competitionCreated',
        targetId: competitionId,
        valueAfter: details.name,
        at: context.clock.getNow(),
      },
    ]);
    return loadProgram(database, competitionId);
  });
}
