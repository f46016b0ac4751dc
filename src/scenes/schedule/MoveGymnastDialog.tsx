import type {Gymnast} from '@chalkmark/contract';
import {countBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {RadioGroup} from 'components/RadioGroup';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

export function MoveGymnastDialog({
  gymnast,
  onClose,
}: {
  gymnast: Gymnast;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {gymnasts, rounds} = useProgram();
  const mutation = useProgramMutation();
  const [squadId, setSquadId] = useState(gymnast.squadId);
  const memberCounts = countBy(gymnasts, member => member.squadId ?? '');
  const squadOptions = rounds.flatMap(round =>
    round.squads.map(({id, name}) => ({
      value: id,
      label: name,
      hint: `${round.name} · ${t('common.gymnastCount', {count: memberCounts[id] ?? 0})}`,
    })),
  );

  function moveGymnast(): void {
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.schedule.assignSquad({
          params: {competitionId},
          body: {squadId, gymnastIds: [gymnast.id]},
        }),
      onClose,
    );
  }

  return (
    <SetupDialog
      title={t('schedule.move.title')}
      subtitle={formatGymnastLabel(t, gymnast)}
      submitLabel={t('schedule.move.confirm')}
      width="narrow"
      mutation={mutation}
      canSubmit={squadId !== gymnast.squadId}
      onSubmit={moveGymnast}
      onClose={onClose}>
      <RadioGroup
        isLabelHidden
        label={t('terms.columns.squad')}
        hint={t('schedule.move.hint')}
        options={[
          ...squadOptions,
          {value: null, label: t('schedule.unassigned.title')},
        ]}
        value={squadId}
        onChange={setSquadId}
      />
    </SetupDialog>
  );
}
