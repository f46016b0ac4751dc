import {useProgram} from 'scenes/shared/program/ProgramProvider';

/** The set-up of a closed competition can only be read. */
export function useIsEditable(): boolean {
  return useProgram().competition.status !== 'closed';
}
