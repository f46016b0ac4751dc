import {usePreventRemove} from '@react-navigation/native';
import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {ConfirmDialog} from 'components/ConfirmDialog';
import {useTranslation} from 'i18n';
import {useDevice} from 'platform/DeviceContext';
import {useSceneNavigation} from 'scenes/routes';
import {formatSlotLabel} from 'scenes/shared/judging/formatJudging';
import type {RoutineSlot} from 'scenes/shared/judging/judgeSchedule';

export interface DiscardGuardHandle {
  isDirty: boolean;
  /** Calls `leave` at once if opening `nextSlotId` loses nothing, and otherwise once the judge agrees. */
  requestLeave(nextSlotId: string | undefined, leave: () => void): void;
}

interface DiscardGuardProps {
  isDirty: boolean;
  slot: RoutineSlot;
  /** Called when the routine stays open, so that its input takes the focus back. */
  onStay: () => void;
  ref?: Ref<DiscardGuardHandle>;
}

/** Prompts before typed marks are lost to the back button, a reload or another routine. */
export function DiscardGuard({
  isDirty,
  slot,
  onStay,
  ref,
}: DiscardGuardProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const {guardAgainstUnload} = useDevice();
  const [request, setRequest] = useState<{leave: () => void} | null>(null);
  // Turning the guard on renders the navigator again, which must not delay the first digit.
  const isGuardActive = useDeferredValue(isDirty) && isDirty;
  usePreventRemove(isGuardActive, ({data}) =>
    setRequest({leave: () => navigation.dispatch(data.action)}),
  );
  useEffect(
    () => (isDirty ? guardAgainstUnload() : undefined),
    [guardAgainstUnload, isDirty],
  );
  useImperativeHandle(
    ref,
    () => ({
      isDirty,
      requestLeave: (nextSlotId, leave) => {
        if (nextSlotId === slot.id) {
          leave();
          onStay();
        } else if (isDirty) {
          setRequest({leave});
        } else {
          leave();
        }
      },
    }),
    [isDirty, onStay, slot.id],
  );
  useEffect(() => {
    if (!request) {
      onStay();
    }
  }, [onStay, request]);
  return (
    request && (
      <ConfirmDialog
        title={t('markEntry.discard.title')}
        message={t('markEntry.discard.message', {
          gymnast: formatSlotLabel(t, slot),
        })}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={() => {
          setRequest(null);
          request.leave();
        }}
        onClose={() => setRequest(null)}
      />
    )
  );
}
