import {getFieldEntry} from '@chalkmark/contract';
import type {Field} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {NumberField} from 'components/NumberField';
import {Row} from 'components/Row';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {UncorrectableBanner} from 'scenes/shared/corrections/UncorrectableBanner';
import {formatGymnastName} from 'scenes/shared/formatting/formatGymnast';
import {formatRoutineLabel} from 'scenes/shared/formatting/formatRoutine';
import {getRoutineStatus} from 'scenes/shared/formatting/routineStatus';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';
import {useSlipFormViewModel, type SlipFormProps} from './useSlipFormViewModel';

export function SlipForm(props: SlipFormProps): ReactElement {
  const {t, formatMark} = useTranslation();
  const {isPhone} = useTheme();
  const styles = useStyles(createStyles);
  const program = useProgram();
  const viewModel = useSlipFormViewModel(props);
  const {setup, routine, error, confirmation} = viewModel;
  const {draft} = props.paperEntry;
  const isSuggested = draft.startNo === null;

  function formatSentMark(field: Field): string | undefined {
    const {state, value} = getFieldEntry(routine, field);
    return state === 'sent' && value !== null
      ? t('scoreDetail.value.current', {value: formatMark(value)})
      : undefined;
  }

  return (
    <Card variant="accent" gap="lg">
      <Row canWrap align="flex-start" gap="lg">
        <NumberField
          ref={viewModel.getInputRef('startNo')}
          label={t('terms.columns.startNumber')}
          placeholder={setup ? String(setup.gymnast.startNo) : undefined}
          value={draft.startNo}
          aria-invalid={error?.inputName === 'startNo'}
          onChange={viewModel.changeStartNo}
          onSubmitEditing={() => viewModel.submitInput('startNo')}
          enterKeyHint="next"
          submitBehavior="submit"
          style={styles.startNo}
          inputStyle={[
            styles.input,
            error?.inputName === 'startNo' && styles.invalidInput,
          ]}
        />
        <Stack gap="none" style={styles.gymnast}>
          {setup && (
            <>
              <Text variant="overline" tone="accent">
                {isSuggested
                  ? t('paperEntry.suggested')
                  : t(
                      `terms.statuses.${setup.gymnast.isWithdrawn ? 'withdrawn' : getRoutineStatus(routine, false)}`,
                    )}
              </Text>
              <Text variant={isPhone ? 'strong' : 'title'}>
                {formatGymnastName(t, setup.gymnast)}
              </Text>
              <Text variant="caption" tone="secondary">
                {joinDetails(setup.gymnast.clubName, setup.category.name)}
              </Text>
            </>
          )}
          {!setup && isSuggested && (
            <Text tone="secondary">{t('paperEntry.allFinished')}</Text>
          )}
        </Stack>
      </Row>
      <UncorrectableBanner gymnastId={setup?.gymnast.id ?? ''} />
      {setup && setup.panel.attemptCount > 1 && (
        <SegmentedControl
          label={t('terms.columns.attempt')}
          options={[1, 2].map(value => ({value, label: String(value)}))}
          value={viewModel.attempt}
          onChange={viewModel.changeAttempt}
        />
      )}
      <Row canWrap align="flex-start">
        {viewModel.fields.map(field => (
          <NumberField
            key={field}
            ref={viewModel.getInputRef(field)}
            format="mark"
            label={field}
            hint={formatSentMark(field)}
            value={draft.values[field] ?? null}
            aria-invalid={error?.inputName === field}
            onChange={value => viewModel.changeValue(field, value)}
            onSubmitEditing={() => viewModel.submitInput(field)}
            enterKeyHint="next"
            submitBehavior="submit"
            style={styles.field}
            inputStyle={[
              styles.input,
              error?.inputName === field && styles.invalidInput,
            ]}
          />
        ))}
      </Row>
      {error && <Banner tone="error" message={error.message} />}
      <Text variant="caption" tone="secondary">
        {t('paperEntry.instructions')}
      </Text>
      <Button
        variant="primary"
        label={t('paperEntry.save')}
        isDisabled={!viewModel.canSave}
        onPress={viewModel.submitSlip}
      />
      {confirmation && (
        <ConfirmDialog
          title={t('paperEntry.check.title')}
          subtitle={formatRoutineLabel(t, program, confirmation.content)}
          confirmLabel={t('paperEntry.check.confirm')}
          onConfirm={() => viewModel.closeConfirmation(true)}
          onClose={() => viewModel.closeConfirmation(false)}>
          {confirmation.warnings.map(warning => (
            <Banner key={warning} tone="warning" message={warning} />
          ))}
        </ConfirmDialog>
      )}
    </Card>
  );
}
