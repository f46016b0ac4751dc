import {PLAIN_DATE_FORMAT} from '@chalkmark/terms';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState, type ReactElement} from 'react';
import {Dialog} from 'components/Dialog';
import type {FieldProps} from 'components/Field';
import {PickerField} from 'components/Field/PickerField';
import {useTranslation} from 'i18n';
import {Calendar} from './Calendar';

/** All dates are plain 'YYYY-MM-DD' strings. */
export interface DatePickerProps extends FieldProps {
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
}

export function DatePicker({
  value,
  onChange,
  minDate,
  ...fieldProps
}: DatePickerProps): ReactElement {
  const {t, formatDate} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <PickerField
      {...fieldProps}
      icon={CalendarDays}
      valueText={value ? formatDate(value) : undefined}
      placeholder={t('common.calendar.placeholder')}
      onPress={() => setIsOpen(true)}>
      {isOpen && (
        <Dialog
          title={fieldProps.label}
          width="narrow"
          onClose={() => setIsOpen(false)}>
          <Calendar
            value={value}
            today={dayjs().format(PLAIN_DATE_FORMAT)}
            minDate={minDate}
            onChange={selectDate}
          />
        </Dialog>
      )}
    </PickerField>
  );
}
