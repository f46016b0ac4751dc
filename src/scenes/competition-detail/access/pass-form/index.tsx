import {
  MAX_NAME_LENGTH,
  PASS_ROLES,
  type Pass,
  type PassDetails,
} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {ChipGroup} from 'components/ChipGroup';
import {DatePicker} from 'components/DatePicker';
import {Dialog} from 'components/Dialog';
import {
  FormChipGroup,
  FormMultiChipGroup,
  FormTextField,
} from 'components/Form';
import {useTranslation} from 'i18n';
import {toOptions} from 'scenes/shared/forms/toOptions';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {CategoryRestriction} from '../CategoryRestriction';
import {usePassFormViewModel} from './usePassFormViewModel';

interface PassFormDialogProps {
  /** The pass to edit. Without it, the form issues one. */
  pass?: Pass;
  /** Preset values for a new pass. */
  defaults?: Partial<PassDetails>;
  /** Defaults to `onClose`. The Access tab shows a new pass's password. */
  onSaved?(): void;
  onClose(): void;
}

export function PassFormDialog({
  pass,
  defaults,
  onClose,
  onSaved = onClose,
}: PassFormDialogProps): ReactElement {
  const {t, formatDay} = useTranslation();
  const {apparatus, apparatusById} = useProgram();
  const viewModel = usePassFormViewModel(pass, defaults, onSaved);
  const {control, role, mutation} = viewModel;
  return (
    <Dialog
      title={t(pass ? 'passes.edit' : 'passes.create')}
      subtitle={
        pass &&
        joinDetails(
          t(`terms.roles.${role}`),
          apparatusById.get(pass.apparatusId ?? '')?.name,
        )
      }
      isDirty={viewModel.isDirty}
      error={mutation.errorMessage}
      primaryAction={{
        label: t(pass ? 'common.save' : 'passes.form.submit'),
        isLoading: mutation.isPending,
        onPress: viewModel.submit,
      }}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="label"
        label={t('passes.form.label')}
        hint={t('passes.form.labelHint')}
        maxLength={MAX_NAME_LENGTH}
      />
      {!pass && (
        <ChipGroup
          label={t('passes.form.role')}
          hint={t(`passes.form.roleHints.${role}`)}
          options={PASS_ROLES.map(value => ({
            value,
            label: t(`terms.roles.${value}`),
          }))}
          value={role}
          onChange={viewModel.changeRole}
        />
      )}
      {!pass && role !== 'viewer' && (
        <FormChipGroup
          control={control}
          name="apparatusId"
          label={t('terms.columns.apparatus')}
          hint={apparatus.length === 0 ? t('passes.empty.noPanels') : undefined}
          options={toOptions(apparatus)}
        />
      )}
      {role !== 'viewer' && (
        <>
          <FormMultiChipGroup
            control={control}
            name="fields"
            label={t('passes.form.fields')}
            options={viewModel.fieldOptions.map(value => ({
              value,
              label: value,
            }))}
          />
          <Controller
            control={control}
            name="categoryIds"
            render={({field, fieldState}) => (
              <CategoryRestriction
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </>
      )}
      <FormMultiChipGroup
        control={control}
        name="validDays"
        label={t('passes.form.validDays')}
        options={viewModel.dayOptions.map(value => ({
          value,
          label: formatDay(value),
        }))}
      />
      <DatePicker
        label={t('passes.form.addDay')}
        isOptional
        value={null}
        onChange={viewModel.addValidDay}
      />
    </Dialog>
  );
}
