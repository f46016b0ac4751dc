import {joinDetails} from '@chalkmark/terms';
import type {ReactElement, ReactNode} from 'react';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import type {QueuedMark} from 'data/redux/storedProfile';
import {useTranslation} from 'i18n';
import {formatRejection} from './formatJudging';
import {describeStatus} from './judgeStatus';

interface StoredMarkCardProps {
  mark: QueuedMark;
  gymnastName?: string;
  hasSeveralAttempts?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

/** A mark that the server does not have, large enough to read out. */
export function StoredMarkCard({
  mark,
  gymnastName,
  hasSeveralAttempts = mark.attempt > 1,
  children,
}: StoredMarkCardProps): ReactElement {
  const {t, formatMark, formatTime} = useTranslation();
  const isRejected = mark.status === 'rejected';
  const status = describeStatus(t, isRejected ? 'rejected' : 'queued');
  return (
    <Card
      role="group"
      aria-label={t('markQueue.markLabel', {
        field: mark.field,
        startNo: mark.startNo,
      })}
      tone={status.tone}
      gap="xs">
      <Row>
        <Stack isFlexible>
          <Text variant="label" tone="secondary">
            {joinDetails(
              mark.apparatusName,
              hasSeveralAttempts &&
                t('console.attempt', {number: mark.attempt}),
              formatTime(mark.clientCreatedAt),
            )}
          </Text>
        </Stack>
        <StatusPill {...status} />
      </Row>
      <Row justify="space-between" align="baseline" canWrap>
        <Row align="baseline">
          <Text variant="subtitle" tone="secondary">
            {t('terms.columns.startNumberShort')}
          </Text>
          <Text variant="display" tone="gold">
            {mark.startNo}
          </Text>
        </Row>
        <Row align="baseline">
          <Text variant="title" tone="neutral">
            {mark.field}
          </Text>
          <Text variant="display" isNumeric>
            {formatMark(mark.value)}
          </Text>
        </Row>
      </Row>
      {gymnastName ? <Text variant="strong">{gymnastName}</Text> : null}
      {(isRejected || children) && (
        <Stack gap="sm">
          {isRejected && (
            <Text variant="label" tone="danger">
              {formatRejection(t, mark)}
            </Text>
          )}
          {children && (
            <Row justify="flex-end" canWrap>
              {children}
            </Row>
          )}
        </Stack>
      )}
    </Card>
  );
}
