import {MAX_TITLE_LENGTH} from '@chalkmark/contract';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {DatePicker} from 'components/DatePicker';
import {Dialog} from 'components/Dialog';
import {
  FormDatePicker,
  FormNumberField,
  FormSelect,
  FormTextField,
} from 'components/Form';
import {Row} from 'components/Row';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import {
  useCompetitionFormViewModel,
  type CompetitionFormOptions,
} from './useCompetitionFormViewModel';

export function CompetitionFormDialog({
  competition,
  onSaved,
  onClose,
}: CompetitionFormOptions & {onClose(): void}): ReactElement {
  const {t, formatDate} = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useCompetitionFormViewModel({competition, onSaved});
  const {control} = viewModel;
  const isLive = competition?.status === 'live';
  return (
    <Dialog
      title={t(competition ? 'competitions.edit' : 'competitions.create')}
      isDirty={viewModel.isDirty}
      error={viewModel.errorMessage}
      primaryAction={{
        label: t(competition ? 'common.save' : 'common.create'),
        isLoading: viewModel.isSaving,
        onPress: viewModel.submit,
      }}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('terms.columns.name')}
        autoFocus={!competition}
        maxLength={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="venue"
        label={t('competitions.form.venue')}
        isOptional
        maxLength={MAX_TITLE_LENGTH}
      />
      <Row canWrap align="flex-start" gap="md">
        <DatePicker
          label={t('competitions.form.startDate')}
          value={viewModel.startDate}
          onChange={viewModel.changeStartDate}
          style={styles.date}
        />
        <FormDatePicker
          control={control}
          name="endDate"
          label={t('competitions.form.endDate')}
          minDate={viewModel.startDate}
          style={styles.date}
        />
      </Row>
      {viewModel.exceededLicenceDate !== null && (
        <Banner
          tone="warning"
          title={t('competitions.issues.licenceEnding', {
            date: formatDate(viewModel.exceededLicenceDate),
          })}
          message={t('competitions.issues.licenceEndingHint')}
        />
      )}
      {viewModel.isRescheduled && (
        <Banner
          tone={isLive ? 'warning' : 'info'}
          message={t(
            isLive
              ? 'competitions.form.rescheduledLive'
              : 'competitions.form.rescheduled',
          )}
        />
      )}
      <FormSelect
        control={control}
        name="timeZone"
        label={t('competitions.form.timeZone')}
        hint={t('competitions.form.timeZoneHint')}
        options={viewModel.timeZoneOptions}
      />
      {viewModel.sourceOptions.length > 0 && (
        <FormSelect
          control={control}
          name="sourceCompetitionId"
          label={t('competitions.form.source')}
          hint={t('competitions.form.sourceHint')}
          options={[
            {value: null, label: t('competitions.form.noSource')},
            ...viewModel.sourceOptions,
          ]}
        />
      )}
      {competition && (
        <FormNumberField
          control={control}
          name="spreadThreshold"
          format="mark"
          label={t('competitions.form.spreadThreshold')}
          hint={t('competitions.form.spreadThresholdHint')}
        />
      )}
    </Dialog>
  );
}
