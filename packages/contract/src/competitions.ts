import * as z from 'zod';
import {countDaysBetween} from './plainDates';
import {
  competitionParamsSchema,
  createTextSchema,
  dateSchema,
  emptyResponseSchema,
  idSchema,
  markValueSchema,
  MAX_TITLE_LENGTH,
  reasonSchema,
} from './primitives';
import {competitionSchema, programSchema} from './program';
import type {RouteTable} from './route';

export const MAX_COMPETITION_COUNT = 1000;
export const MAX_COMPETITION_DAY_COUNT = 31;
const MAX_SPREAD_THRESHOLD = 10_000;

const competitionDetailsSchema = z
  .object({
    name: createTextSchema(1, MAX_TITLE_LENGTH),
    venue: createTextSchema(0, MAX_TITLE_LENGTH),
    startDate: dateSchema,
    endDate: dateSchema,
    /** An IANA name. The server checks that it exists. */
    timeZone: createTextSchema(1, 64),
  })
  .superRefine(({startDate, endDate}, context) => {
    const dayCount = countDaysBetween(startDate, endDate) + 1;
    if (dayCount < 1 || dayCount > MAX_COMPETITION_DAY_COUNT) {
      context.addIssue({
        code: 'custom',
        path: ['endDate'],
        message:
          dayCount < 1 ? 'endBeforeStart' : 'competitions.form.tooManyDays',
        params: {limit: MAX_COMPETITION_DAY_COUNT},
      });
    }
  });

/** In thousandths. */
const spreadThresholdSchema = z
  .int()
  .min(0, 'outOfRange')
  .max(MAX_SPREAD_THRESHOLD, 'outOfRange')
  .multipleOf(10, 'offStep');

const newCompetitionSchema = competitionDetailsSchema.safeExtend({
  /** Chosen by the client. A retry with the same id returns the competition that the first request created. */
  id: idSchema.optional(),
  /** An earlier competition whose apparatus, categories, panels, rules and team rankings are copied. */
  sourceCompetitionId: idSchema.nullish(),
});

const competitionUpdateSchema = competitionDetailsSchema.safeExtend({
  /** Without it, the current value stays. */
  spreadThreshold: markValueSchema.pipe(spreadThresholdSchema).optional(),
});

/** The decoded values of both requests, for the form that sends them. */
export const competitionFormSchema = newCompetitionSchema.safeExtend({
  spreadThreshold: spreadThresholdSchema.optional(),
});

const competitionSummarySchema = competitionSchema.extend({
  gymnastCount: z.int(),
});

export type NewCompetition = z.output<typeof newCompetitionSchema>;
export type CompetitionUpdate = z.output<typeof competitionUpdateSchema>;
export type CompetitionFormValues = z.output<typeof competitionFormSchema>;
export type CompetitionSummary = z.output<typeof competitionSummarySchema>;

export const competitionErrors = {
  UNKNOWN_TIME_ZONE: 400,
  COMPETITION_NOT_DRAFT: 409,
  COMPETITION_STILL_OPEN: 409,
  COMPETITION_ANONYMISED: 409,
  COMPETITION_HAS_NO_GYMNASTS: 409,
  COMPETITION_HAS_NO_APPARATUS: 409,
} as const;

const adminRoute = {roles: ['admin'], params: competitionParamsSchema} as const;

export const competitionRoutes = {
  listCompetitions: {
    method: 'GET',
    path: '/competitions',
    summary: "List the club's competitions, the latest first",
    roles: ['admin'],
    response: z.array(competitionSummarySchema),
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'List the IANA time zones that the server knows',
    roles: ['admin'],
    response: z.array(z.string()),
  },
  createCompetition: {
    method: 'POST',
    path: '/competitions',
    summary: 'Create a draft competition',
    roles: ['admin'],
    body: newCompetitionSchema,
    response: programSchema,
  },
  updateCompetition: {
    ...adminRoute,
    method: 'PUT',
    path: '/competitions/:competitionId',
    summary:
      "Edit a draft or live competition; the passes' valid days and the rounds follow its dates",
    body: competitionUpdateSchema,
    response: programSchema,
  },
  deleteCompetition: {
    ...adminRoute,
    method: 'DELETE',
    path: '/competitions/:competitionId',
    summary: 'Delete a draft competition',
    response: emptyResponseSchema,
  },
  startCompetition: {
    ...adminRoute,
    method: 'POST',
    path: '/competitions/:competitionId/start',
    summary: 'Take a draft competition live',
    response: programSchema,
  },
  closeCompetition: {
    ...adminRoute,
    method: 'POST',
    path: '/competitions/:competitionId/close',
    summary:
      'Close a live competition, and anonymise it if its owner requested deletion',
    response: programSchema,
  },
  reopenCompetition: {
    ...adminRoute,
    method: 'POST',
    path: '/competitions/:competitionId/reopen',
    summary: 'Take a closed competition live again',
    body: z.object({reason: reasonSchema}),
    response: programSchema,
  },
} as const satisfies RouteTable;
