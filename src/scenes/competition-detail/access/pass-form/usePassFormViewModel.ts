import {
  listDates,
  passDetailsSchema,
  type Pass,
  type PassDetails,
  type PassRole,
} from '@chalkmark/contract';
import {FIELDS, type Field} from '@chalkmark/scoring';
import {pick, union} from 'es-toolkit';
import {useWatch, type Control} from 'react-hook-form';
import {useZodForm} from 'components/Form';
import {useRecordIds} from 'scenes/shared/forms/useRecordIds';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {usePassMutation, type PassMutation} from '../usePassMutation';

interface PassFormViewModel {
  control: Control<PassDetails>;
  role: PassRole;
  /** Clears the rights that a viewer cannot have. */
  changeRole(role: PassRole): void;
  fieldOptions: Field[];
  dayOptions: string[];
  addValidDay(day: string): void;
  isDirty: boolean;
  mutation: PassMutation;
  submit(): void;
}

export function usePassFormViewModel(
  pass: Pass | undefined,
  defaults: Partial<PassDetails> | undefined,
  onSaved: () => void,
): PassFormViewModel {
  const {competition, categories, categoriesById} = useProgram();
  const competitionDays = listDates(competition);
  const addId = useRecordIds();
  const mutation = usePassMutation(onSaved);
  const {control, formState, handleSubmit, setValue} = useZodForm(
    passDetailsSchema,
    pass
      ? {
          ...pick(pass, [
            'label',
            'role',
            'apparatusId',
            'fields',
            'validDays',
          ]),
          categoryIds:
            pass.categoryIds?.filter(id => categoriesById.has(id)) ?? null,
        }
      : {
          label: '',
          role: 'judge',
          apparatusId: null,
          fields: [],
          categoryIds: null,
          validDays: competitionDays,
          ...defaults,
        },
  );
  const [role, apparatusId, fields, validDays] = useWatch({
    control,
    name: ['role', 'apparatusId', 'fields', 'validDays'],
  });
  const setOptions = {shouldDirty: true, shouldValidate: formState.isSubmitted};
  const panelFields = categories
    .flatMap(category => category.panels)
    .filter(panel => panel.apparatusId === apparatusId)
    .flatMap(panel => panel.fields);

  return {
    control,
    role,
    changeRole: newRole => {
      setValue('role', newRole, setOptions);
      if (newRole === 'viewer') {
        setValue('apparatusId', null, setOptions);
        setValue('fields', [], setOptions);
        setValue('categoryIds', null, setOptions);
      }
    },
    fieldOptions: FIELDS.filter(
      field =>
        panelFields.length === 0 ||
        panelFields.includes(field) ||
        fields.includes(field),
    ),
    dayOptions: union(competitionDays, [
      ...(pass?.validDays ?? []),
      ...validDays,
    ]).sort(),
    addValidDay: day =>
      setValue('validDays', union(validDays, [day]), setOptions),
    isDirty: formState.isDirty,
    mutation,
    submit: handleSubmit(details =>
      mutation.submit((repository, competitionId) =>
        pass
          ? repository.updatePass({
              params: {competitionId, passId: pass.id},
              body: details,
            })
          : repository.createPasses({
              params: {competitionId},
              body: {passes: [addId(details)]},
            }),
      ),
    ),
  };
}
