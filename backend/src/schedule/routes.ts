import type {scheduleRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {createProgramHandler} from '../program/createProgramHandler';
import {fillRound} from './fillRound';
import {addRound, deleteRound, updateRound} from './rounds';
import {assignSquad, setStartOrder} from './squadMembers';
import {addSquad, deleteSquad, updateSquad} from './squads';

export const scheduleHandlers: Handlers<typeof scheduleRoutes> = {
  addRound: createProgramHandler((transaction, {body}) =>
    addRound(transaction, body),
  ),
  updateRound: createProgramHandler((transaction, {params, body}) =>
    updateRound(transaction, params.roundId, body),
  ),
  deleteRound: createProgramHandler((transaction, {params}) =>
    deleteRound(transaction, params.roundId),
  ),
  fillRound: createProgramHandler((transaction, {params, body}) =>
    fillRound(transaction, params.roundId, body),
  ),
  addSquad: createProgramHandler((transaction, {params, body}) =>
    addSquad(transaction, params.roundId, body),
  ),
  updateSquad: createProgramHandler((transaction, {params, body}) =>
    updateSquad(transaction, params.squadId, body),
  ),
  deleteSquad: createProgramHandler((transaction, {params}) =>
    deleteSquad(transaction, params.squadId),
  ),
  assignSquad: createProgramHandler((transaction, {body}) =>
    assignSquad(transaction, body),
  ),
  setStartOrder: createProgramHandler((transaction, {body}) =>
    setStartOrder(transaction, body),
  ),
};
