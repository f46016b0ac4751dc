import LockOpen from 'lucide-react-native/icons/lock-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import type {RoutineSlot} from 'scenes/shared/judging/judgeSchedule';
import {
  useJudging,
  useUnlockRequests,
} from 'scenes/shared/judging/JudgingProvider';
import {UnlockRequestCard} from 'scenes/shared/judging/UnlockRequestCard';
import {useAdoptableQueues} from 'scenes/shared/judging/useAdoptableQueues';

/** The notice with the highest priority. It is below the list, where it moves no row. */
export function ConsoleNotice({
  onOpenSlot,
}: {
  onOpenSlot: (slot: RoutineSlot) => void;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const [request] = useUnlockRequests();
  const unlockedField = useJudging().unlockFields.find(
    ({isOwn, lockCause, state}) => isOwn && state === 'unlocked' && !lockCause,
  );
  const rejectedCount = useAppSelector(
    state =>
      state.profile.marks.filter(({status}) => status === 'rejected').length,
  );
  const isOffline = useAppSelector(
    state => state.session.connectionStatus === 'offline',
  );
  const orphanedCount = useAdoptableQueues().flatMap(({marks}) => marks).length;
  const reviewAction = {
    label: t('console.review'),
    onPress: () => navigation.navigate('MarkQueue'),
  };

  if (request) {
    return (
      <UnlockRequestCard
        key={request.slot.id + request.field}
        request={request}
      />
    );
  }
  if (unlockedField) {
    const {field, slot} = unlockedField;
    return (
      <Banner
        tone="warning"
        icon={LockOpen}
        message={t('console.unlock.notice', {
          field,
          startNo: slot.gymnast.startNo,
        })}
        action={{label: t('console.open'), onPress: () => onOpenSlot(slot)}}
      />
    );
  }
  if (rejectedCount > 0) {
    return (
      <Banner
        tone="error"
        message={t('console.rejectedCount', {count: rejectedCount})}
        action={reviewAction}
      />
    );
  }
  if (orphanedCount > 0) {
    return (
      <Banner
        tone="warning"
        message={t('console.orphanedCount', {count: orphanedCount})}
        action={reviewAction}
      />
    );
  }
  return isOffline ? (
    <Banner icon={WifiOff} message={t('console.offline')} />
  ) : null;
}
