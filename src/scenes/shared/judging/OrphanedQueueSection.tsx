import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {useTranslation} from 'i18n';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useOrphanedQueues} from 'scenes/shared/queries/useOrphanedQueues';
import {useClient} from 'services/ClientProvider';
import type {OrphanedQueue} from 'services/MarkQueue';
import {StoredMarkCard} from './StoredMarkCard';

type QueueAction = 'adopt' | 'discardAll';

interface OrphanedQueueSectionProps {
  queue: OrphanedQueue;
  title: string;
  canAdopt?: boolean;
}

/** The marks that one pass left on this device. */
export function OrphanedQueueSection({
  queue,
  title,
  canAdopt = false,
}: OrphanedQueueSectionProps): ReactElement {
  const {t, formatDate} = useTranslation();
  const {markQueue} = useClient();
  const {refetch} = useOrphanedQueues();
  const [action, setAction] = useState<QueueAction | null>(null);
  const {marks, profileKey} = queue;
  const mutation = useMutation({
    mutationFn: () =>
      action === 'adopt'
        ? markQueue.adoptOrphanedQueue(profileKey)
        : markQueue.discardOrphanedQueue(profileKey),
    onSuccess: () => refetch(),
  });
  const errorMessage = useErrorMessage(mutation.error);
  return (
    <Section
      title={title}
      description={marks[0] && formatDate(marks[0].clientCreatedAt)}>
      {marks.map(mark => (
        <StoredMarkCard key={mark.id} mark={mark} />
      ))}
      <Row justify="flex-end" canWrap>
        <Button
          isCompact
          variant="danger"
          label={t('markQueue.discardAll.action')}
          onPress={() => setAction('discardAll')}
        />
        {canAdopt && (
          <Button
            isCompact
            variant="primary"
            label={t('markQueue.adopt.action')}
            onPress={() => setAction('adopt')}
          />
        )}
      </Row>
      {action && (
        <ConfirmDialog
          title={t(`markQueue.${action}.title`, {count: marks.length})}
          message={t(`markQueue.${action}.message`)}
          confirmLabel={t(`markQueue.${action}.action`)}
          isDestructive={action === 'discardAll'}
          isLoading={mutation.isPending}
          error={errorMessage}
          onConfirm={() => mutation.mutate()}
          onClose={() => {
            setAction(null);
            mutation.reset();
          }}
        />
      )}
    </Section>
  );
}
