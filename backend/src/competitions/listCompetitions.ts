import type {CompetitionSummary} from '@chalkmark/contract';
import {desc, eq, getTableColumns} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import type {Database} from '../database/database';
import {gymnasts} from '../gymnasts/tables';
import {competitions} from './tables';

export function listCompetitions(
  database: Database,
  clubId: string,
): Promise<CompetitionSummary[]> {
  return database
    .select({
      ...omit(getTableColumns(competitions), [
        'clubId',
        'ownerId',
        'programVersion',
      ]),
      gymnastCount: database.$count(
        gymnasts,
        eq(gymnasts.competitionId, competitions.id),
      ),
    })
    .from(competitions)
    .where(eq(competitions.clubId, clubId))
    .orderBy(desc(competitions.startDate), competitions.name, competitions.id);
}
