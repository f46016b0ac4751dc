import * as z from 'zod';
import {
  competitionParamsSchema,
  idSchema,
  nameSchema,
  reasonSchema,
} from './primitives';
import {gymnastDetailsSchema, programSchema} from './program';
import type {RouteTable} from './route';

export const newGymnastSchema = gymnastDetailsSchema.extend({
  /** A name that matches no category creates one. */
  category: z.union([z.object({id: idSchema}), z.object({name: nameSchema})]),
  /** If it is omitted for a new gymnast, the server chooses her squad. */
  squadId: idSchema.nullable().optional(),
  teamId: idSchema.nullable().optional(),
  isGuest: z.boolean().optional(),
  isHidden: z.boolean().optional(),
});

export const gymnastChangesSchema = newGymnastSchema
  .extend({isWithdrawn: z.boolean(), reason: reasonSchema})
  .partial();

export type NewGymnast = z.output<typeof newGymnastSchema>;
export type GymnastChanges = z.output<typeof gymnastChangesSchema>;

const gymnastParamsSchema = competitionParamsSchema.extend({
  gymnastId: idSchema,
});

export const gymnastErrors = {
  START_NO_TAKEN: 409,
} as const;

export const gymnastRoutes = {
  addGymnast: {
    method: 'POST',
    path: '/competitions/:competitionId/gymnasts',
    summary: 'Add a gymnast at the end of the start order',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: newGymnastSchema,
    response: programSchema,
  },
  updateGymnast: {
    method: 'PATCH',
    path: '/competitions/:competitionId/gymnasts/:gymnastId',
    summary:
      'Correct, move, hide, withdraw or reinstate a gymnast. Her marks stay with her',
    roles: ['admin'],
    params: gymnastParamsSchema,
    body: gymnastChangesSchema,
    response: programSchema,
  },
  deleteGymnast: {
    method: 'DELETE',
    path: '/competitions/:competitionId/gymnasts/:gymnastId',
    summary: 'Delete a gymnast, or withdraw her if she has marks',
    roles: ['admin'],
    params: gymnastParamsSchema,
    response: programSchema,
  },
} as const satisfies RouteTable;
