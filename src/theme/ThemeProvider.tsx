import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createTheme, getSizeClass, type Theme} from './createTheme';

const SHORT_WINDOW_HEIGHT = 700;

const ThemeContext = createContext<Theme | null>(null);

/** Requires a SafeAreaProvider. The theme changes identity at breakpoints, not on every resize. */
export function ThemeProvider({
  textScale = 1,
  children,
}: PropsWithChildren<{textScale?: number}>): ReactElement {
  const {width, height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sizeClass = getSizeClass(width);
  const isLandscape = width > height;
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const theme = useMemo(
    () =>
      createTheme({
        sizeClass,
        isLandscape,
        isShort,
        fontScale: fontScale * textScale,
        textScale,
        insets,
      }),
    [sizeClass, isLandscape, isShort, fontScale, textScale, insets],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return theme;
}
