import {useMemo} from 'react';
import {useAppSelector} from 'data/redux/store';
import type {PaperSlip} from 'data/redux/storedProfile';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

/** Returns the queued and rejected paper slips of the scene's competition, oldest first. */
export function usePaperSlips(): PaperSlip[] {
  const competitionId = useProgram().competition.id;
  const slips = useAppSelector(state => state.paperSlips);
  return useMemo(
    () => slips.filter(slip => slip.competitionId === competitionId),
    [slips, competitionId],
  );
}
