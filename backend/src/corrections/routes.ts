import type {correctionRoutes} from '@chalkmark/contract';
import type {Handlers} from '../http/handlerTypes';
import {correctRoutine} from './correctRoutine';
import {openDispute, resolveDispute} from './disputes';
import {enterMarks, unlockField, voidMark} from './fieldCorrections';
import {setOutcome, transferMarks} from './routineCorrections';
import {denyUnlockRequest, requestUnlock} from './unlockRequests';

export const correctionHandlers: Handlers<typeof correctionRoutes> = {
  unlockField: (request, context) =>
    correctRoutine(context, request, unlockField),
  voidMark: (request, context) => correctRoutine(context, request, voidMark),
  enterMarks: (request, context) =>
    correctRoutine(context, request, enterMarks),
  moveMarks: (request, context) => transferMarks(context, request, 'markMoved'),
  swapMarks: (request, context) =>
    transferMarks(context, request, 'markSwapped'),
  setOutcome: (request, context) =>
    correctRoutine(context, request, setOutcome),
  openDispute: (request, context) =>
    correctRoutine(context, request, openDispute),
  resolveDispute: (request, context) =>
    correctRoutine(context, request, resolveDispute),
  requestUnlock: (request, context) =>
    correctRoutine(context, request, requestUnlock),
  denyUnlockRequest: (request, context) =>
    correctRoutine(context, request, denyUnlockRequest),
};
