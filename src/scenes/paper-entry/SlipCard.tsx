import {joinDetails} from '@chalkmark/terms';
import CircleX from 'lucide-react-native/icons/circle-x';
import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {ListRow} from 'components/ListRow';
import {Row} from 'components/Row';
import {StatusPill} from 'components/StatusPill';
import {Text} from 'components/Text';
import {isTranslationKey, useTranslation} from 'i18n';
import {formatRoutineLabel} from 'scenes/shared/formatting/formatRoutine';
import {useOpenScoreDetail} from 'scenes/shared/navigation/useOpenScoreDetail';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useStyles} from 'theme';
import {createStyles} from './styles';
import type {ListedSlip} from './usePaperEntryViewModel';

interface SlipCardProps {
  slip: ListedSlip;
  onReview: () => void;
  onDiscard: () => void;
}

export function SlipCard({
  slip,
  onReview,
  onDiscard,
}: SlipCardProps): ReactElement {
  const {t, formatMark} = useTranslation();
  const styles = useStyles(createStyles);
  const openScoreDetail = useOpenScoreDetail();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const title = formatRoutineLabel(t, useProgram(), slip);
  const marksText = joinDetails(
    ...slip.marks.map(({field, value}) => `${field}\u00a0${formatMark(value)}`),
  );
  if (slip.errorCode === null) {
    return (
      <ListRow
        title={title}
        subtitle={marksText}
        trailing={
          slip.isSaved ? (
            <StatusPill status="sent" label={t('paperEntry.saved')} />
          ) : (
            <StatusPill status="queued" />
          )
        }
        onPress={() => openScoreDetail(slip)}
      />
    );
  }
  // The usual sentence for ALREADY_SUBMITTED refers the reader to the administrator.
  const errorKey =
    slip.errorCode === 'ALREADY_SUBMITTED'
      ? 'paperEntry.conflict'
      : `errors.${slip.errorCode}`;
  return (
    <Card role="alert" tone="danger" padding="md" gap="xs">
      <Row canWrap>
        <Text variant="strong" style={styles.slipText}>
          {title}
        </Text>
        <StatusPill
          tone="danger"
          icon={CircleX}
          label={t('paperEntry.notSaved')}
        />
      </Row>
      <Text variant="caption" tone="secondary">
        {marksText}
      </Text>
      <Text variant="caption" tone="danger">
        {t(isTranslationKey(errorKey) ? errorKey : 'errors.INTERNAL_ERROR')}
      </Text>
      <Row canWrap justify="flex-end">
        <Button
          isCompact
          variant="ghost"
          label={t('paperEntry.discard.action')}
          onPress={() => setIsDiscarding(true)}
        />
        <Button isCompact label={t('paperEntry.review')} onPress={onReview} />
      </Row>
      {isDiscarding && (
        <ConfirmDialog
          isDestructive
          title={t('paperEntry.discard.title')}
          subtitle={title}
          message={t('paperEntry.discard.message')}
          confirmLabel={t('paperEntry.discard.action')}
          onConfirm={onDiscard}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
