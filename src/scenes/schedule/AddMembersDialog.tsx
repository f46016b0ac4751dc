import type {Squad} from '@chalkmark/contract';
import {sortBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {GymnastPicker} from 'scenes/shared/setup/GymnastPicker';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

export function AddMembersDialog({
  squad,
  onClose,
}: {
  squad: Squad;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {gymnasts, squadsById} = useProgram();
  const mutation = useProgramMutation();
  const [gymnastIds, setGymnastIds] = useState<string[]>([]);
  const candidates = sortBy(
    gymnasts.filter(gymnast => gymnast.squadId !== squad.id),
    [gymnast => (gymnast.squadId ? 1 : 0), 'startNo'],
  );

  function addMembers(): void {
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.schedule.assignSquad({
          params: {competitionId},
          body: {squadId: squad.id, gymnastIds},
        }),
      onClose,
    );
  }

  return (
    <SetupDialog
      hasFixedHeight
      title={t('schedule.squad.addMembers')}
      subtitle={squad.name}
      submitLabel={t('common.add')}
      mutation={mutation}
      isDirty={gymnastIds.length > 0}
      canSubmit={gymnastIds.length > 0}
      onSubmit={addMembers}
      onClose={onClose}>
      <GymnastPicker
        gymnasts={candidates}
        value={gymnastIds}
        onChange={setGymnastIds}
        getGroupName={gymnast => squadsById.get(gymnast.squadId ?? '')?.name}
      />
    </SetupDialog>
  );
}
