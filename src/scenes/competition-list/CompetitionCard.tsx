import type {CompetitionSummary} from '@chalkmark/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import type {IconComponent} from 'components/types';
import {useTranslation} from 'i18n';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

function Detail({
  icon,
  text,
}: {
  icon: IconComponent;
  text: string;
}): ReactElement {
  const {sizes} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.detail}>
      <Icon icon={icon} tone="secondary" size={sizes.iconSmall} />
      <Text variant="caption" tone="neutral" style={styles.detail}>
        {text}
      </Text>
    </Row>
  );
}

export function CompetitionCard({
  competition,
  onPress,
}: {
  competition: CompetitionSummary;
  onPress(): void;
}): ReactElement {
  const {t, formatDateRange} = useTranslation();
  const styles = useStyles(createStyles);
  const {name, venue, status, startDate, endDate, gymnastCount} = competition;
  return (
    <Card
      variant={status === 'live' ? 'accent' : 'default'}
      gap="sm"
      onPress={onPress}>
      <Row canWrap align="flex-start">
        <Text variant="subtitle" style={styles.name}>
          {name}
        </Text>
        <StatusPill status={status} />
      </Row>
      <Row canWrap style={styles.details}>
        <Detail
          icon={CalendarDays}
          text={formatDateRange(startDate, endDate)}
        />
        <Detail
          icon={Users}
          text={t('common.gymnastCount', {count: gymnastCount})}
        />
        {venue !== '' && <Detail icon={MapPin} text={venue} />}
      </Row>
    </Card>
  );
}
