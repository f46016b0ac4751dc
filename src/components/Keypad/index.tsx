import Delete from 'lucide-react-native/icons/delete';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {IconComponent} from 'components/types';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export {HardwareKeyboardInput} from './HardwareKeyboardInput';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof KEY_ROWS)[number][number];

export interface KeypadAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

interface KeypadProps {
  /** Keep its identity stable, so that a key press does not render the keys again. */
  onKeyPress: (key: KeypadKey) => void;
  /** The keys of the right column, from top to bottom. */
  actions: readonly KeypadAction[];
}

const NumberKeys = memo(function NumberKeyGrid({
  onKeyPress,
}: Pick<KeypadProps, 'onKeyPress'>): ReactElement {
  const {t, decimalSeparator} = useTranslation();
  const styles = useStyles(createStyles);
  const names: Partial<Record<KeypadKey, string>> = {
    '.': t('markEntry.keypad.decimalSeparator'),
    backspace: t('markEntry.keypad.backspace'),
  };
  return (
    <View style={styles.numberKeys}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={names[key] ?? key}
              onPress={() => onKeyPress(key)}
              style={styles.key}>
              {key === 'backspace' ? (
                <Icon icon={Delete} size={28} />
              ) : (
                <Text variant="display" selectable={false} style={styles.digit}>
                  {key === '.' ? decimalSeparator : key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

/** A numeric keypad that fills its parent. */
export function Keypad({onKeyPress, actions}: KeypadProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View
      role="group"
      aria-label={t('markEntry.keypad.label')}
      style={styles.keypad}>
      <NumberKeys onKeyPress={onKeyPress} />
      <View style={styles.actionKeys}>
        {actions.map(({label, icon, onPress, isPrimary, isDisabled}) => (
          <Touchable
            key={label}
            aria-label={label}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            hoverStyle={isPrimary ? styles.hoveredPrimaryKey : undefined}
            style={[styles.key, isPrimary && styles.primaryKey]}>
            <Icon icon={icon} size={24} />
            <Text
              variant="label"
              align="center"
              selectable={false}
              maxFontSizeMultiplier={1.2}
              style={styles.actionLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
