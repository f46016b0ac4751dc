import {EMPTY_RESPONSE, type accountRoutes} from '@chalkmark/contract';
import {runTransaction} from '../database/transaction';
import type {Handlers} from '../http/handlerTypes';
import {listColleagues, replacePassword} from './admins';
import {cancelInvitation, inviteAdmin, listInvitations} from './invitations';
import {redeemAccountCode, requestPasswordReset} from './passwordRecovery';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  listColleagues: async ({principal}, context) => ({
    colleagues: await listColleagues(context.database, principal),
    invitations: await listInvitations(context, principal.clubId),
  }),
  inviteColleague: async ({principal: {clubId}, body}, context) => {
    await context.accountThrottles.invitationsByClub.countRequest(clubId);
    await inviteAdmin(context, {...body, clubId});
    return EMPTY_RESPONSE;
  },
  cancelInvitation: async ({principal, params}, {database}) => {
    await cancelInvitation(database, principal.clubId, params.invitationId);
    return EMPTY_RESPONSE;
  },
  requestPasswordReset: async ({body, ipAddress}, context) => {
    await context.accountThrottles.resetsByIpAddress.countRequest(ipAddress);
    await context.accountThrottles.resetsByEmail.countRequest(body.email);
    await requestPasswordReset(context, body.email, body.language);
    return EMPTY_RESPONSE;
  },
  redeemAccountCode: async ({body, ipAddress}, context) => {
    await context.accountThrottles.redemptionsByIpAddress.countRequest(
      ipAddress,
    );
    return redeemAccountCode(context, body);
  },
  regeneratePassword: ({principal}, context) =>
    runTransaction(context.database, database =>
      replacePassword(database, principal.identity.id, principal.tokenHash),
    ),
};
