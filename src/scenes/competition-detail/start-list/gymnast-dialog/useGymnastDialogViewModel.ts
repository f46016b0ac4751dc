import {
  formatFullName,
  type Gymnast,
  type NewGymnast,
} from '@chalkmark/contract';
import {compact, isEqual, pickBy} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useZodForm} from 'components/Form';
import {useToast} from 'components/Toast';
import type {Option} from 'components/types';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {
  useProgramMutation,
  type ProgramMutation,
  type ProgramRequest,
} from 'scenes/shared/program/useProgramMutation';
import {mapSquadLabels} from '../squadLabels';
import {
  AUTOMATIC_SQUAD,
  createDefaultValues,
  createFormSchema,
  NEW_CATEGORY,
  toRequestBody,
  type GymnastFormValues,
} from './gymnastForm';

export interface GymnastDialogProps {
  /** Null adds a gymnast. */
  gymnast: Gymnast | null;
  onClose: () => void;
}

interface GymnastDialogViewModel {
  control: Control<GymnastFormValues>;
  mutation: ProgramMutation;
  isDirty: boolean;
  isNewCategory: boolean;
  /** True if the selected team is not ranked in the selected category. */
  isLeavingTeam: boolean;
  /** Each is null if there is nothing to choose. */
  categoryOptions: Option[] | null;
  squadOptions: Option<string | null>[] | null;
  teamOptions: Option<string | null>[] | null;
  saveGymnast(): void;
}

export function useGymnastDialogViewModel({
  gymnast,
  onClose,
}: GymnastDialogProps): GymnastDialogViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const program = useProgram();
  const mutation = useProgramMutation();
  const [defaultValues] = useState(() => createDefaultValues(program, gymnast));
  const schema = useMemo(
    () => createFormSchema(program, gymnast),
    [program, gymnast],
  );
  const {control, formState, handleSubmit} = useZodForm(schema, defaultValues);
  const [categoryId, teamId] = useWatch({
    control,
    name: ['categoryId', 'teamId'],
  });

  const noneOption = {value: null, label: t('common.none')};
  const categories = program.categories.map(({id, name}) => ({
    value: id,
    label: name,
  }));
  const squads = [...mapSquadLabels(t, program.rounds)].map(
    ([value, label]) => ({
      value,
      label,
    }),
  );
  const teams = program.teamRankings
    .flatMap(ranking =>
      ranking.teams.map(({id, name}) => ({
        value: id,
        label: name,
        hint: ranking.name,
        isDisabled: !ranking.categoryIds.includes(categoryId),
      })),
    )
    .filter(option => !option.isDisabled || option.value === teamId);

  /** An edit sends only its changes, so that it keeps what another administrator changed meanwhile. */
  function createRequest(body: NewGymnast): ProgramRequest {
    const initialBody = toRequestBody(defaultValues);
    const changes = pickBy(
      body,
      (value, key) => !isEqual(value, initialBody[key]),
    );
    return ({repositories, competitionId, reason}) =>
      gymnast
        ? repositories.gymnasts.updateGymnast({
            params: {competitionId, gymnastId: gymnast.id},
            body: {...changes, reason},
          })
        : repositories.gymnasts.addGymnast({params: {competitionId}, body});
  }

  const saveGymnast = handleSubmit(values =>
    mutation.submit(createRequest(toRequestBody(values)), () => {
      onClose();
      showToast(
        t(gymnast ? 'startList.form.saved' : 'startList.form.added', {
          name: formatFullName(values),
        }),
      );
    }),
  );

  return {
    control,
    mutation,
    isDirty: formState.isDirty,
    isNewCategory: categoryId === NEW_CATEGORY,
    isLeavingTeam: teams.some(option => option.isDisabled),
    categoryOptions:
      categories.length > 0
        ? [
            ...categories,
            {value: NEW_CATEGORY, label: t('startList.form.newCategory')},
          ]
        : null,
    squadOptions:
      squads.length > 0
        ? compact([
            !gymnast && {
              value: AUTOMATIC_SQUAD,
              label: t('startList.form.automaticSquad'),
              hint: t('startList.form.automaticSquadHint'),
            },
            ...squads,
            noneOption,
          ])
        : null,
    teamOptions: teams.length > 0 ? [noneOption, ...teams] : null,
    saveGymnast: () => {
      if (!mutation.isPending) {
        saveGymnast();
      }
    },
  };
}
