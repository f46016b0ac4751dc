import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ErrorBanner} from 'components/ErrorBanner';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {TapGuard} from 'components/TapGuard';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {formatSlotLabel} from './formatJudging';
import type {SlotField} from './JudgingProvider';
import {useUnlockMutation} from './useUnlockMutation';

export function UnlockRequestCard({
  request,
}: {
  request: SlotField;
}): ReactElement {
  const {t, formatMark} = useTranslation();
  const {mutate, isPending, variables, error} = useUnlockMutation(request);
  const errorMessage = useErrorMessage(error);
  const title = t('console.unlock.requestTitle', {field: request.field});
  return (
    <TapGuard role="group" aria-label={title}>
      <Card tone="warning" padding="md" gap="sm">
        <Row>
          <Stack gap="none" isFlexible>
            <Text variant="strong" tone="warning">
              {title}
            </Text>
            <Text variant="caption">{formatSlotLabel(t, request.slot)}</Text>
          </Stack>
          {request.value !== null && (
            <Text variant="title" isNumeric>
              {formatMark(request.value)}
            </Text>
          )}
        </Row>
        <ErrorBanner message={errorMessage} />
        <Row justify="flex-end" canWrap>
          {(['denyUnlockRequest', 'unlockField'] as const).map(routeName => (
            <Button
              key={routeName}
              isCompact
              label={t(
                routeName === 'unlockField'
                  ? 'console.unlock.grant'
                  : 'console.unlock.deny',
              )}
              isLoading={isPending && variables === routeName}
              isDisabled={isPending && variables !== routeName}
              onPress={() => mutate(routeName)}
            />
          ))}
        </Row>
      </Card>
    </TapGuard>
  );
}
