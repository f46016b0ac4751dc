import type {EdgeInsets} from 'react-native-safe-area-context';
import {
  colors,
  fonts,
  fontSizes,
  radii,
  shadows,
  sizes,
  spacing,
} from './tokens';

export type SizeClass = 'phone' | 'tablet' | 'desktop' | 'tv';

export interface Viewport {
  sizeClass: SizeClass;
  isLandscape: boolean;
  /** The window is under 700 high: a small phone, or any phone in landscape. */
  isShort: boolean;
  /** The system's font size multiplier. */
  fontScale: number;
  /** The part of `fontScale` that the platform leaves to the app: all of it in a browser, and 1 on a phone. */
  textScale: number;
  insets: EdgeInsets;
}

const tokens = {colors, fonts, fontSizes, radii, shadows, sizes, spacing};

export type Theme = typeof tokens &
  Viewport & {
    isPhone: boolean;
    /** The window is short, in landscape, and narrower than a desktop. */
    isLandscapePhone: boolean;
    /** The size class is desktop or tv. */
    isWide: boolean;
    /** The horizontal padding of a screen. */
    gutter: number;
  };

export function getSizeClass(width: number): SizeClass {
  if (width < 600) {
    return 'phone';
  }
  if (width < 960) {
    return 'tablet';
  }
  return width < 1440 ? 'desktop' : 'tv';
}

export function createTheme(viewport: Viewport): Theme {
  const isPhone = viewport.sizeClass === 'phone';
  const isWide =
    viewport.sizeClass === 'desktop' || viewport.sizeClass === 'tv';
  return {
    ...tokens,
    ...viewport,
    isPhone,
    isLandscapePhone: viewport.isLandscape && viewport.isShort && !isWide,
    isWide,
    gutter: isPhone ? spacing.md : spacing.xl,
  };
}
