import type {CompetitionUpdate, DateRange, Program} from '@chalkmark/contract';
import {formatDecimal} from '@chalkmark/scoring';
import {and, eq} from 'drizzle-orm';
import type {ServerContext} from '../context';
import {describeChange} from '../audit/describeChange';
import {notifyAccessChanged} from '../live/notifications';
import {accessPasses} from '../passes/tables';
import {changeProgram} from '../program/changeProgram';
import type {
  CompetitionScope,
  CompetitionTransaction,
} from '../program/competitionTransaction';
import {rounds} from '../schedule/tables';
import {rescheduleRoundDate, rescheduleValidDays} from './rescheduleDates';
import {competitions} from './tables';
import {assertTimeZone} from './timeZones';

function listAuditValues(details: Required<CompetitionUpdate>): string[] {
  return [
    details.name,
    details.venue,
    `${details.startDate} – ${details.endDate}`,
    details.timeZone,
    `ΔE ${formatDecimal(details.spreadThreshold, 2)}`,
  ];
}

async function reschedulePassesAndRounds(
  {database, program}: CompetitionTransaction,
  after: DateRange,
): Promise<void> {
  const before = program.competition;
  const passes = await database
    .select({id: accessPasses.id, validDays: accessPasses.validDays})
    .from(accessPasses)
    .where(
      and(
        eq(accessPasses.competitionId, before.id),
        eq(accessPasses.revoked, false),
      ),
    );
  await Promise.all([
    ...passes.map(pass =>
      database
        .update(accessPasses)
        .set({validDays: rescheduleValidDays(pass.validDays, before, after)})
        .where(eq(accessPasses.id, pass.id)),
    ),
    ...program.rounds.map(round =>
      database
        .update(rounds)
        .set({date: rescheduleRoundDate(round.date, before, after)})
        .where(eq(rounds.id, round.id)),
    ),
  ]);
}

export async function updateCompetition(
  context: ServerContext,
  scope: CompetitionScope,
  update: CompetitionUpdate,
): Promise<Program> {
  assertTimeZone(update.timeZone);
  return changeProgram(context, scope, async transaction => {
    const {database} = transaction;
    const {competition} = transaction.program;
    await database
      .update(competitions)
      .set(update)
      .where(eq(competitions.id, competition.id));

    const hasNewDates =
      update.startDate !== competition.startDate ||
      update.endDate !== competition.endDate;
    if (hasNewDates) {
      await reschedulePassesAndRounds(transaction, update);
    }
    if (hasNewDates || update.timeZone !== competition.timeZone) {
      await notifyAccessChanged(database, competition.id);
    }
    const change = describeChange(
      listAuditValues(competition),
      listAuditValues({...competition, ...update}),
    );
    if (change) {
      transaction.recordAudit({
        action: 'competitionUpdated',
        targetId: competition.id,
        ...change,
      });
    }
  });
}
