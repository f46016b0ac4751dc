import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field, type FieldProps} from 'components/Field';
import {Stack} from 'components/Stack';
import {ToggleRow} from 'components/ToggleRow';
import type {Option, OptionValue} from 'components/types';
import {useStyles} from 'theme';
import {createStyles} from './styles';

export interface RadioGroupProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Field {...fieldProps}>
      <Stack role="radiogroup" aria-label={fieldProps.label} gap="xs">
        {options.map(option => (
          <ToggleRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            hint={option.hint}
            isDisabled={option.isDisabled}
            value={option.value === value}
            onChange={() => onChange(option.value)}>
            <View
              style={[styles.circle, option.value === value && styles.checked]}
            />
          </ToggleRow>
        ))}
      </Stack>
    </Field>
  );
}
