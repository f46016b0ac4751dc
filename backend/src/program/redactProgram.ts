import type {Gymnast, Program, Role} from '@chalkmark/contract';
import {partition, sortBy} from 'es-toolkit';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';

function maskGymnast(gymnast: Gymnast): Gymnast {
  return {
    ...gymnast,
    startNo: 0,
    firstName: '',
    lastName: '',
    clubName: '',
    teamId: null,
  };
}

const redactForJudges = memoizeByIdentity((program: Program): Program => ({
  ...program,
  gymnasts: program.gymnasts.map(gymnast => ({...gymnast, birthYear: null})),
}));

const redactForViewers = memoizeByIdentity((program: Program): Program => {
  const [hiddenGymnasts, visibleGymnasts] = partition(
    redactForJudges(program).gymnasts,
    gymnast => gymnast.isHidden,
  );
  // Hidden gymnasts go last, because a position in the start order would reveal the start number.
  return {
    ...program,
    gymnasts: [
      ...visibleGymnasts,
      ...sortBy(hiddenGymnasts, ['id']).map(maskGymnast),
    ],
  };
});

/** Removes what `role` may not read. */
export function redactProgram(program: Program, role: Role): Program {
  if (role === 'admin') {
    return program;
  }
  return role === 'viewer'
    ? redactForViewers(program)
    : redactForJudges(program);
}
