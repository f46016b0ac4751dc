import {eq, getTableColumns} from 'drizzle-orm';
import {matchActiveAdmins} from '../accounts/admins';
import {adminUsers} from '../accounts/tables';
import {assertTimeZone} from '../competitions/timeZones';
import {
  getSingleRow,
  type Database,
  type PooledDatabase,
} from '../database/database';
import {runTransaction} from '../database/transaction';
import {requireFound} from '../http/ApiError';
import {notifyAccessChanged} from '../live/notifications';
import {clubs} from './tables';

export type Club = typeof clubs.$inferSelect;

export async function registerClub(
  database: Database,
  club: Pick<Club, 'name' | 'licenceValidUntil' | 'timeZone'>,
): Promise<Club> {
  assertTimeZone(club.timeZone);
  return getSingleRow(await database.insert(clubs).values(club).returning());
}

export async function requireClub(
  database: Database,
  clubId: string,
): Promise<Club> {
  const [club] = await database
    .select()
    .from(clubs)
    .where(eq(clubs.id, clubId));
  return requireFound(club, 'clubId');
}

export function listClubs(
  database: Database,
): Promise<(Club & {adminCount: number})[]> {
  const adminCount = database.$count(adminUsers, matchActiveAdmins(clubs.id));
  return database
    .select({...getTableColumns(clubs), adminCount})
    .from(clubs)
    .orderBy(clubs.name);
}

/** Changes a club's licence or status, and has every running server recheck its sockets. */
export function updateClubAccess(
  pool: PooledDatabase,
  clubId: string,
  changes: Partial<Pick<Club, 'licenceValidUntil' | 'status'>>,
): Promise<Club> {
  return runTransaction(pool, async database => {
    const [club] = await database
      .update(clubs)
      .set(changes)
      .where(eq(clubs.id, clubId))
      .returning();
    await notifyAccessChanged(database, clubId);
    return requireFound(club, 'clubId');
  });
}
