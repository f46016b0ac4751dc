import {useId, type ReactElement, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {IconComponent} from 'components/types';
import {useStyles} from 'theme';
import {Field, type FieldProps} from './index';
import {createStyles} from './styles';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconComponent;
  isDisabled?: boolean;
  onPress: () => void;
  /** The dialog that `onPress` opens. */
  children: ReactNode;
}

/** A field that shows its value and opens a dialog to change it. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  isDisabled,
  onPress,
  children,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const styles = useStyles(createStyles);
  const messageId = useId();
  const text = valueText ?? placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps} messageId={messageId}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        aria-haspopup="dialog"
        aria-describedby={
          fieldProps.error || fieldProps.hint ? messageId : undefined
        }
        isDisabled={isDisabled}
        onPress={openPicker}
        style={[
          styles.box,
          styles.picker,
          Boolean(fieldProps.error) && styles.invalidBox,
        ]}>
        <Text
          tone={valueText ? 'default' : 'secondary'}
          numberOfLines={2}
          style={styles.pickerValue}>
          {text}
        </Text>
        <Icon icon={icon} tone="secondary" />
      </Touchable>
      {children}
    </Field>
  );
}
