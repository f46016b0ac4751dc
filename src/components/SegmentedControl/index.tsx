import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Option, OptionValue} from 'components/types';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

export interface SegmentedControlProps<
  Value extends OptionValue,
> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Use `tablist` when the segments switch the content below them. */
  role?: 'radiogroup' | 'tablist';
}

export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  role = 'radiogroup',
  ...fieldProps
}: SegmentedControlProps<Value>): ReactElement {
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  const isTabList = role === 'tablist';
  return (
    <Field isLabelHidden={isTabList} {...fieldProps}>
      <View role={role} aria-label={fieldProps.label} style={styles.track}>
        {options.map(option => {
          const isSelected = option.value === value;
          const tone = isSelected ? 'default' : 'secondary';
          return (
            <Touchable
              key={String(option.value)}
              role={isTabList ? 'tab' : 'radio'}
              aria-label={option.label}
              aria-selected={isTabList ? isSelected : undefined}
              aria-checked={isTabList ? undefined : isSelected}
              isDisabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon icon={option.icon} tone={tone} size={sizes.iconSmall} />
              )}
              <Text
                variant="label"
                tone={tone}
                align="center"
                style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
