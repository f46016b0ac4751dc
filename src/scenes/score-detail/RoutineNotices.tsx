import {joinDetails} from '@chalkmark/terms';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import type {ScoreDetailViewModel} from './useScoreDetailViewModel';

/** Shows an open dispute and a zero or did-not-start outcome, each with the way to end it. */
export function RoutineNotices({
  viewModel: {routine, disputeReason: reason, isAdmin, canCorrect, setDraft},
}: {
  viewModel: ScoreDetailViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const undoAction = {
    label: t('scoreDetail.undo'),
    onPress: () => setDraft({kind: 'judged'}),
  };
  return (
    <>
      {routine?.status === 'disputed' && (
        <Card tone="danger" padding="lg" gap="sm">
          <Text variant="strong" tone="danger" headingLevel={2}>
            {joinDetails(
              t('scoreDetail.disputed.title'),
              reason && t('audit.quotedReason', {reason}),
            )}
          </Text>
          <Text variant="caption" tone="neutral">
            {t(`scoreDetail.disputed.${isAdmin ? 'admin' : 'panelHead'}`)}
          </Text>
          {isAdmin && canCorrect && (
            <Row canWrap>
              {(['upheld', 'rejected'] as const).map(kind => (
                <Button
                  key={kind}
                  isCompact
                  label={t(`scoreDetail.dialogs.${kind}.title`)}
                  onPress={() => setDraft({kind})}
                />
              ))}
            </Row>
          )}
        </Card>
      )}
      {routine && routine.outcome !== 'judged' && (
        <Banner
          tone="warning"
          message={t(`scoreDetail.outcomes.${routine.outcome}`)}
          action={canCorrect ? undoAction : undefined}
        />
      )}
    </>
  );
}
