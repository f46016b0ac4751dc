import {useId, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useStyles} from 'theme';
import {createStyles} from './styles';

/** The props that Checkbox and Switch share. */
export interface ToggleProps extends Omit<FieldProps, 'isOptional'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  role: 'checkbox' | 'radio' | 'switch';
  /** The state indicator. */
  children: ReactNode;
}

/** The pressable row of Checkbox, Switch and RadioGroup. */
export function ToggleRow({
  role,
  label,
  isLabelHidden = false,
  hint,
  error,
  style,
  value,
  onChange,
  isDisabled,
  children,
}: ToggleRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const hintId = useId();
  return (
    <Field label={label} isLabelHidden error={error} style={style}>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={value}
        aria-describedby={hint ? hintId : undefined}
        accessibilityHint={hint}
        isDisabled={isDisabled}
        onPress={() => onChange(!value)}
        style={[styles.row, role === 'switch' && styles.reversed]}>
        {children}
        {!isLabelHidden && (
          <View style={styles.labels}>
            <Text variant="strong">{label}</Text>
            {hint ? (
              <Text id={hintId} variant="caption" tone="secondary">
                {hint}
              </Text>
            ) : null}
          </View>
        )}
      </Touchable>
    </Field>
  );
}
