import type {ImportSummary} from '@chalkmark/contract';
import {desc, eq, sql} from 'drizzle-orm';
import type {Database} from '../database/database';
import {loadMarkedGymnastIds} from '../gymnasts/gymnastQueries';
import {gymnasts} from '../gymnasts/tables';
import {startListImports} from './tables';

export async function listImports(
  database: Database,
  competitionId: string,
): Promise<ImportSummary[]> {
  const rows = await database
    .select({
      id: startListImports.id,
      createdAt: startListImports.createdAt,
      gymnastIds: sql<string[]>`array_agg(${gymnasts.id})`,
    })
    .from(startListImports)
    .innerJoin(gymnasts, eq(gymnasts.importId, startListImports.id))
    .where(eq(gymnasts.competitionId, competitionId))
    .groupBy(startListImports.id)
    .orderBy(desc(startListImports.createdAt));
  const markedIds = await loadMarkedGymnastIds(database, competitionId);
  return rows.map(({id, createdAt, gymnastIds}) => ({
    id,
    createdAt: createdAt.toISOString(),
    gymnastCount: gymnastIds.length,
    canUndo: !gymnastIds.some(gymnastId => markedIds.has(gymnastId)),
  }));
}
