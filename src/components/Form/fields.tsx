import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {Checkbox} from 'components/Checkbox';
import {
  ChipGroup,
  MultiChipGroup,
  type ChipGroupProps,
  type MultiChipGroupProps,
} from 'components/ChipGroup';
import {DatePicker, type DatePickerProps} from 'components/DatePicker';
import {NumberField, type NumberFieldProps} from 'components/NumberField';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from 'components/SegmentedControl';
import {Select, type SelectProps} from 'components/Select';
import {Stepper, type StepperProps} from 'components/Stepper';
import {TextField, type TextFieldProps} from 'components/TextField';
import type {ToggleProps} from 'components/ToggleRow';
import type {OptionValue} from 'components/types';

/** The props of an input whose value and error come from the form field `name`. */
type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'error' | 'onBlur' | 'onChange' | 'ref' | 'value'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...props}
      ref={field.ref}
      onBlur={field.onBlur}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <NumberField
      {...props}
      ref={field.ref}
      onBlur={field.onBlur}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<SelectProps<OptionValue>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <Select
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipGroupProps<OptionValue>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <ChipGroup
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormMultiChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<MultiChipGroupProps<OptionValue>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <MultiChipGroup
      {...props}
      value={field.value ?? []}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<
  SegmentedControlProps<OptionValue>,
  Values,
  Output
>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <SegmentedControl
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ToggleProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <Checkbox
      {...props}
      value={field.value ?? false}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<StepperProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <Stepper
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormDatePicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DatePickerProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <DatePicker
      {...props}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
