import type {Identity, PassIdentity} from '@chalkmark/contract';
import {getLocalDate} from '../clock';
import {ApiError} from '../http/ApiError';

/** An authenticated session. */
export interface Principal {
  identity: Identity;
  tokenHash: string;
  clubId: string;
  sessionExpiresAt: Date;
  /** The licence and the valid days were checked for `localDate` in `timeZone`. */
  localDate: string;
  timeZone: string;
}

/** Returns false once time alone may have ended the access of `principal`. */
export function isPrincipalCurrent(principal: Principal, now: Date): boolean {
  return (
    now.getTime() < principal.sessionExpiresAt.getTime() &&
    getLocalDate(now, principal.timeZone) === principal.localDate
  );
}

export function requirePassIdentity(identity: Identity | null): PassIdentity {
  if (!identity || identity.role === 'admin') {
    throw new ApiError('FORBIDDEN', 'the route requires a pass');
  }
  return identity;
}
