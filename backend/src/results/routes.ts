import type {resultRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {
  changeCategoryResult,
  finaliseCategory,
  reopenCategory,
  setCategoryHeldBack,
  setRemainingDidNotStart,
} from './categoryResults';

export const resultHandlers: Handlers<typeof resultRoutes> = {
  finaliseCategory: (request, context) =>
    changeCategoryResult(context, request, finaliseCategory),
  reopenCategory: (request, context) =>
    changeCategoryResult(context, request, (transaction, category) =>
      reopenCategory(transaction, category, request.body.reason),
    ),
  setCategoryHeldBack: (request, context) =>
    changeCategoryResult(context, request, (transaction, category) =>
      setCategoryHeldBack(transaction, category, request.body.isHeldBack),
    ),
  setRemainingDidNotStart: (request, context) =>
    changeCategoryResult(context, request, setRemainingDidNotStart),
};
