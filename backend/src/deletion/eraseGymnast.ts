import {toNameKey, type IndexedProgram} from '@chalkmark/contract';
import {eq, inArray, or} from 'drizzle-orm';
import {compact, escapeRegExp} from 'es-toolkit';
import {auditEntries} from '../audit/tables';
import type {ServerContext} from '../context';
import {gymnasts} from '../gymnasts/tables';
import {requireFound} from '../http/ApiError';
import {changeProgram} from '../program/changeProgram';
import type {
  CompetitionScope,
  CompetitionTransaction,
} from '../program/competitionTransaction';
import {
  eraseAuditValues,
  ERASED_GYMNAST_COLUMNS,
  eraseReasons,
  REASON_TABLES,
} from './personalData';

/** Lists the competition's typed reasons that contain `name` as a whole word. */
async function listReasonsWithName(
  {database, program}: CompetitionTransaction,
  name: string,
): Promise<string[]> {
  if (name === '') {
    return [];
  }
  const namePattern = new RegExp(
    `(?<!\\p{L})${escapeRegExp(toNameKey(name))}(?!\\p{L})`,
    'u',
  );
  const rowsByTable = await Promise.all(
    REASON_TABLES.map(table =>
      database
        .selectDistinct({reason: table.reason})
        .from(table)
        .where(eq(table.competitionId, program.competition.id)),
    ),
  );
  return compact(rowsByTable.flat().map(row => row.reason)).filter(reason =>
    namePattern.test(toNameKey(reason)),
  );
}

/** Erases a gymnast's details, the reasons typed about her routines, and any other reason with her last name. Her scores stay. */
export function eraseGymnast(
  context: ServerContext,
  scope: CompetitionScope,
  gymnastId: string,
): Promise<IndexedProgram> {
  return changeProgram(
    context,
    {...scope, isAllowedWhenClosed: true},
    async transaction => {
      const {database, program} = transaction;
      const {lastName} = requireFound(
        program.gymnastsById.get(gymnastId),
        'gymnastId',
      );
      const reasonsWithName = await listReasonsWithName(transaction, lastName);
      await database
        .update(gymnasts)
        .set(ERASED_GYMNAST_COLUMNS)
        .where(eq(gymnasts.id, gymnastId));
      await eraseReasons(transaction, table =>
        or(
          eq(table.gymnastId, gymnastId),
          inArray(table.reason, reasonsWithName),
        ),
      );
      await eraseAuditValues(
        transaction,
        or(
          eq(auditEntries.gymnastId, gymnastId),
          eq(auditEntries.targetId, gymnastId),
        ),
      );
      transaction.recordAudit({
        action: 'gymnastErased',
        targetId: gymnastId,
        gymnastId,
      });
    },
  );
}
