import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  BANNER_APPEARANCES,
  type BannerTone,
} from 'components/Banner/appearances';
import {Icon} from 'components/Icon';
import {LiveRegion} from 'components/LiveRegion';
import {SlideIn} from 'components/SlideIn';
import {Text} from 'components/Text';
import {useStyles} from 'theme';
import {createStyles} from './styles';

const MIN_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 70;

interface Toast {
  id: number;
  message: string;
  tone: BannerTone;
}

interface ToastController {
  /** Replaces the current toast. `tone` defaults to `success`. */
  showToast: (message: string, tone?: BannerTone) => void;
}

const ToastContext = createContext<ToastController | null>(null);

function ToastMessage({message, tone}: Toast): ReactElement {
  const styles = useStyles(createStyles);
  const {statusTone, defaultIcon} = BANNER_APPEARANCES[tone];
  return (
    <SlideIn offset={-16} style={styles.toast}>
      <Icon icon={defaultIcon} tone={statusTone} />
      <Text variant="strong" style={styles.message}>
        {message}
      </Text>
    </SlideIn>
  );
}

/** Toasts never intercept touches. An open Dialog covers them, so it reports failures through its `error` prop. */
export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  const [toast, setToast] = useState<Toast | null>(null);
  const controller = useMemo<ToastController>(
    () => ({
      showToast: (message, tone = 'success') =>
        setToast(previous => ({id: (previous?.id ?? 0) + 1, message, tone})),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = Math.max(
      MIN_DURATION_MS,
      toast.message.length * DURATION_PER_CHARACTER_MS,
    );
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      <LiveRegion announcement={toast?.message} style={styles.region}>
        {toast && <ToastMessage key={toast.id} {...toast} />}
      </LiveRegion>
    </ToastContext>
  );
}

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controller;
}
