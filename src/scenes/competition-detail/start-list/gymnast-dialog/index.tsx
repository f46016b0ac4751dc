import type {ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import {
  FormCheckbox,
  FormNumberField,
  FormSelect,
  FormTextField,
} from 'components/Form';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {useTranslation} from 'i18n';
import {RuleImpactDialog} from 'scenes/shared/program/RuleImpactDialog';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';
import {
  useGymnastDialogViewModel,
  type GymnastDialogProps,
} from './useGymnastDialogViewModel';

export function GymnastDialog({
  gymnast,
  onClose,
}: GymnastDialogProps): ReactElement {
  const {t} = useTranslation();
  const {isWide} = useTheme();
  const styles = useStyles(createStyles);
  const viewModel = useGymnastDialogViewModel({gymnast, onClose});
  const {
    control,
    mutation,
    categoryOptions,
    squadOptions,
    teamOptions,
    saveGymnast,
  } = viewModel;
  const inputProps = {control, onSubmitEditing: saveGymnast};
  const nameProps = {
    ...inputProps,
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
  } as const;
  return (
    <Dialog
      title={t(gymnast ? 'startList.form.editTitle' : 'startList.add')}
      isDirty={viewModel.isDirty}
      error={mutation.errorMessage}
      onClose={onClose}
      primaryAction={{
        label: t(gymnast ? 'common.save' : 'common.add'),
        isLoading: mutation.isPending,
        onPress: saveGymnast,
      }}>
      <Row canWrap align="flex-start" gap="md">
        <FormTextField
          {...nameProps}
          name="firstName"
          label={t('terms.columns.firstName')}
          autoFocus={isWide && !gymnast}
          style={styles.halfField}
        />
        <FormTextField
          {...nameProps}
          name="lastName"
          label={t('terms.columns.lastName')}
          style={styles.halfField}
        />
      </Row>
      <Row canWrap align="flex-start" gap="md">
        <FormNumberField
          {...inputProps}
          name="startNo"
          label={t('terms.columns.startNumber')}
          style={styles.halfField}
        />
        <FormNumberField
          {...inputProps}
          name="birthYear"
          label={t('terms.columns.birthYear')}
          isOptional
          style={styles.halfField}
        />
      </Row>
      <FormTextField
        {...nameProps}
        name="clubName"
        label={t('terms.columns.club')}
        isOptional
      />
      {categoryOptions && (
        <FormSelect
          control={control}
          name="categoryId"
          label={t('terms.columns.category')}
          options={categoryOptions}
        />
      )}
      {viewModel.isNewCategory && (
        <FormTextField
          {...inputProps}
          name="newCategoryName"
          label={t(
            categoryOptions
              ? 'startList.form.newCategoryName'
              : 'terms.columns.category',
          )}
        />
      )}
      {squadOptions && (
        <FormSelect
          control={control}
          name="squadId"
          label={t('terms.columns.squad')}
          options={squadOptions}
        />
      )}
      {teamOptions && (
        <FormSelect
          control={control}
          name="teamId"
          label={t('terms.columns.team')}
          hint={
            viewModel.isLeavingTeam
              ? t('startList.form.leavingTeam')
              : undefined
          }
          options={teamOptions}
        />
      )}
      <Stack gap="xs">
        <FormCheckbox
          control={control}
          name="isGuest"
          label={t('terms.statuses.guest')}
          hint={t('startList.form.guestHint')}
        />
        <FormCheckbox
          control={control}
          name="isHidden"
          label={t('startList.form.hidden')}
          hint={t('startList.form.hiddenHint')}
        />
      </Stack>
      <RuleImpactDialog mutation={mutation} />
    </Dialog>
  );
}
