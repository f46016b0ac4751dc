import * as z from 'zod';
import {
  categoryParamsSchema,
  competitionParamsSchema,
  idSchema,
  nameSchema,
  reasonSchema,
} from './primitives';
import {programSchema, ruleSetSchema} from './program';
import type {RouteTable} from './route';

export const MAX_CATEGORY_COUNT = 200;

export const categoryErrors = {
  CATEGORY_NOT_EMPTY: 409,
  SPLIT_PART_EMPTY: 409,
} as const;

export const categoryIdListSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_CATEGORY_COUNT);

export const nameBodySchema = z.object({name: nameSchema});

/** The body of a change that needs a `reason` once the routines that it affects have marks. */
export const ruleChangeSchema = z.object({reason: reasonSchema.optional()});

/** Without `categoryIds`, the change applies to every category. */
export const scopedRuleChangeSchema = ruleChangeSchema.extend({
  categoryIds: categoryIdListSchema.optional(),
});

export const categorySplitSchema = z.object({
  /** Gymnasts born in this year or later move to the new category. Those with no birth year stay. */
  minBirthYear: z.int().min(1900).max(2100),
  olderName: nameSchema,
  youngerName: nameSchema,
});

export type CategorySplit = z.output<typeof categorySplitSchema>;

export const categoryRoutes = {
  addCategory: {
    method: 'POST',
    path: '/competitions/:competitionId/categories',
    summary:
      'Add a category with the rules and panels that most categories use',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: nameBodySchema,
    response: programSchema,
  },
  renameCategory: {
    method: 'PATCH',
    path: '/competitions/:competitionId/categories/:categoryId',
    summary: 'Rename a category',
    roles: ['admin'],
    params: categoryParamsSchema,
    body: nameBodySchema,
    response: programSchema,
  },
  reorderCategories: {
    method: 'PUT',
    path: '/competitions/:competitionId/category-order',
    summary: 'Set the order of the categories; unlisted ones go last',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: ruleChangeSchema.extend({categoryIds: categoryIdListSchema}),
    response: programSchema,
  },
  deleteCategory: {
    method: 'DELETE',
    path: '/competitions/:competitionId/categories/:categoryId',
    summary: 'Delete a category that has no gymnasts',
    roles: ['admin'],
    params: categoryParamsSchema,
    body: ruleChangeSchema,
    response: programSchema,
  },
  mergeCategory: {
    method: 'POST',
    path: '/competitions/:competitionId/categories/:categoryId/merge',
    summary: "Move a category's gymnasts into another category and delete it",
    roles: ['admin'],
    params: categoryParamsSchema,
    body: ruleChangeSchema.extend({targetCategoryId: idSchema}),
    response: programSchema,
  },
  splitCategory: {
    method: 'POST',
    path: '/competitions/:competitionId/categories/:categoryId/split',
    summary: 'Split a category in two by birth year',
    roles: ['admin'],
    params: categoryParamsSchema,
    body: categorySplitSchema,
    response: programSchema,
  },
  setRules: {
    method: 'PUT',
    path: '/competitions/:competitionId/rules',
    summary: 'Set the rule set of some or all categories',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: scopedRuleChangeSchema.extend({ruleSet: ruleSetSchema}),
    response: programSchema,
  },
} as const satisfies RouteTable;
