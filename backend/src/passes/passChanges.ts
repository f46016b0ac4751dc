import {
  MAX_PASS_COUNT,
  type IndexedProgram,
  type NewPass,
  type Pass,
  type PassUpdate,
} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {describeChange} from '../audit/describeChange';
import {endSessions} from '../auth/sessions';
import {ApiError} from '../http/ApiError';
import {notifyAccessChanged} from '../live/notifications';
import {assertNotClosed} from '../program/changeProgram';
import type {CompetitionTransaction} from '../program/competitionTransaction';
import type {StoredPassword} from './issuePasswords';
import {loadActivePass, loadPass} from './passRows';
import {assertPassDetails} from './passRules';
import {accessPasses} from './tables';

function listAuditValues(
  {categories}: IndexedProgram,
  {label, fields, categoryIds, validDays}: PassUpdate,
): string[] {
  const categoryNames = categories
    .filter(category => categoryIds?.includes(category.id))
    .map(category => category.name);
  return [
    label,
    fields.join(' '),
    categoryIds ? categoryNames.join(' / ') : '*',
    validDays.join(' '),
  ];
}

/** Returns the pass's id. If a pass with `id` exists, the request is a retry, and only the password is replaced. */
export async function insertPass(
  transaction: CompetitionTransaction,
  {id = randomUUID(), ...details}: NewPass,
  storedPassword: StoredPassword,
): Promise<string> {
  const {database, program} = transaction;
  const competitionId = program.competition.id;
  assertPassDetails(program, details);
  const passCount = await database.$count(
    accessPasses,
    eq(accessPasses.competitionId, competitionId),
  );
  if (passCount >= MAX_PASS_COUNT) {
    throw new ApiError(
      'LIMIT_REACHED',
      `a competition can have at most ${MAX_PASS_COUNT} passes`,
      {details: {limit: MAX_PASS_COUNT}},
    );
  }
  const [insertedRow] = await database
    .insert(accessPasses)
    .values({
      ...details,
      ...storedPassword,
      id,
      competitionId,
      createdAt: transaction.now,
    })
    .onConflictDoNothing({target: accessPasses.id})
    .returning({id: accessPasses.id});
  if (!insertedRow) {
    return replacePassword(transaction, id, storedPassword);
  }
  transaction.recordAudit({
    action: 'passIssued',
    targetId: id,
    apparatusId: details.apparatusId,
    valueAfter: details.fields.join(' ') || null,
  });
  return id;
}

/** Ends the pass's sessions and frees it for another device. Returns `passId`. */
export async function replacePassword(
  transaction: CompetitionTransaction,
  passId: string,
  storedPassword: StoredPassword,
): Promise<string> {
  const {database} = transaction;
  const {apparatusId} = await loadActivePass(transaction, passId);
  await database
    .update(accessPasses)
    .set({...storedPassword, deviceId: null})
    .where(eq(accessPasses.id, passId));
  await endSessions(database, passId);
  transaction.recordAudit({
    action: 'passPasswordReset',
    targetId: passId,
    apparatusId,
  });
  return passId;
}

/** Writes `values` and makes the pass's open sockets follow. */
async function changeAccess(
  transaction: CompetitionTransaction,
  passId: string,
  values: PassUpdate | {revoked: true},
): Promise<void> {
  await transaction.database
    .update(accessPasses)
    .set(values)
    .where(eq(accessPasses.id, passId));
  await notifyAccessChanged(transaction.database, passId);
  transaction.publishEvent({type: 'dashboard.changed'});
}

export async function updatePass(
  transaction: CompetitionTransaction,
  passId: string,
  update: PassUpdate,
): Promise<Pass> {
  const {program} = transaction;
  assertNotClosed(program);
  const pass = await loadActivePass(transaction, passId);
  assertPassDetails(program, {...pass, ...update});
  await changeAccess(transaction, passId, update);
  const change = describeChange(
    listAuditValues(program, pass),
    listAuditValues(program, update),
  );
  if (change) {
    transaction.recordAudit({
      action: 'passUpdated',
      targetId: passId,
      apparatusId: pass.apparatusId,
      ...change,
    });
  }
  return loadPass(transaction, passId);
}

/** Keeps the pass's sessions, so that a device that was offline is told PASS_REVOKED and not SESSION_ENDED. */
export async function revokePass(
  transaction: CompetitionTransaction,
  passId: string,
): Promise<Pass> {
  const pass = await loadPass(transaction, passId);
  if (pass.revoked) {
    return pass;
  }
  await changeAccess(transaction, passId, {revoked: true});
  transaction.recordAudit({
    action: 'passRevoked',
    targetId: passId,
    apparatusId: pass.apparatusId,
  });
  return loadPass(transaction, passId);
}
