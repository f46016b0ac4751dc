import * as z from 'zod';
import {categoryParamsSchema, reasonSchema} from './primitives';
import {programSchema} from './program';
import type {RouteTable} from './route';

const CATEGORY_PATH = '/competitions/:competitionId/categories/:categoryId';

export const resultErrors = {CATEGORY_UNFINISHED: 409} as const;

const categoryAction = {
  roles: ['admin'],
  params: categoryParamsSchema,
  response: programSchema,
} as const;

/** Every route is idempotent: repeating it changes and audits nothing. */
export const resultRoutes = {
  finaliseCategory: {
    ...categoryAction,
    method: 'POST',
    path: `${CATEGORY_PATH}/final`,
    summary: "Make a category's result final, once every routine is finished",
  },
  reopenCategory: {
    ...categoryAction,
    method: 'POST',
    path: `${CATEGORY_PATH}/reopening`,
    summary: 'Reopen a final result so that it can be corrected',
    body: z.object({reason: reasonSchema}),
  },
  setCategoryHeldBack: {
    ...categoryAction,
    method: 'PUT',
    path: `${CATEGORY_PATH}/hold-back`,
    summary: "Hold a category's results back from viewers, or release them",
    body: z.object({isHeldBack: z.boolean()}),
  },
  setRemainingDidNotStart: {
    ...categoryAction,
    method: 'POST',
    path: `${CATEGORY_PATH}/did-not-start`,
    summary: "Set a category's routines that have no marks to did not start",
    timeoutMs: 60_000,
  },
} as const satisfies RouteTable;
