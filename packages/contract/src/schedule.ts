import * as z from 'zod';
import {categoryIdListSchema} from './categories';
import {
  competitionParamsSchema,
  createTextSchema,
  idSchema,
  MAX_GYMNAST_COUNT,
  nameSchema,
} from './primitives';
import {programSchema, roundSchema} from './program';
import type {RouteTable} from './route';

export const MAX_ROUND_COUNT = 50;
export const MAX_SQUADS_PER_ROUND = 24;

export const scheduleErrors = {
  ROUND_DATE_OUT_OF_RANGE: 409,
  TOO_FEW_SQUADS: 409,
} as const;

export const roundDetailsSchema = roundSchema
  .pick({date: true, startTime: true, isStartOrderRotated: true})
  .extend({name: nameSchema});

export const squadDetailsSchema = z.object({
  name: nameSchema,
  /** Null takes a free apparatus, or a rest slot if none is free. */
  firstApparatusId: idSchema.nullable(),
});

export const roundFillSchema = z.object({
  categoryIds: categoryIdListSchema,
  squadCount: z.int().min(1).max(MAX_SQUADS_PER_ROUND),
  /** "Squad" names the squads "Squad 1", "Squad 2" and so on. */
  squadNamePrefix: createTextSchema(1, 40),
});

const squadMembersSchema = z.object({
  /** Null means the gymnasts who have no squad. */
  squadId: idSchema.nullable(),
  gymnastIds: z.array(idSchema).min(1).max(MAX_GYMNAST_COUNT),
});

export type RoundDetails = z.output<typeof roundDetailsSchema>;
export type SquadDetails = z.output<typeof squadDetailsSchema>;
export type RoundFill = z.output<typeof roundFillSchema>;
export type SquadMembers = z.output<typeof squadMembersSchema>;

const roundParamsSchema = competitionParamsSchema.extend({roundId: idSchema});
const squadParamsSchema = competitionParamsSchema.extend({squadId: idSchema});

export const scheduleRoutes = {
  addRound: {
    method: 'POST',
    path: '/competitions/:competitionId/rounds',
    summary: 'Add a round',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: roundDetailsSchema,
    response: programSchema,
  },
  updateRound: {
    method: 'PUT',
    path: '/competitions/:competitionId/rounds/:roundId',
    summary: 'Edit a round',
    roles: ['admin'],
    params: roundParamsSchema,
    body: roundDetailsSchema,
    response: programSchema,
  },
  deleteRound: {
    method: 'DELETE',
    path: '/competitions/:competitionId/rounds/:roundId',
    summary: 'Delete a round and its squads; their gymnasts stay',
    roles: ['admin'],
    params: roundParamsSchema,
    response: programSchema,
  },
  fillRound: {
    method: 'PUT',
    path: '/competitions/:competitionId/rounds/:roundId/squads',
    summary:
      "Replace a round's squads with even ones that hold every gymnast of the given categories",
    roles: ['admin'],
    params: roundParamsSchema,
    body: roundFillSchema,
    response: programSchema,
  },
  addSquad: {
    method: 'POST',
    path: '/competitions/:competitionId/rounds/:roundId/squads',
    summary: 'Add an empty squad to a round',
    roles: ['admin'],
    params: roundParamsSchema,
    body: squadDetailsSchema,
    response: programSchema,
  },
  updateSquad: {
    method: 'PUT',
    path: '/competitions/:competitionId/squads/:squadId',
    summary: "Set a squad's name and first apparatus",
    roles: ['admin'],
    params: squadParamsSchema,
    body: squadDetailsSchema,
    response: programSchema,
  },
  deleteSquad: {
    method: 'DELETE',
    path: '/competitions/:competitionId/squads/:squadId',
    summary: 'Delete a squad; its gymnasts stay',
    roles: ['admin'],
    params: squadParamsSchema,
    response: programSchema,
  },
  assignSquad: {
    method: 'POST',
    path: '/competitions/:competitionId/squad-assignments',
    summary: "Move gymnasts to the end of a squad's start order",
    roles: ['admin'],
    params: competitionParamsSchema,
    body: squadMembersSchema,
    response: programSchema,
  },
  setStartOrder: {
    method: 'PUT',
    path: '/competitions/:competitionId/start-order',
    summary: "Set a squad's start order; unlisted members go last",
    roles: ['admin'],
    params: competitionParamsSchema,
    body: squadMembersSchema,
    response: programSchema,
  },
} as const satisfies RouteTable;
