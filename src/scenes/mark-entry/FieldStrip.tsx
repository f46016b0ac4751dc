import type {Field} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {describeFieldState} from 'scenes/shared/judging/judgeStatus';
import type {FieldView} from 'scenes/shared/judging/routineView';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';
import type {Draft} from './useDrafts';

interface FieldCellProps {
  fieldView: FieldView;
  draftValue: number | undefined;
  isActive: boolean;
  onSelect: (field: Field) => void;
}

const FieldCell = memo(function FieldCellButton({
  fieldView,
  draftValue,
  isActive,
  onSelect,
}: FieldCellProps): ReactElement {
  const {t, formatMark} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {field, isOwn} = fieldView;
  const state = draftValue === undefined ? fieldView.state : 'empty';
  const {tone, icon, label} = describeFieldState(t, {...fieldView, state});
  const value = draftValue ?? fieldView.value;
  const valueText = value === null ? undefined : formatMark(value);
  return (
    <Touchable
      aria-label={joinDetails(field, valueText, label)}
      aria-current={isActive}
      isDisabled={!isOwn}
      disabledStyle={styles.otherCell}
      onPress={() => onSelect(field)}
      style={[
        styles.cell,
        state !== 'empty' && {backgroundColor: colors.status[tone].fill},
        isActive && styles.activeCell,
      ]}>
      <View style={styles.cellLabel}>
        <Text variant="overline" tone={tone} maxFontSizeMultiplier={1.2}>
          {field}
        </Text>
        {state !== 'empty' && Boolean(valueText) && (
          <Icon icon={icon} tone={tone} size={11} />
        )}
      </View>
      {valueText ? (
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {valueText}
        </Text>
      ) : (
        <Icon icon={icon} tone={tone} size={19} />
      )}
    </Touchable>
  );
});

interface FieldStripProps {
  fields: readonly FieldView[];
  drafts: readonly Draft[];
  activeField: Field | undefined;
  onSelect: (field: Field) => void;
}

/** Shows who on the panel has sent. Only the pass's own fields can be selected. */
export function FieldStrip({
  fields,
  drafts,
  activeField,
  onSelect,
}: FieldStripProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Row
      role="group"
      aria-label={t('markEntry.panel')}
      gap="xs"
      align="stretch">
      {fields.map(fieldView => (
        <FieldCell
          key={fieldView.field}
          fieldView={fieldView}
          draftValue={
            drafts.find(({field}) => field === fieldView.field)?.value
          }
          isActive={fieldView.field === activeField}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
}
