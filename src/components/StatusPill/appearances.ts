import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import Contrast from 'lucide-react-native/icons/contrast';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type {IconComponent} from 'components/types';
import type {StatusTone} from 'theme';

export interface StatusAppearance {
  tone: StatusTone;
  icon: IconComponent;
}

/** The tone and icon of each status in `terms.statuses`, shared by all screens. */
export const STATUS_APPEARANCES = {
  notStarted: {tone: 'neutral', icon: CircleDashed},
  partial: {tone: 'warning', icon: Contrast},
  complete: {tone: 'success', icon: CircleCheck},
  disputed: {tone: 'danger', icon: TriangleAlert},
  underReview: {tone: 'danger', icon: Search},
  guest: {tone: 'neutral', icon: UserRound},
  withdrawn: {tone: 'neutral', icon: UserRoundX},
  didNotStart: {tone: 'neutral', icon: Ban},
  didNotFinish: {tone: 'neutral', icon: Flag},
  zero: {tone: 'neutral', icon: CircleSlash},
  provisional: {tone: 'warning', icon: Clock},
  final: {tone: 'gold', icon: BadgeCheck},
  queued: {tone: 'info', icon: Clock},
  sent: {tone: 'success', icon: CircleCheck},
  unlocked: {tone: 'warning', icon: LockOpen},
  draft: {tone: 'neutral', icon: Pencil},
  live: {tone: 'success', icon: Radio},
  closed: {tone: 'neutral', icon: Lock},
} satisfies Record<string, StatusAppearance>;

export type Status = keyof typeof STATUS_APPEARANCES;
