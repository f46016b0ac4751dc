import {
  toNameKey,
  type Gymnast,
  type IndexedProgram,
} from '@chalkmark/contract';
import {eq, inArray, or} from 'drizzle-orm';
import {compact, escapeRegExp, uniq} from 'es-toolkit';
import {auditEntries} from '../audit/tables';
import type {ServerContext} from '../context';
import {gymnasts} from '../gymnasts/tables';
import {changeProgram} from '../program/changeProgram';
import type {
  CompetitionScope,
  CompetitionTransaction,
} from '../program/competitionTransaction';
import {requireGymnast} from '../program/requireRecords';
import {
  eraseAuditValues,
  ERASED_GYMNAST_COLUMNS,
  eraseReasons,
  REASON_TABLES,
} from './personalData';

/** Lists the competition's typed reasons that contain one of `names` as a whole word. */
async function listReasonsWithNames(
  {database, program}: CompetitionTransaction,
  names: string[],
): Promise<string[]> {
  const nameKeys = uniq(compact(names.map(toNameKey)));
  if (nameKeys.length === 0) {
    return [];
  }
  const namePattern = new RegExp(
    `(?<!\\p{L})(?:${nameKeys.map(escapeRegExp).join('|')})(?!\\p{L})`,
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

/** Erases the audited details of `subjects`, the reasons typed about their routines, and any other reason with one of their last names. */
export async function eraseGymnastHistory(
  transaction: CompetitionTransaction,
  subjects: Pick<Gymnast, 'id' | 'lastName'>[],
): Promise<void> {
  const gymnastIds = subjects.map(({id}) => id);
  const reasonsWithNames = await listReasonsWithNames(
    transaction,
    subjects.map(({lastName}) => lastName),
  );
  await eraseReasons(transaction, table =>
    or(
      inArray(table.gymnastId, gymnastIds),
      inArray(table.reason, reasonsWithNames),
    ),
  );
  await eraseAuditValues(
    transaction,
    or(
      inArray(auditEntries.gymnastId, gymnastIds),
      inArray(auditEntries.targetId, gymnastIds),
    ),
  );
}

/** Erases a gymnast's details and her history. Her scores stay. */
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
      const gymnast = requireGymnast(program, gymnastId);
      await database
        .update(gymnasts)
        .set(ERASED_GYMNAST_COLUMNS)
        .where(eq(gymnasts.id, gymnastId));
      await eraseGymnastHistory(transaction, [gymnast]);
      transaction.recordAudit({
        action: 'gymnastErased',
        targetId: gymnastId,
        gymnastId,
      });
    },
  );
}
