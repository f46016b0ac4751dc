import type {AuditEntry} from '@chalkmark/contract';
import {
  formatActor,
  formatAuditAction,
  formatAuditValues,
  formatExactTime,
  joinDetails,
} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';

interface AuditEntryRowProps {
  entry: AuditEntry;
  /** Names the record that changed. Omit it where the screen is about one record. */
  subject?: string;
}

export function AuditEntryRow({
  entry,
  subject,
}: AuditEntryRowProps): ReactElement {
  const {t, language, formatDay} = useTranslation();
  const styles = useStyles(createStyles);
  const {before, after} = formatAuditValues(entry, language);
  return (
    <Row role="article" align="flex-start" gap="md" style={styles.row}>
      <Stack gap="none" style={styles.time}>
        <Text variant="label" align="left" isNumeric>
          {formatExactTime(entry.at, language)}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatDay(entry.at)}
        </Text>
      </Stack>
      <Stack gap="none" isFlexible>
        <Row canWrap gap="none" justify="space-between" style={styles.title}>
          <Text variant="strong" style={styles.shrinking}>
            {joinDetails(
              formatAuditAction(entry.action, language),
              entry.field,
            )}
          </Text>
          <Text variant="strong" tone="gold" style={styles.shrinking}>
            {before ? t('audit.change', {before, after: after || '–'}) : after}
          </Text>
        </Row>
        {subject ? <Text variant="caption">{subject}</Text> : null}
        <Text variant="caption" tone="secondary">
          {joinDetails(
            formatActor(entry.actor, language),
            entry.deviceTime &&
              t('scoreDetail.typedAt', {
                time: formatExactTime(entry.deviceTime, language),
              }),
            entry.reason && t('audit.quotedReason', {reason: entry.reason}),
          )}
        </Text>
      </Stack>
    </Row>
  );
}
