import {useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {ScrollArea} from 'components/ScrollArea';
import {useStyles} from 'theme';
import {BackgroundGlow} from './BackgroundGlow';
import {createStyles} from './styles';

/** The keyboard of a phone in landscape leaves less, and the header would push the focused field under it. */
const MIN_HEIGHT_FOR_HEADER = 240;
const MIN_KEYBOARD_HEIGHT = 100;

export interface ScreenProps {
  children: ReactNode;
  /** A Header, optionally followed by Banners. It does not scroll. */
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** The maximum width: 560, 880 (default), 1440 or unlimited. */
  width?: 'form' | 'content' | 'wide' | 'full';
  /** Use `fill` when the content scrolls itself (List, Table, TabLayout) or must not scroll. */
  layout?: 'scroll' | 'fill';
  /** Centres the content vertically. */
  isCentered?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  width = 'content',
  layout = 'scroll',
  isCentered = false,
}: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const {height: windowHeight} = useWindowDimensions();
  const [isCramped, setIsCramped] = useState(false);
  const columnStyle = [styles.column, styles[width]];
  const bodyStyle = [columnStyle, styles.body, isCentered && styles.centered];

  function updateIsCramped(event: LayoutChangeEvent): void {
    const {height} = event.nativeEvent.layout;
    // In a browser, a covered screen has no height.
    const isKeyboardOpen =
      height > 0 && windowHeight - height > MIN_KEYBOARD_HEIGHT;
    setIsCramped(isKeyboardOpen && height < MIN_HEIGHT_FOR_HEADER);
  }

  return (
    <View role="main" style={styles.screen}>
      <BackgroundGlow />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={styles.safeArea} onLayout={updateIsCramped}>
          {header ? (
            <View
              style={[columnStyle, styles.header, isCramped && styles.hidden]}>
              {header}
            </View>
          ) : null}
          {layout === 'scroll' ? (
            <ScrollArea contentContainerStyle={bodyStyle}>
              {children}
            </ScrollArea>
          ) : (
            <View style={[styles.fill, bodyStyle]}>{children}</View>
          )}
          {footer ? (
            <View style={[columnStyle, styles.footer]}>{footer}</View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
