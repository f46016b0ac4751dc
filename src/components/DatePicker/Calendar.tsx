import {formatMonth, formatWeekday} from '@chalkmark/terms';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {getMonthGrid} from './getMonthGrid';
import {createStyles} from './styles';

interface CalendarProps {
  value: string | null;
  today: string;
  minDate?: string;
  onChange: (date: string) => void;
}

export function Calendar({
  value,
  today,
  minDate,
  onChange,
}: CalendarProps): ReactElement {
  const {t, language, formatDate} = useTranslation();
  const styles = useStyles(createStyles);
  const [month, setMonth] = useState(() =>
    dayjs(value || minDate || today).startOf('month'),
  );
  const weeks = getMonthGrid(month);

  function renderDay(date: string): ReactElement {
    if (!month.isSame(date, 'month')) {
      return <View key={date} style={styles.day} />;
    }
    const isBeforeMinDate = date < (minDate || date);
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatDate(date)}
        aria-checked={date === value}
        aria-current={date === today ? 'date' : undefined}
        isDisabled={isBeforeMinDate}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          date === today && styles.today,
          date === value && styles.selected,
        ]}>
        <Text variant="strong" maxFontSizeMultiplier={1.5}>
          {dayjs(date).date()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          variant="secondary"
          label={t('common.calendar.previousMonth')}
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <Text
          variant="subtitle"
          align="center"
          aria-live="polite"
          style={styles.label}>
          {formatMonth(month, language)}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="secondary"
          label={t('common.calendar.nextMonth')}
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map(date => (
          <Text
            key={date}
            variant="overline"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.label}>
            {formatWeekday(date, language)}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={formatMonth(month, language)}>
        {weeks.map(week => (
          <Row key={week[0]} gap="none">
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
    </View>
  );
}
