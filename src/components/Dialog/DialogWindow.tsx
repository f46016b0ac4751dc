import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

const IsInsideModalContext = createContext(false);

type DialogWindowProps = PropsWithChildren<{
  label: string;
  isVisible: boolean;
  onRequestClose: () => void;
  onDismiss?: () => void;
}>;

function OverlayWindow({
  isVisible,
  onDismiss,
  children,
}: DialogWindowProps): ReactElement | null {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!isVisible) {
      reportDismissal();
    }
  }, [isVisible]);
  return isVisible ? <FullWindowOverlay>{children}</FullWindowOverlay> : null;
}

/**
 * Draws `children` above the app. On iOS a nested dialog is an overlay and not a second modal: if both closed in one
 * render, UIKit would dismiss only the inner view controller, and the empty outer one would block every touch.
 */
export function DialogWindow(props: DialogWindowProps): ReactElement {
  const {label, isVisible, onRequestClose, onDismiss, children} = props;
  const isNested = useContext(IsInsideModalContext);
  if (isNested && Platform.OS === 'ios') {
    return <OverlayWindow {...props} />;
  }
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
      onDismiss={onDismiss}>
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}
