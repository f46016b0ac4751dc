import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {ScrollArea} from 'components/ScrollArea';
import {TapGuard} from 'components/TapGuard';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatField} from 'scenes/shared/judging/formatJudging';
import type {RoutineSlot} from 'scenes/shared/judging/judgeSchedule';
import {useStyles} from 'theme';
import {GymnastHeading} from './GymnastHeading';
import {ScorePreview} from './ScorePreview';
import {createStyles} from './styles';
import type {MarkEntryViewModel} from './useMarkEntryViewModel';

interface ConfirmationProps {
  slot: RoutineSlot;
  viewModel: MarkEntryViewModel;
}

/** It replaces the keypad and is not a modal, which would take the focus from the hardware keyboard's input. */
export function Confirmation({
  slot,
  viewModel,
}: ConfirmationProps): ReactElement {
  const {t, formatMark} = useTranslation();
  const styles = useStyles(createStyles);
  const {blankFields, drafts, previewScore, storeError, warnings} = viewModel;
  const isSingle = drafts.length === 1;
  return (
    <TapGuard
      role="dialog"
      aria-label={t('markEntry.confirmTitle')}
      style={styles.confirmation}>
      <ScrollArea contentContainerStyle={styles.confirmationBody}>
        <Text variant="overline" tone="accent">
          {t('markEntry.confirmTitle')}
        </Text>
        <GymnastHeading slot={slot} isConfirming />
        <View style={[styles.display, styles.confirmedValues]}>
          {drafts.map(({field, value}) => (
            <View
              key={field}
              accessible
              style={isSingle ? styles.singleValue : styles.listedValue}>
              <Text
                variant={isSingle ? 'title' : 'subtitle'}
                tone="neutral"
                style={styles.valueLabel}>
                {formatField(t, field)}
              </Text>
              <Text
                variant="score"
                isNumeric
                style={
                  isSingle ? styles.singleNumerals : styles.listedNumerals
                }>
                {formatMark(value)}
              </Text>
            </View>
          ))}
        </View>
        {previewScore && <ScorePreview score={previewScore} />}
        {blankFields.length > 0 && (
          <Banner
            message={t('markEntry.blankFields', {
              fields: blankFields.join(', '),
            })}
          />
        )}
      </ScrollArea>
      {storeError ? (
        <Banner
          tone="error"
          title={t('markEntry.notSent')}
          message={storeError}
        />
      ) : (
        warnings.length > 0 && (
          <Banner tone="warning" message={warnings.join('\n')} />
        )
      )}
      <Row align="stretch">
        <Button
          label={t('markEntry.change')}
          onPress={viewModel.closeConfirmation}
        />
        <Button
          variant="primary"
          label={t('common.confirm')}
          onPress={viewModel.confirmDrafts}
          style={styles.confirmButton}
        />
      </Row>
    </TapGuard>
  );
}
