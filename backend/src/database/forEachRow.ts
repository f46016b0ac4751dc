import {is, sql, type SQLWrapper} from 'drizzle-orm';
import {PgColumn} from 'drizzle-orm/pg-core';
import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import type {QueryResult} from 'pg';
import type {Database} from './database';

/** One batch takes a millisecond or two to parse and decode. */
const ROWS_PER_BATCH = 200;

/** A select query. Its selection must be flat, with distinct column names and no `mapWith`. */
interface RowQuery<Row> extends SQLWrapper {
  _: {result: Row[]; selectedFields: object};
}

function decodeRows<Row>(
  query: RowQuery<Row>,
  {rows, fields}: QueryResult,
): Row[] {
  const selection = Object.entries(query._.selectedFields).map(
    ([key, field], index) => ({
      key,
      name: fields[index]?.name ?? key,
      column: is(field, PgColumn) ? field : null,
    }),
  );
  return rows.map(driverRow => {
    const row: Record<string, unknown> = {};
    for (const {key, name, column} of selection) {
      const value: unknown = driverRow[name];
      row[key] =
        column && value !== null ? column.mapFromDriverValue(value) : value;
    }
    return row as Row;
  });
}

/**
 * Reads a large `query` in batches, so that marks are accepted between two of them.
 * `database` must be in a transaction, whose end closes the cursor.
 */
export async function forEachRow<Row>(
  database: Database,
  query: RowQuery<Row>,
  visitRow: (row: Row) => void,
): Promise<void> {
  const cursor = sql.identifier(randomUUID());
  const fetchStatement = sql`fetch ${sql.raw(String(ROWS_PER_BATCH))} from ${cursor}`;
  await database.execute(sql`declare ${cursor} no scroll cursor for ${query}`);
  let batch = await database.execute(fetchStatement);
  while (batch.rows.length === ROWS_PER_BATCH) {
    const fullBatch = batch;
    // PostgreSQL produces the next batch while this one is visited.
    [batch] = await Promise.all([
      database.execute(fetchStatement),
      setImmediate().then(() => decodeRows(query, fullBatch).forEach(visitRow)),
    ]);
  }
  decodeRows(query, batch).forEach(visitRow);
}

/** Collects the non-null results of `mapRow`, reading as `forEachRow` does. */
export async function collectRows<Row, Item>(
  database: Database,
  query: RowQuery<Row>,
  mapRow: (row: Row) => Item | null,
): Promise<Item[]> {
  const items: Item[] = [];
  await forEachRow(database, query, row => {
    const item = mapRow(row);
    if (item !== null) {
      items.push(item);
    }
  });
  return items;
}
