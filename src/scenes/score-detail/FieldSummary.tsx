import {formatActor, formatExactTime, joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {NumberTile} from 'components/NumberTile';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {STATUS_APPEARANCES, StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {FieldDetail} from './useScoreDetailViewModel';

/** The device's time is shown only for a mark that was delayed by at least this long. */
const MIN_SHOWN_DELAY_MS = 10_000;

export function FieldSummary({
  field,
  entry: {state, value},
  mark,
  isInPanel,
  isDroppedHigh,
  isDroppedLow,
}: FieldDetail): ReactElement {
  const {t, language, formatMark} = useTranslation();
  const styles = useStyles(createStyles);
  const isCounted = state === 'sent' && !isDroppedHigh && !isDroppedLow;
  const isDelayed =
    mark &&
    Date.parse(mark.serverReceivedAt) - Date.parse(mark.clientCreatedAt) >=
      MIN_SHOWN_DELAY_MS;
  return (
    <Row gap="md" isFlexible>
      <NumberTile
        value={field}
        tone={state === 'empty' ? undefined : STATUS_APPEARANCES[state].tone}
      />
      <Stack gap="none" isFlexible>
        {mark && (
          <Text variant="label">{formatActor(mark.actor, language)}</Text>
        )}
        <Text variant="caption" tone="secondary">
          {joinDetails(
            value === null &&
              t(isInPanel ? 'scoreDetail.noMark' : 'scoreDetail.notInPanel'),
            mark && formatExactTime(mark.serverReceivedAt, language),
            isDelayed &&
              t('scoreDetail.typedAt', {
                time: formatExactTime(mark.clientCreatedAt, language),
              }),
            isDroppedHigh && t('scoreDetail.droppedHigh'),
            isDroppedLow && t('scoreDetail.droppedLow'),
          )}
        </Text>
        {state === 'unlocked' && <StatusPill status="unlocked" />}
      </Stack>
      {value !== null && (
        <Text
          variant="title"
          tone={isCounted ? 'default' : 'secondary'}
          isNumeric
          style={[styles.value, !isCounted && styles.uncountedValue]}>
          {formatMark(value)}
        </Text>
      )}
    </Row>
  );
}
