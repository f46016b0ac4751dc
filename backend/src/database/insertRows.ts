import type {PgInsertValue, PgTable} from 'drizzle-orm/pg-core';
import {chunk} from 'es-toolkit';
import type {Database} from './database';

/** Building one large statement would block the thread that accepts marks. */
const ROWS_PER_STATEMENT = 50;

/** Inserts any number of rows, including none. */
export async function insertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: readonly PgInsertValue<Table>[],
): Promise<void> {
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    await database.insert(table).values(rowChunk);
  }
}
