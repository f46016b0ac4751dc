import {mapValues} from 'es-toolkit';
import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useTheme, type Theme} from 'theme';
import {computeWindowScale} from './layout';

/** The hall screen scales with the window instead of following the size classes. */
const createScaledStyles = (
  {colors, fontSizes, insets, isLandscape, radii, spacing}: Theme,
  scale: number,
) => {
  const space = mapValues(spacing, size => size * scale);
  const tileGap = Math.round(space.md);
  return {
    scale,
    tileGap,
    fontSizes: mapValues(
      {
        figure: fontSizes.hallFigure,
        name: fontSizes.hallName,
        title: fontSizes.display,
        label: fontSizes.hallLabel,
        detail: fontSizes.hallDetail,
      },
      size => size * scale,
    ),
    styles: StyleSheet.create({
      screen: {
        flex: 1,
        gap: space.lg,
        overflow: 'hidden',
        paddingTop: insets.top + space.lg,
        paddingRight: insets.right + space.xxl,
        paddingBottom: insets.bottom + space.xl,
        paddingLeft: insets.left + space.xxl,
        backgroundColor: colors.background,
      },
      flexible: {flex: 1},
      bar: {flexDirection: 'row', alignItems: 'center', gap: space.lg},
      body: {
        flex: 1,
        flexDirection: isLandscape ? 'row' : 'column',
        gap: isLandscape ? space.xxl : space.lg,
      },
      tileArea: {flex: isLandscape ? 0.55 : 0.45},
      largeTileArea: {flex: 0.85},
      tileGrid: {
        position: 'absolute',
        inset: 0,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'flex-start',
        gap: tileGap,
      },
      pageStatus: {width: 220 * scale},
      notice: {flex: 1, justifyContent: 'center', padding: space.xxxl},
      rowSlot: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        paddingTop: space.sm,
      },
      raised: {zIndex: 1},
      row: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingLeft: space.md,
        paddingRight: space.xl,
        borderRadius: radii.lg * scale,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surfaceRaised,
      },
      leadingRow: {borderColor: colors.gold},
      highlightedRow: {backgroundColor: colors.accentMuted},
      rowDetails: {marginTop: -space.xs},
      rankCell: {width: 88 * scale},
      countCell: {width: 56 * scale},
      totalCell: {width: 224 * scale},
    }),
  };
};

export function useHallStyles(): ReturnType<typeof createScaledStyles> {
  const theme = useTheme();
  const scale = computeWindowScale(useWindowDimensions());
  return useMemo(() => createScaledStyles(theme, scale), [theme, scale]);
}

export const createTextStyles = () =>
  StyleSheet.create({
    line: {
      position: 'absolute',
      left: 0,
      flexDirection: 'row',
      alignItems: 'center',
      transformOrigin: 'left',
      pointerEvents: 'none',
    },
  });
