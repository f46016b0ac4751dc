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
import {useStyles, useTheme} from 'theme';
import {GymnastHeading} from './GymnastHeading';
import {ScorePreview} from './ScorePreview';
import {createStyles} from './styles';
import type {MarkEntryViewModel} from './useMarkEntryViewModel';

const MAX_SHORT_LIST_LENGTH = 3;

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
  const {isLandscapePhone} = useTheme();
  const styles = useStyles(createStyles);
  const {blankFields, drafts, previewScore, storeError, warnings} = viewModel;
  const isSingle = drafts.length === 1;
  const isLongList = drafts.length > MAX_SHORT_LIST_LENGTH;
  const isGrid = isLongList && isLandscapePhone;
  const listedValue = isGrid ? styles.gridValue : styles.listedValue;
  const listedNumerals = isLongList
    ? styles.longListNumerals
    : styles.shortListNumerals;
  const notes = (
    <>
      {previewScore && <ScorePreview score={previewScore} />}
      {blankFields.length > 0 && (
        <Banner
          message={t('markEntry.blankFields', {
            fields: blankFields.join(', '),
          })}
        />
      )}
    </>
  );
  return (
    <TapGuard
      role="dialog"
      aria-label={t('markEntry.confirmTitle')}
      style={styles.confirmation}>
      <ScrollArea contentContainerStyle={styles.confirmationBody}>
        <View style={styles.confirmationHeading}>
          <Text variant="overline" tone="accent">
            {t('markEntry.confirmTitle')}
          </Text>
          <GymnastHeading slot={slot} isConfirming />
          {isLandscapePhone && notes}
        </View>
        <View
          style={[
            styles.display,
            styles.confirmedValues,
            isGrid && styles.valueGrid,
          ]}>
          {drafts.map(({field, value}) => (
            <View
              key={field}
              accessible
              style={isSingle ? styles.singleValue : listedValue}>
              <Text
                variant={isSingle ? 'title' : 'subtitle'}
                tone="neutral"
                style={styles.valueLabel}>
                {isGrid ? field : formatField(t, field)}
              </Text>
              <Text
                variant="score"
                isNumeric
                style={isSingle ? styles.singleNumerals : listedNumerals}>
                {formatMark(value)}
              </Text>
            </View>
          ))}
        </View>
        {!isLandscapePhone && notes}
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
      <Row align="stretch" canWrap>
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
