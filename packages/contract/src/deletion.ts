import * as z from 'zod';
import {
  competitionParamsSchema,
  emptyResponseSchema,
  idSchema,
} from './primitives';
import {competitionSchema, programSchema} from './program';
import {ALL_ROLES, type RouteTable} from './route';

const MAX_TRANSFER_COUNT = 1000;

const ownedCompetitionSchema = competitionSchema
  .pick({id: true, name: true, startDate: true, endDate: true, status: true})
  .extend({gymnastCount: z.int()});
const competitionTransferSchema = z.object({
  competitionId: idSchema,
  adminId: idSchema,
});

export type OwnedCompetition = z.output<typeof ownedCompetitionSchema>;
export type CompetitionTransfer = z.output<typeof competitionTransferSchema>;

export const deletionRoutes = {
  previewAccountDeletion: {
    method: 'GET',
    path: '/account/deletion',
    summary:
      'List the competitions that deleting the account would delete or anonymise',
    roles: ['admin'],
    response: z.array(ownedCompetitionSchema),
  },
  requestAccountDeletion: {
    method: 'POST',
    path: '/account/deletion',
    summary:
      "Delete the administrator's account, or erase the pass's label and device",
    roles: ALL_ROLES,
    body: z.object({
      /** The competitions that an administrator hands to colleagues first. */
      transfers: z
        .array(competitionTransferSchema)
        .max(MAX_TRANSFER_COUNT)
        .optional(),
    }),
    response: emptyResponseSchema,
    timeoutMs: 60_000,
  },
  eraseGymnast: {
    method: 'POST',
    path: '/competitions/:competitionId/gymnasts/:gymnastId/erasure',
    summary: "Erase a gymnast's personal data and keep her scores",
    roles: ['admin'],
    params: competitionParamsSchema.extend({gymnastId: idSchema}),
    response: programSchema,
  },
  anonymiseCompetition: {
    method: 'POST',
    path: '/competitions/:competitionId/anonymisation',
    summary:
      'Erase all personal data in a closed competition and keep its scores',
    roles: ['admin'],
    params: competitionParamsSchema,
    response: programSchema,
    timeoutMs: 60_000,
  },
} as const satisfies RouteTable;
