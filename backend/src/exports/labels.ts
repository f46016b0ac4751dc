import {
  getRoutineProgress,
  type RankingRow,
  type RoutineResult,
  type RowStatus,
} from '@chalkmark/scoring';
import {formatDateRange, joinDetails} from '@chalkmark/terms';
import {compact} from 'es-toolkit';
import type {ExportContext} from './exportJob';
import type {Cell} from './tables/table';

export function getApparatusName(
  {program}: ExportContext,
  apparatusId: string | null | undefined,
): string {
  return program.apparatusById.get(apparatusId ?? '')?.name ?? '';
}

/** Returns the name of the apparatus in scope, or the term for the all-around. */
export function getEventName(context: ExportContext): string {
  return (
    getApparatusName(context, context.scope.apparatusId) ||
    context.terms.columns.allAround
  );
}

export function formatVenueAndDates({
  program,
  language,
}: ExportContext): string {
  const {venue, startDate, endDate} = program.competition;
  return joinDetails(venue, formatDateRange(startDate, endDate, language));
}

export function formatFinality(
  {terms}: ExportContext,
  isFinal: boolean,
): string {
  return isFinal ? terms.statuses.final : terms.statuses.provisional;
}

/** Returns the text that replaces a missing total, or null if the routine is still to come. */
export function formatMissingTotal(
  {terms: {statuses}}: ExportContext,
  {status, isUnderReview}: {status: string; isUnderReview?: boolean},
): string | null {
  if (isUnderReview) {
    return statuses.underReview;
  }
  return status === 'didNotStart' || status === 'didNotFinish'
    ? statuses[`${status}Short`]
    : null;
}

/** Explains a missing rank, a review and a tie-break. */
export function formatRowNote(
  {terms: {statuses, tieBreaks}}: ExportContext,
  row: RankingRow,
  {isGuest = false, isWithdrawn = false} = {},
): string {
  const statusNotes: Partial<Record<RowStatus, string>> = statuses;
  return compact([
    isGuest && statuses.guest,
    isWithdrawn && statuses.withdrawn,
    row.total === null && statusNotes[row.status],
    row.isUnderReview && statuses.underReview,
    row.tieBreak && tieBreaks[row.tieBreak],
  ]).join(', ');
}

/** Returns the total of a routine that counts, or the text that replaces it. */
export function getRoutineTotal(
  context: ExportContext,
  routine: RoutineResult | undefined,
  {isWithdrawn}: {isWithdrawn: boolean},
): Cell {
  const status = getRoutineProgress(routine, isWithdrawn);
  return status === 'scored'
    ? routine?.score?.total
    : formatMissingTotal(context, {
        status,
        isUnderReview: status === 'underReview',
      });
}
