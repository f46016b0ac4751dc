import type {Score} from '@chalkmark/scoring';
import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';

const SCORE_PARTS = ['eDeduction', 'eScore', 'total'] as const;

export function ScorePreview({score}: {score: Score}): ReactElement {
  const {t, formatScore} = useTranslation();
  return (
    <Card role="group" aria-label={t('markEntry.preview')} padding="md">
      <Row justify="space-around" canWrap>
        {SCORE_PARTS.map(part => {
          const value = score[part];
          return (
            value !== null && (
              <Stack key={part} gap="none" align="center">
                <Text variant="caption" tone="secondary">
                  {t(`terms.columns.${part}`)}
                </Text>
                <Text
                  variant="title"
                  tone={part === 'total' ? 'gold' : 'default'}
                  isNumeric>
                  {formatScore(value)}
                </Text>
              </Stack>
            )
          );
        })}
      </Row>
    </Card>
  );
}
