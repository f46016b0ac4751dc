import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import type {QueuedMark} from 'data/redux/storedProfile';
import {useTranslation} from 'i18n';
import {formatGymnastName} from 'scenes/shared/formatting/formatGymnast';
import {OrphanedQueueSection} from 'scenes/shared/judging/OrphanedQueueSection';
import {StoredMarkCard} from 'scenes/shared/judging/StoredMarkCard';
import {LiveHeader} from 'scenes/shared/navigation/LiveHeader';
import {canEditMark} from 'services/MarkQueue';
import {
  useMarkQueueViewModel,
  type MarkQueueViewModel,
} from './useMarkQueueViewModel';

function OwnMarkCard({
  mark,
  viewModel,
}: {
  mark: QueuedMark;
  viewModel: MarkQueueViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const setup = viewModel.findSetup(mark);
  const buttons =
    mark.status === 'rejected' ? (
      <>
        <Button
          isCompact
          variant="danger"
          label={t('common.discard.confirm')}
          onPress={() => viewModel.requestDiscard(mark)}
        />
        <Button
          isCompact
          label={t('markQueue.sendAgain')}
          onPress={() => viewModel.resendMark(mark)}
        />
      </>
    ) : (
      <Button
        isCompact
        label={t('common.edit')}
        onPress={() => viewModel.editMark(mark)}
      />
    );
  return (
    <StoredMarkCard
      mark={mark}
      {...(setup && {
        gymnastName: formatGymnastName(t, setup.gymnast),
        hasSeveralAttempts: setup.panel.attemptCount > 1,
      })}>
      {canEditMark(mark) && buttons}
    </StoredMarkCard>
  );
}

export function MarkQueueScene(): ReactElement {
  const {t, formatMark} = useTranslation();
  const viewModel = useMarkQueueViewModel();
  const {adoptableQueues, markToDiscard, queuedMarks, rejectedMarks} =
    viewModel;
  const isEmpty =
    rejectedMarks.length + queuedMarks.length + adoptableQueues.length === 0;
  return (
    <Screen
      width="form"
      header={
        <LiveHeader title={t('markQueue.title')} hasStaleBanner={false} />
      }>
      {isEmpty && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('markQueue.empty.title')}
          message={t('markQueue.empty.message')}
        />
      )}
      {rejectedMarks.length > 0 && (
        <Section
          title={t('markQueue.needsAttention')}
          description={t('markQueue.rejectedHint')}>
          {rejectedMarks.map(mark => (
            <OwnMarkCard key={mark.id} mark={mark} viewModel={viewModel} />
          ))}
        </Section>
      )}
      {queuedMarks.length > 0 && (
        <Section
          title={t('markQueue.markCount', {count: queuedMarks.length})}
          description={t('markQueue.queuedHint')}>
          {queuedMarks.map(mark => (
            <OwnMarkCard key={mark.id} mark={mark} viewModel={viewModel} />
          ))}
        </Section>
      )}
      {adoptableQueues.map(queue => (
        <OrphanedQueueSection
          key={queue.profileKey}
          queue={queue}
          title={t('markQueue.otherPass')}
          canAdopt
        />
      ))}
      {markToDiscard && (
        <ConfirmDialog
          title={t('markQueue.discard.title', {
            field: markToDiscard.field,
            value: formatMark(markToDiscard.value),
            startNo: markToDiscard.startNo,
          })}
          message={t('markQueue.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={viewModel.confirmDiscard}
          onClose={viewModel.cancelDiscard}
        />
      )}
    </Screen>
  );
}
