import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {LiveRegion} from 'components/LiveRegion';
import {Row} from 'components/Row';
import {StatusPill} from 'components/StatusPill';
import {Text, type TextTone} from 'components/Text';
import {useTranslation, type Translator} from 'i18n';
import {usePassIdentity} from 'scenes/shared/account/useIdentity';
import {
  formatField,
  formatRejection,
  getFieldKind,
} from 'scenes/shared/judging/formatJudging';
import {
  describeFieldState,
  describeStatus,
} from 'scenes/shared/judging/judgeStatus';
import type {FieldView, RoutineView} from 'scenes/shared/judging/routineView';
import {useStyles, useTheme} from 'theme';
import {
  getDecimalPadding,
  insertDecimalPoint,
  isMarkTextIncomplete,
} from './markText';
import {createStyles} from './styles';
import type {MarkEntryViewModel} from './useMarkEntryViewModel';

interface MarkDisplayProps {
  viewModel: MarkEntryViewModel;
  fieldView: FieldView;
  previousView: RoutineView | undefined;
}

function getMessage(
  {t, formatScore}: Translator,
  {activeText, conflict, previewScore, valueError}: MarkEntryViewModel,
  {field, lockCause, state, storedMark, unlockRequest}: FieldView,
  canUnlock: boolean,
): {text: string; tone: TextTone} {
  const problem = valueError ?? conflict;
  if (problem) {
    // Every three-digit deduction is incomplete for a moment, which is no error.
    const tone = isMarkTextIncomplete(field, activeText) ? 'neutral' : 'danger';
    return {text: problem, tone};
  }
  if (activeText) {
    const text = previewScore
      ? joinDetails(
          previewScore.eDeduction !== null &&
            `${t('terms.columns.eDeduction')} ${formatScore(previewScore.eDeduction)}`,
          `${t('terms.columns.total')} ${formatScore(previewScore.total)}`,
        )
      : '';
    return {text, tone: 'gold'};
  }
  if (storedMark?.status === 'rejected') {
    return {text: formatRejection(t, storedMark), tone: 'danger'};
  }
  if (storedMark) {
    return {
      text: t(lockCause ? 'markEntry.queued' : 'markEntry.queuedEditable'),
      tone: 'info',
    };
  }
  if (
    lockCause === 'ALREADY_SUBMITTED' &&
    (canUnlock || unlockRequest === 'open')
  ) {
    return {text: t('markEntry.locked'), tone: 'neutral'};
  }
  if (lockCause) {
    return {text: t(`errors.${lockCause}`), tone: 'neutral'};
  }
  return state === 'unlocked'
    ? {text: t('markEntry.unlocked'), tone: 'warning'}
    : {text: t(`markEntry.hints.${getFieldKind(field)}`), tone: 'secondary'};
}

/** The active field's value in large numerals. Digits that are not typed yet are dimmed. */
export function MarkDisplay({
  viewModel,
  fieldView,
  previousView,
}: MarkDisplayProps): ReactElement {
  const translator = useTranslation();
  const {t, decimalSeparator, formatMark} = translator;
  const {role} = usePassIdentity();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const decimal = insertDecimalPoint(fieldView.field, viewModel.activeText);
  const storedValue = decimal ? null : fieldView.value;
  const state = describeFieldState(t, fieldView);
  const message = getMessage(
    translator,
    viewModel,
    fieldView,
    role === 'panelHead',
  );
  const padding = isMarkTextIncomplete(fieldView.field, viewModel.activeText)
    ? '-'
    : getDecimalPadding(decimal);
  return (
    <View
      style={[
        styles.display,
        !viewModel.isEditable && styles.lockedDisplay,
        storedValue !== null && {borderColor: colors.status[state.tone].border},
      ]}>
      <Row justify="space-between" style={styles.displayHeader}>
        <Text
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.fieldLabel}>
          {formatField(t, fieldView.field)}
        </Text>
        {storedValue !== null && <StatusPill {...state} />}
        {storedValue === null && previousView && (
          <StatusPill
            {...describeStatus(t, previousView.status)}
            label={t('markEntry.previousStatus', {
              startNo: previousView.slot.gymnast.startNo,
              status: describeStatus(t, previousView.status).label,
            })}
          />
        )}
      </Row>
      <Text
        testID="mark-display"
        variant="score"
        tone={storedValue === null ? 'default' : state.tone}
        align="center"
        isNumeric
        aria-live="polite"
        numberOfLines={1}
        style={styles.numerals}>
        {storedValue === null
          ? decimal.replace('.', decimalSeparator)
          : formatMark(storedValue)}
        {storedValue === null && (
          <Text variant="score" style={[styles.numerals, styles.padding]}>
            {padding.replace('.', decimalSeparator)}
          </Text>
        )}
      </Text>
      <LiveRegion
        announcement={viewModel.valueError}
        style={styles.displayMessage}>
        <Text
          variant="label"
          tone={message.tone}
          align="center"
          maxFontSizeMultiplier={1.5}>
          {message.text}
        </Text>
      </LiveRegion>
    </View>
  );
}
