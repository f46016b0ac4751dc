import type {ReactElement} from 'react';
import {CompetitionFormDialog} from 'scenes/shared/competition-form';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

export function EditCompetitionDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const {competition} = useProgram();
  return (
    <CompetitionFormDialog
      competition={competition}
      onSaved={onClose}
      onClose={onClose}
    />
  );
}
