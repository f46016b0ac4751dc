import {useState, type ReactElement, type ReactNode} from 'react';
import {Dialog} from 'components/Dialog';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {
  STATUS_APPEARANCES,
  StatusPill,
  type StatusAppearance,
} from 'components/StatusPill';
import {Touchable} from 'components/Touchable';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {useAppSelector} from 'data/redux/store';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {LiveHeader} from 'scenes/shared/navigation/LiveHeader';
import {formatRotation} from './formatJudging';
import type {JudgeRotation} from './judgeSchedule';
import {describeStatus} from './judgeStatus';
import {useJudging, useUnlockRequests} from './JudgingProvider';
import {UnlockRequestCard} from './UnlockRequestCard';
import {
  useMarkAnnouncements,
  useUnlockAnnouncements,
} from './useJudgeAnnouncements';

interface CountButtonProps {
  count: number;
  label: string;
  appearance: StatusAppearance;
  onPress: () => void;
}

function CountButton({
  count,
  label,
  appearance,
  onPress,
}: CountButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Stack isFlexible justify="center">
        <StatusPill {...appearance} label={String(count)} />
      </Stack>
    </Touchable>
  );
}

interface JudgeHeaderProps {
  rotation: JudgeRotation | undefined;
  actions?: ReactNode;
}

/** Reports the connection, the mark queue and unlock requests at a constant height, so that the content below never moves. */
export function JudgeHeader({
  rotation,
  actions,
}: JudgeHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const {apparatusName, schedule} = useJudging();
  const marks = useAppSelector(selectStoredMarks);
  const requests = useUnlockRequests();
  const [isShowingRequests, setIsShowingRequests] = useState(false);
  useMarkAnnouncements();
  useUnlockAnnouncements();
  if (isShowingRequests && requests.length === 0) {
    setIsShowingRequests(false);
  }
  const queueAppearance = describeStatus(
    t,
    marks.some(({status}) => status === 'rejected') ? 'rejected' : 'queued',
  );
  const requestsLabel = t('console.unlock.requestCount', {
    count: requests.length,
  });
  return (
    <>
      <LiveHeader
        title={apparatusName}
        subtitle={
          rotation && formatRotation(t, rotation, schedule.rotations.length)
        }
        hasStaleBanner={false}
        actions={
          <Row gap="xs">
            {requests.length > 0 && (
              <CountButton
                count={requests.length}
                label={requestsLabel}
                appearance={STATUS_APPEARANCES.unlocked}
                onPress={() => setIsShowingRequests(true)}
              />
            )}
            <CountButton
              count={marks.length}
              label={t('markQueue.markCount', {count: marks.length})}
              appearance={
                marks.length > 0
                  ? queueAppearance
                  : {...queueAppearance, tone: 'neutral'}
              }
              onPress={() => navigation.navigate('MarkQueue')}
            />
            {actions}
          </Row>
        }
      />
      {isShowingRequests && (
        <Dialog
          title={requestsLabel}
          onClose={() => setIsShowingRequests(false)}>
          {requests.map(request => (
            <UnlockRequestCard
              key={request.slot.id + request.field}
              request={request}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
