import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {STATUS_APPEARANCES, type StatusAppearance} from 'components/StatusPill';
import type {Translate} from 'i18n';
import type {FieldView, JudgeStatus} from './routineView';

type StatusDescription = StatusAppearance & {label: string};

/** Returns the props of a StatusPill. */
export function describeStatus(
  t: Translate,
  status: JudgeStatus,
): StatusDescription {
  switch (status) {
    case 'rejected':
      return {
        tone: 'danger',
        icon: TriangleAlert,
        label: t('markQueue.needsAttention'),
      };
    case 'unlockRequested':
      return {
        tone: 'warning',
        icon: Hourglass,
        label: t('console.unlock.requested'),
      };
    case 'unlockDenied':
      return {tone: 'success', icon: Lock, label: t('console.unlock.denied')};
    default:
      return {
        ...STATUS_APPEARANCES[status],
        label: t(`terms.statuses.${status}`),
      };
  }
}

export function describeFieldState(
  t: Translate,
  {state}: FieldView,
): StatusDescription {
  return state === 'empty'
    ? {...STATUS_APPEARANCES.notStarted, label: t('markEntry.notSent')}
    : describeStatus(t, state);
}
