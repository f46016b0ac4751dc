import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const BANNER_APPEARANCES = {
  info: {statusTone: 'info', defaultIcon: Info},
  success: {statusTone: 'success', defaultIcon: CircleCheck},
  warning: {statusTone: 'warning', defaultIcon: TriangleAlert},
  error: {statusTone: 'danger', defaultIcon: CircleAlert},
} as const;

export type BannerTone = keyof typeof BANNER_APPEARANCES;
