import {listDates, type Round} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {FormChipGroup, FormTextField, useZodForm} from 'components/Form';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';
import {roundFormSchema} from './roundFormSchema';
import {suggestName} from './suggestName';

interface RoundDialogProps {
  /** Null adds a round. */
  round: Round | null;
  onSaved: (roundId: string) => void;
  onClose: () => void;
}

export function RoundDialog({
  round,
  onSaved,
  onClose,
}: RoundDialogProps): ReactElement {
  const {t, formatDay} = useTranslation();
  const {competition, rounds} = useProgram();
  const mutation = useProgramMutation();
  const dates = listDates(competition);
  const template = round ?? rounds.at(-1);
  const {control, formState, handleSubmit} = useZodForm(roundFormSchema, {
    name: round?.name ?? suggestName(t('terms.columns.round'), rounds),
    date: template?.date ?? competition.startDate,
    startTime: round?.startTime ?? '',
    isStartOrderRotated: template?.isStartOrderRotated ?? true,
  });
  const submit = handleSubmit(body =>
    mutation.submit(
      ({repositories: {schedule}, competitionId}) =>
        round
          ? schedule.updateRound({
              params: {competitionId, roundId: round.id},
              body,
            })
          : schedule.addRound({params: {competitionId}, body}),
      program => {
        onSaved(program.rounds.find(({name}) => name === body.name)?.id ?? '');
        onClose();
      },
    ),
  );
  return (
    <SetupDialog
      title={t(round ? 'schedule.round.edit' : 'schedule.round.add')}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}>
      <FormTextField control={control} name="name" label={t('setup.name')} />
      {dates.length > 1 && (
        <FormChipGroup
          control={control}
          name="date"
          label={t('schedule.round.day')}
          options={dates.map(date => ({
            value: date,
            label: formatDay(date),
          }))}
        />
      )}
      <FormTextField
        isOptional
        control={control}
        name="startTime"
        label={t('schedule.round.startTime')}
        hint={t('schedule.round.startTimeHint')}
        inputMode="decimal"
        onSubmitEditing={() => submit()}
      />
    </SetupDialog>
  );
}
