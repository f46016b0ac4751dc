import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {PickerField} from 'components/Field/PickerField';
import type {RadioGroupProps} from 'components/RadioGroup';
import type {OptionValue} from 'components/types';
import {useTranslation} from 'i18n';
import {SelectDialog} from './SelectDialog';

export {SelectDialog};

export interface SelectProps<
  Value extends OptionValue,
> extends RadioGroupProps<Value> {
  placeholder?: string;
  isDisabled?: boolean;
}

export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  placeholder,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      {...fieldProps}
      icon={ChevronDown}
      valueText={options.find(option => option.value === value)?.label}
      placeholder={placeholder ?? t('common.select.placeholder')}
      onPress={() => setIsOpen(true)}>
      {isOpen && (
        <SelectDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
