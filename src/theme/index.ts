export type {SizeClass, Theme} from './createTheme';
export {ThemeProvider, useTheme} from './ThemeProvider';
export {colors, type Spacing, type StatusTone} from './tokens';
export {useStyles} from './useStyles';
