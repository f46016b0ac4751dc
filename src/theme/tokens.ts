/** Status hues. `text` has a contrast of at least 4.5 on `fill` over every surface. */
const status = {
  neutral: {
    solid: '#82828C',
    fill: 'rgba(130, 130, 140, 0.2)',
    border: 'rgba(130, 130, 140, 0.36)',
    text: '#C9C9D1',
  },
  warning: {
    solid: '#F2A51A',
    fill: 'rgba(242, 165, 26, 0.2)',
    border: 'rgba(242, 165, 26, 0.36)',
    text: '#FFC75F',
  },
  success: {
    solid: '#09A86B',
    fill: 'rgba(9, 168, 107, 0.2)',
    border: 'rgba(9, 168, 107, 0.36)',
    text: '#56DFA6',
  },
  danger: {
    solid: '#D92027',
    fill: 'rgba(217, 32, 39, 0.2)',
    border: 'rgba(217, 32, 39, 0.36)',
    text: '#FF8F93',
  },
  info: {
    solid: '#2B8CFF',
    fill: 'rgba(43, 140, 255, 0.2)',
    border: 'rgba(43, 140, 255, 0.36)',
    text: '#8CC1FF',
  },
  gold: {
    solid: '#F1D48D',
    fill: 'rgba(241, 212, 141, 0.14)',
    border: 'rgba(241, 212, 141, 0.36)',
    text: '#F1D48D',
  },
} as const;

export type StatusTone = keyof typeof status;

export const colors = {
  background: '#000000',
  surfaceSunken: '#050505',
  surface: '#0E0E10',
  surfaceRaised: '#15161B',
  hover: 'rgba(255, 255, 255, 0.06)',
  backdrop: 'rgba(0, 0, 0, 0.76)',
  transparent: 'transparent',
  divider: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.1)',
  borderStrong: 'rgba(255, 255, 255, 0.18)',
  /** The outline of inputs; it has a contrast of 3 on every surface. */
  borderControl: '#666670',
  focusRing: '#FFFFFF',
  accent: '#C91D24',
  accentSoft: 'rgba(201, 29, 36, 0.16)',
  accentMuted: '#4A0D11',
  accentBorder: 'rgba(255, 52, 52, 0.28)',
  accentText: '#F5575E',
  accentGradient: ['#650606', '#E21810', '#770707'],
  gold: '#F1D48D',
  silver: '#CDD2DA',
  bronze: '#DDA276',
  text: '#FFFFFF',
  textSecondary: '#9B9B9B',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
  status,
} as const;

/** Each weight is a family of its own. Do not combine them with `fontWeight`: Android would fall back to the system font. */
export const fonts = {
  regular: 'Nunito-Regular',
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

export const fontSizes = {
  overline: 11,
  caption: 14,
  body: 16,
  subtitle: 18,
  title: 22,
  headline: 28,
  display: 40,
  score: 72,
  scoreLarge: 96,
  hallDetail: 26,
  hallLabel: 32,
  hallName: 48,
  hallFigure: 64,
  hallScore: 112,
} as const;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export type Spacing = keyof typeof spacing;

export const radii = {sm: 8, md: 12, lg: 18, xl: 24, pill: 999} as const;

export const sizes = {
  touchTarget: 44,
  /** The focus ring is drawn inside a control, where a scrolling parent cannot clip it. */
  focusRingOffset: -2,
  control: 50,
  keypadKey: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 32,
  sidebar: 272,
  formWidth: 560,
  contentWidth: 880,
  wideWidth: 1440,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  header: '0 6px 24px rgba(255, 20, 20, 0.2)',
  accent: '0 6px 20px rgba(226, 24, 16, 0.3)',
  overlay: '0 16px 48px rgba(0, 0, 0, 0.7)',
} as const;
