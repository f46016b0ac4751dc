import {squadDetailsSchema, type Round} from '@chalkmark/contract';
import {createCircuitLookup, findMainCircuit} from '@chalkmark/scoring';
import type {ReactElement} from 'react';
import {FormChipGroup, FormTextField, useZodForm} from 'components/Form';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';
import {suggestName} from './suggestName';
import type {SquadOverview} from './useScheduleViewModel';

interface SquadDialogProps {
  round: Round;
  /** Null adds a squad. */
  overview: SquadOverview | null;
  onClose: () => void;
}

export function SquadDialog({
  round,
  overview,
  onClose,
}: SquadDialogProps): ReactElement {
  const {t} = useTranslation();
  const program = useProgram();
  const mutation = useProgramMutation();
  const squad = overview?.squad;
  const circuit = findMainCircuit(
    overview?.members ?? [],
    createCircuitLookup(program.categories),
  );
  const apparatus =
    circuit?.apparatusIds.flatMap(id => program.apparatusById.get(id) ?? []) ??
    program.apparatus;
  const {control, formState, handleSubmit} = useZodForm(squadDetailsSchema, {
    name: squad?.name ?? suggestName(t('terms.columns.squad'), round.squads),
    firstApparatusId: squad?.firstApparatusId ?? null,
  });
  const submit = handleSubmit(body =>
    mutation.submit(
      ({repositories: {schedule}, competitionId}) =>
        squad
          ? schedule.updateSquad({
              params: {competitionId, squadId: squad.id},
              body,
            })
          : schedule.addSquad({
              params: {competitionId, roundId: round.id},
              body,
            }),
      onClose,
    ),
  );
  return (
    <SetupDialog
      title={t(squad ? 'schedule.squad.edit' : 'schedule.squad.add')}
      subtitle={round.name}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('setup.name')}
        onSubmitEditing={() => submit()}
      />
      <FormChipGroup
        control={control}
        name="firstApparatusId"
        label={t('schedule.squad.firstApparatus')}
        hint={t('schedule.squad.firstApparatusHint')}
        options={[
          {value: null, label: t('schedule.squad.automatic')},
          ...toOptions(apparatus),
        ]}
      />
    </SetupDialog>
  );
}
