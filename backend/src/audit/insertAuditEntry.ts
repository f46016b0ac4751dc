import type {Database} from '../database/database';
import {
  createPlaceholders,
  definePreparedQuery,
} from '../database/preparedQuery';
import {auditEntries} from './tables';

export type NewAuditEntry = typeof auditEntries.$inferInsert;

const NULL_COLUMNS = {
  actorId: null,
  gymnastId: null,
  apparatusId: null,
  attempt: null,
  field: null,
  valueBefore: null,
  valueAfter: null,
  reason: null,
};

const insertEntry = definePreparedQuery(database =>
  database
    .insert(auditEntries)
    .values(
      createPlaceholders(
        'competitionId',
        'actorId',
        'action',
        'targetId',
        'gymnastId',
        'apparatusId',
        'attempt',
        'field',
        'valueBefore',
        'valueAfter',
        'reason',
        'at',
      ),
    )
    .prepare('insert_audit_entry'),
);

export async function insertAuditEntry(
  database: Database,
  entry: NewAuditEntry,
): Promise<void> {
  // Drizzle cannot fill a timestamp placeholder with null, so the rare entry with a device time is not prepared.
  await (entry.deviceTime
    ? database.insert(auditEntries).values(entry).execute()
    : insertEntry(database).execute({...NULL_COLUMNS, ...entry}));
}
