import type {categoryRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {createProgramHandler} from '../program/createProgramHandler';
import {
  addCategory,
  deleteCategory,
  renameCategory,
  reorderCategories,
  setRules,
} from './categories';
import {mergeCategory} from './mergeCategory';
import {splitCategory} from './splitCategory';

export const categoryHandlers: Handlers<typeof categoryRoutes> = {
  addCategory: createProgramHandler((transaction, {body}) =>
    addCategory(transaction, body.name),
  ),
  renameCategory: createProgramHandler((transaction, {params, body}) =>
    renameCategory(transaction, params.categoryId, body.name),
  ),
  reorderCategories: createProgramHandler((transaction, {body}) =>
    reorderCategories(transaction, body),
  ),
  deleteCategory: createProgramHandler((transaction, {params, body}) =>
    deleteCategory(transaction, params.categoryId, body.reason),
  ),
  mergeCategory: createProgramHandler((transaction, {params, body}) =>
    mergeCategory(transaction, params.categoryId, body),
  ),
  splitCategory: createProgramHandler((transaction, {params, body}) =>
    splitCategory(transaction, params.categoryId, body),
  ),
  setRules: createProgramHandler((transaction, {body}) =>
    setRules(transaction, body),
  ),
};
