import type {CompetitionStatus} from '@chalkmark/contract';
import {ApiError} from '../http/ApiError';

interface ClubState {
  status: 'active' | 'suspended';
  licenceValidUntil: string;
}

interface PassState {
  revoked: boolean;
  validDays: string[];
}

export function assertClubAccess(club: ClubState, localDate: string): void {
  if (club.status === 'suspended') {
    throw new ApiError('CLUB_SUSPENDED', 'the club is suspended');
  }
  if (club.licenceValidUntil < localDate) {
    throw new ApiError(
      'LICENCE_EXPIRED',
      `the licence ended on ${club.licenceValidUntil}`,
    );
  }
}

export function assertPassAccess(
  pass: PassState,
  competitionStatus: CompetitionStatus,
  localDate: string,
): void {
  if (pass.revoked) {
    throw new ApiError('PASS_REVOKED', 'the pass is revoked');
  }
  if (!pass.validDays.includes(localDate)) {
    throw new ApiError(
      'PASS_NOT_VALID_TODAY',
      `validDays does not include ${localDate}`,
    );
  }
  if (competitionStatus !== 'live') {
    throw new ApiError(
      competitionStatus === 'draft'
        ? 'COMPETITION_NOT_LIVE'
        : 'COMPETITION_CLOSED',
      `the competition's status is ${competitionStatus}`,
    );
  }
}
