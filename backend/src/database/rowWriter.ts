import {getTableColumns, getTableName, is, sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {PgCustomColumn, type PgColumn, type PgTable} from 'drizzle-orm/pg-core';
import {mapValues, omitBy} from 'es-toolkit';
import type {Database} from './database';
import {definePreparedQuery} from './preparedQuery';

/** Writes any number of rows with one prepared statement. An omitted column is NULL, not its default. */
type RowWriter<Row> = (
  database: Database,
  rows: readonly Row[],
) => Promise<void>;

/** Selects every column of `table` from the JSON array in the placeholder `rows`. An identity column takes its next value. */
export function selectJsonRows(table: PgTable): SQL {
  const columns = Object.entries(getTableColumns(table));
  const definitions = columns.map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  const values = columns.map(([key, column]) =>
    column.generatedIdentity
      ? `nextval('${getTableName(table)}_${key}_seq')`
      : `"${key}"`,
  );
  return sql`select ${sql.raw(values.join())} from json_to_recordset(${sql.placeholder('rows')}) as json_rows(${sql.raw(definitions.join())})`;
}

/**
 * Defines the writer of a table on the path of a mark, where building a statement per call is too slow.
 * With `conflictTarget`, it replaces a row that has the same key.
 */
export function defineRowWriter<Table extends PgTable>(
  table: Table,
  conflictTarget?: PgColumn[],
): RowWriter<Table['$inferInsert']> {
  const untypedTable: PgTable = table;
  const columns = getTableColumns(untypedTable);
  const getStatement = definePreparedQuery(database => {
    const insert = database.insert(untypedTable).select(selectJsonRows(table));
    if (conflictTarget) {
      const valueColumns = omitBy(columns, column =>
        conflictTarget.includes(column),
      );
      insert.onConflictDoUpdate({
        target: conflictTarget,
        set: mapValues(valueColumns, (_column, key) =>
          sql.raw(`excluded."${toSnakeCase(key)}"`),
        ),
      });
    }
    return insert.prepare(`write_${getTableName(table)}`);
  });

  // JSON already represents every other column type in the way that PostgreSQL reads it.
  const customKeys = new Set(
    Object.keys(columns).filter(key => is(columns[key], PgCustomColumn)),
  );
  function toJsonRow(row: Record<string, unknown>): Record<string, unknown> {
    return mapValues(columns, (column, key) =>
      customKeys.has(key)
        ? column.mapToDriverValue(row[key] ?? null)
        : row[key],
    );
  }

  return async (database, rows) => {
    if (rows.length > 0) {
      await getStatement(database).execute({
        rows: JSON.stringify(rows.map(toJsonRow)),
      });
    }
  };
}
