import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {OrphanedQueueSection} from 'scenes/shared/judging/OrphanedQueueSection';
import {QueryFallback} from 'scenes/shared/queries/QueryFallback';
import {useOrphanedMarksViewModel} from './useOrphanedMarksViewModel';

export function OrphanedMarksScene(): ReactElement {
  const {t} = useTranslation();
  const {query, goBack} = useOrphanedMarksViewModel();
  const queues = query.data;
  return (
    <Screen
      width="form"
      header={<Header title={t('markQueue.title')} onBack={goBack} />}>
      {!queues && <QueryFallback query={query} />}
      {queues?.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('markQueue.empty.title')}
          message={t('markQueue.empty.message')}
        />
      )}
      {Boolean(queues?.length) && (
        <Banner tone="warning" message={t('markQueue.signedOut')} />
      )}
      {queues?.map(queue => (
        <OrphanedQueueSection
          key={queue.profileKey}
          queue={queue}
          title={t('markQueue.markCount', {count: queue.marks.length})}
        />
      ))}
    </Screen>
  );
}
