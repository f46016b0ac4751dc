import {intersection, xor} from 'es-toolkit';
import type {ReactElement} from 'react';
import {Chip} from 'components/Chip';
import type {Option, OptionValue} from 'components/types';
import {ChipContainer, type ChipContainerProps} from './ChipContainer';

export interface ChipGroupProps<
  Value extends OptionValue,
> extends ChipContainerProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Selects one option. */
export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...containerProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <ChipContainer role="radiogroup" {...containerProps}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isDisabled={option.isDisabled}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipContainer>
  );
}

export interface MultiChipGroupProps<
  Value extends OptionValue,
> extends ChipContainerProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  /** Receives the selected values in the order of `options`. */
  onChange: (value: Value[]) => void;
}

/** Selects any number of options. */
export function MultiChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...containerProps
}: MultiChipGroupProps<Value>): ReactElement {
  function toggleValue(toggledValue: Value): void {
    const selectedValues = xor(value, [toggledValue]);
    onChange(
      intersection(
        options.map(option => option.value),
        selectedValues,
      ),
    );
  }
  return (
    <ChipContainer role="group" {...containerProps}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isDisabled={option.isDisabled}
          isSelected={value.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </ChipContainer>
  );
}
