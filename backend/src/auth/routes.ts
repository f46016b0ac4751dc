import {EMPTY_RESPONSE, type authRoutes} from '@chalkmark/contract';
import {runTransaction} from '../database/transaction';
import type {Handlers} from '../http/handlerTypes';
import {endSession} from './sessions';
import {signInAdmin, signInPass} from './signIn';

export const authHandlers: Handlers<typeof authRoutes> = {
  signInAdmin: ({body, ipAddress}, context) =>
    context.signInQueue(ipAddress, () => signInAdmin(context, body, ipAddress)),
  signInPass: ({body, ipAddress}, context) =>
    context.signInQueue(ipAddress, () => signInPass(context, body, ipAddress)),
  getIdentity: async ({principal}) => principal.identity,
  signOut: async ({principal}, context) => {
    await runTransaction(context.database, database =>
      endSession(database, principal.tokenHash),
    );
    return EMPTY_RESPONSE;
  },
};
