import {E_FIELDS} from '@chalkmark/scoring';
import * as z from 'zod';
import {
  nameBodySchema,
  ruleChangeSchema,
  scopedRuleChangeSchema,
} from './categories';
import {
  apparatusParamsSchema,
  categoryParamsSchema,
  competitionParamsSchema,
  idSchema,
  nameSchema,
} from './primitives';
import {panelSchema, programSchema} from './program';
import type {RouteTable} from './route';

export const MAX_APPARATUS_COUNT = 16;

export const apparatusErrors = {
  APPARATUS_HAS_MARKS: 409,
  LAST_E_FIELD: 409,
} as const;

const apparatusIdListSchema = z.array(idSchema).min(1).max(MAX_APPARATUS_COUNT);

const apparatusSetSchema = scopedRuleChangeSchema.extend({
  /** In apparatus order. A name that the competition already has means that apparatus. */
  names: z.array(nameSchema).min(1).max(MAX_APPARATUS_COUNT),
});

const newApparatusSchema = scopedRuleChangeSchema.extend({name: nameSchema});

/** An omitted setting keeps its value. A category that does not use an apparatus gets no panel on it. */
const panelUpdateSchema = scopedRuleChangeSchema.extend({
  apparatusIds: apparatusIdListSchema,
  fields: panelSchema.shape.fields.optional(),
  attemptCount: panelSchema.shape.attemptCount.optional(),
});

const fieldRemovalSchema = scopedRuleChangeSchema.extend({
  field: z.enum([...E_FIELDS, 'NS']),
});

export type ApparatusSet = z.output<typeof apparatusSetSchema>;
export type NewApparatus = z.output<typeof newApparatusSchema>;
export type PanelUpdate = z.output<typeof panelUpdateSchema>;
export type FieldRemoval = z.output<typeof fieldRemovalSchema>;

export const apparatusRoutes = {
  applyApparatusSet: {
    method: 'PUT',
    path: '/competitions/:competitionId/apparatus-set',
    summary: 'Make some or all categories use exactly the named apparatus',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: apparatusSetSchema,
    response: programSchema,
  },
  addApparatus: {
    method: 'POST',
    path: '/competitions/:competitionId/apparatus',
    summary: 'Add an apparatus to some or all categories',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: newApparatusSchema,
    response: programSchema,
  },
  renameApparatus: {
    method: 'PATCH',
    path: '/competitions/:competitionId/apparatus/:apparatusId',
    summary: 'Rename an apparatus',
    roles: ['admin'],
    params: apparatusParamsSchema,
    body: nameBodySchema,
    response: programSchema,
  },
  reorderApparatus: {
    method: 'PUT',
    path: '/competitions/:competitionId/apparatus-order',
    summary:
      'Set the order of the apparatus; a category with an order of its own keeps it',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: z.object({apparatusIds: apparatusIdListSchema}),
    response: programSchema,
  },
  deleteApparatus: {
    method: 'DELETE',
    path: '/competitions/:competitionId/apparatus/:apparatusId',
    summary: 'Delete an apparatus that has no marks, and revoke its passes',
    roles: ['admin'],
    params: apparatusParamsSchema,
    body: ruleChangeSchema,
    response: programSchema,
  },
  setCategoryApparatus: {
    method: 'PUT',
    path: '/competitions/:competitionId/categories/:categoryId/apparatus',
    summary: "Set a category's apparatus and their order",
    roles: ['admin'],
    params: categoryParamsSchema,
    body: ruleChangeSchema.extend({apparatusIds: apparatusIdListSchema}),
    response: programSchema,
  },
  updatePanels: {
    method: 'PATCH',
    path: '/competitions/:competitionId/panels',
    summary: 'Set the fields or attempts of panels, for some or all categories',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: panelUpdateSchema,
    response: programSchema,
  },
  removePanelField: {
    method: 'POST',
    path: '/competitions/:competitionId/apparatus/:apparatusId/field-removal',
    summary:
      "Remove the field of a judge who leaves from an apparatus's panels",
    roles: ['admin'],
    params: apparatusParamsSchema,
    body: fieldRemovalSchema,
    response: programSchema,
  },
} as const satisfies RouteTable;
