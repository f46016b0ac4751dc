import type {Pass} from '@chalkmark/contract';

export type PassState =
  'revoked' | 'expired' | 'online' | 'offline' | 'unused' | 'notValidToday';

/** A pass for a later day is unremarkable until the competition is live. */
export function getPassState(
  pass: Pass,
  isCompetitionLive: boolean,
): PassState {
  if (pass.revoked) {
    return 'revoked';
  }
  if (pass.validity === 'expired') {
    return 'expired';
  }
  if (pass.validity === 'upcoming' && isCompetitionLive) {
    return 'notValidToday';
  }
  if (pass.isOnline) {
    return 'online';
  }
  return pass.lastContactAt ? 'offline' : 'unused';
}

/** A judge who has been connected and is offline now may have marks that the server has not received. */
export function canHoldQueuedMarks(pass: Pass): boolean {
  return (
    pass.role !== 'viewer' &&
    !pass.revoked &&
    !pass.isOnline &&
    pass.lastContactAt !== null
  );
}
