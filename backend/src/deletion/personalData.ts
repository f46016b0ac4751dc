import type {AuditAction} from '@chalkmark/contract';
import {and, eq, isNotNull, notInArray, type SQL} from 'drizzle-orm';
import {auditEntries} from '../audit/tables';
import {disputes, unlockRequests} from '../corrections/tables';
import type {CompetitionTransaction} from '../program/competitionTransaction';

export const ERASED_GYMNAST_COLUMNS = {
  firstName: '',
  lastName: '',
  clubName: '',
  birthYear: null,
};
export const ERASED_PASS_COLUMNS = {label: '', deviceId: null};

/** Every table that holds a typed reason. */
export const REASON_TABLES = [auditEntries, disputes, unlockRequests];

type ReasonTable = (typeof REASON_TABLES)[number];

/** The actions whose values are only numbers, codes or apparatus names. The values of any other action, a future one too, count as personal. */
const IMPERSONAL_ACTIONS: AuditAction[] = [
  'markQueued',
  'markSent',
  'markEntered',
  'markUnlocked',
  'markVoided',
  'markMoved',
  'markSwapped',
  'outcomeChanged',
  'scoreRecomputed',
  'rulesChanged',
  'panelsChanged',
  'teamPenaltyChanged',
];

/** Erases the values, other than scores, of the competition's audit entries that match `condition`. */
export async function eraseAuditValues(
  {database, program}: CompetitionTransaction,
  condition?: SQL,
): Promise<void> {
  await database
    .update(auditEntries)
    .set({valueBefore: null, valueAfter: null})
    .where(
      and(
        eq(auditEntries.competitionId, program.competition.id),
        notInArray(auditEntries.action, IMPERSONAL_ACTIONS),
        condition,
      ),
    );
}

/** Erases the typed reasons in the competition's rows that match the condition for their table. */
export async function eraseReasons(
  {database, program}: CompetitionTransaction,
  buildCondition?: (table: ReasonTable) => SQL | undefined,
): Promise<void> {
  for (const table of REASON_TABLES) {
    await database
      .update(table)
      .set({reason: null})
      .where(
        and(
          eq(table.competitionId, program.competition.id),
          isNotNull(table.reason),
          buildCondition?.(table),
        ),
      );
  }
}
