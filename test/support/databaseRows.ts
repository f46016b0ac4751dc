import {asc, eq} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import {auditEntries} from '../../backend/src/audit/tables';

/** Reads every row of every table, and returns functions that compare the database with them and reset it to them. */
export async function captureRows({$client: pool}) {
  const {rows: tables} = await pool.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const joinByTable = buildSql => tables.map(({name}) => buildSql(name)).join();

  async function readRows() {
    const {rows} = await pool.query({
      name: 'read_all_rows',
      text: `SELECT ${joinByTable(name => `(SELECT coalesce(json_agg(t ORDER BY t::text), '[]') FROM ${name} t) AS ${name}`)}`,
    });
    return rows[0];
  }

  const capturedRows = await readRows();
  return {
    /** Ignores the counters of failed attempts, which rejected requests raise by design. */
    async listChangedTables() {
      const [before, after] = [capturedRows, await readRows()].map(
        omitAttemptCounters,
      );
      return Object.keys(before).filter(
        name => JSON.stringify(before[name]) !== JSON.stringify(after[name]),
      );
    },
    /** Foreign keys are checked at the end of a statement, so one statement needs no order of tables. */
    async restoreRows() {
      await pool.query(
        `WITH ${joinByTable(name => `deleted_${name} AS (DELETE FROM ${name})`)} SELECT`,
      );
      await pool.query(
        `WITH ${joinByTable(name => `inserted_${name} AS (INSERT INTO ${name} SELECT * FROM jsonb_populate_recordset(null::${name}, $1::jsonb -> '${name}'))`)} SELECT`,
        [capturedRows],
      );
    },
  };
}

function omitAttemptCounters(rowsByTable) {
  return {
    ...omit(rowsByTable, ['rate_limits']),
    account_codes: rowsByTable.account_codes.map(row =>
      omit(row, ['attempt_count']),
    ),
  };
}

export function loadAuditEntries(server, competitionId) {
  return server.database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.competitionId, competitionId))
    .orderBy(asc(auditEntries.id));
}
