import type {markRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {submitMark} from './submitMark';

export const markHandlers: Handlers<typeof markRoutes> = {
  submitMark: ({body, principal}, context) =>
    submitMark(context, principal, body),
};
