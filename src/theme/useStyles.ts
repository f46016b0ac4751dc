import type {Theme} from './createTheme';
import {useTheme} from './ThemeProvider';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const cachesByTheme = new WeakMap<
  Theme,
  WeakMap<StyleFactory<unknown>, unknown>
>();

/** Calls `createStyles` once per theme and shares the result between all component instances. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const theme = useTheme();
  let cache = cachesByTheme.get(theme);
  if (!cache) {
    cache = new WeakMap();
    cachesByTheme.set(theme, cache);
  }
  if (!cache.has(createStyles)) {
    cache.set(createStyles, createStyles(theme));
  }
  return cache.get(createStyles) as Styles;
}
