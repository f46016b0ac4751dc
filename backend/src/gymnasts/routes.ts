import type {gymnastRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {createProgramHandler} from '../program/createProgramHandler';
import {addGymnast} from './addGymnast';
import {deleteGymnast} from './deleteGymnast';
import {updateGymnast} from './updateGymnast';

export const gymnastHandlers: Handlers<typeof gymnastRoutes> = {
  addGymnast: createProgramHandler((transaction, {body}) =>
    addGymnast(transaction, body),
  ),
  updateGymnast: createProgramHandler((transaction, {params, body}) =>
    updateGymnast(transaction, params.gymnastId, body),
  ),
  deleteGymnast: createProgramHandler((transaction, {params}) =>
    deleteGymnast(transaction, params.gymnastId),
  ),
};
