import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';

/** Returns an SQL expression for the position of `idColumn` in `ids`, starting at 1. */
export function getIdPosition(
  idColumn: PgColumn,
  ids: readonly string[],
): SQL<number> {
  return sql`array_position(${sql.param(ids)}::uuid[], ${idColumn})`;
}
