import type {apparatusRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {createProgramHandler} from '../program/createProgramHandler';
import {
  addApparatus,
  deleteApparatus,
  renameApparatus,
  reorderApparatus,
  setCategoryApparatus,
} from './apparatus';
import {applyApparatusSet} from './applyApparatusSet';
import {removePanelField, updatePanels} from './panels';

export const apparatusHandlers: Handlers<typeof apparatusRoutes> = {
  applyApparatusSet: createProgramHandler((transaction, {body}) =>
    applyApparatusSet(transaction, body),
  ),
  addApparatus: createProgramHandler((transaction, {body}) =>
    addApparatus(transaction, body),
  ),
  renameApparatus: createProgramHandler((transaction, {params, body}) =>
    renameApparatus(transaction, params.apparatusId, body.name),
  ),
  reorderApparatus: createProgramHandler((transaction, {body}) =>
    reorderApparatus(transaction, body.apparatusIds),
  ),
  deleteApparatus: createProgramHandler((transaction, {params, body}) =>
    deleteApparatus(transaction, params.apparatusId, body.reason),
  ),
  setCategoryApparatus: createProgramHandler((transaction, {params, body}) =>
    setCategoryApparatus(transaction, params.categoryId, body),
  ),
  updatePanels: createProgramHandler((transaction, {body}) =>
    updatePanels(transaction, body),
  ),
  removePanelField: createProgramHandler((transaction, {params, body}) =>
    removePanelField(transaction, params.apparatusId, body),
  ),
};
