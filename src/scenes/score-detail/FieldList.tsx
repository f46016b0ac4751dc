import type {RoutineKey} from '@chalkmark/scoring';
import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {UnlockRequestButtons} from 'scenes/shared/corrections/UnlockRequestButtons';
import {useStyles} from 'theme';
import {FieldActions} from './FieldActions';
import {FieldSummary} from './FieldSummary';
import {createStyles} from './styles';
import type {ScoreDetailViewModel} from './useScoreDetailViewModel';

interface FieldListProps {
  viewModel: ScoreDetailViewModel;
  routineKey: RoutineKey;
}

export function FieldList({
  viewModel,
  routineKey,
}: FieldListProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {fields, routine, isAdmin, canCorrect, setDraft} = viewModel;
  const hasActions = canCorrect && (!routine || routine.outcome === 'judged');
  return (
    <Card
      role="region"
      aria-label={t('scoreDetail.marks')}
      padding="none"
      gap="none">
      {fields.map((detail, index) => {
        const {field, entry, unlockReason: reason} = detail;
        return (
          <Stack
            key={field}
            role="group"
            aria-label={field}
            gap="sm"
            style={[styles.field, index > 0 && styles.dividedField]}>
            <Row>
              <FieldSummary {...detail} />
              {hasActions && detail.isInPanel && (
                <FieldActions
                  field={field}
                  entry={entry}
                  isAdmin={isAdmin}
                  onCorrect={setDraft}
                />
              )}
            </Row>
            {hasActions && entry.unlockRequest === 'open' && (
              <Row canWrap justify="flex-end">
                <Text variant="label" tone="warning" style={styles.noticeText}>
                  {joinDetails(
                    t('scoreDetail.unlockRequested', {field}),
                    reason && t('audit.quotedReason', {reason}),
                  )}
                </Text>
                <UnlockRequestButtons
                  routineKey={routineKey}
                  field={field}
                  entry={entry}
                  onCorrect={setDraft}
                />
              </Row>
            )}
          </Stack>
        );
      })}
    </Card>
  );
}
