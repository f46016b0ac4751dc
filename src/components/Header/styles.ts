import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontSizes,
  spacing,
  radii,
  sizes,
  shadows,
  isPhone,
  isShort,
}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: isPhone || isShort ? 56 : 68,
      paddingHorizontal: isPhone ? spacing.xs : spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: isPhone ? radii.lg : radii.xl,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.surfaceSunken,
      boxShadow: shadows.header,
    },
    compactSide: {minWidth: sizes.control},
    leading: {paddingHorizontal: spacing.sm},
    backButton: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      backgroundColor: colors.transparent,
    },
    backShape: {
      position: 'absolute',
      top: 4,
      right: 0,
      bottom: 4,
      left: 0,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.accentSoft,
      transform: [{skewX: '-16deg'}],
    },
    longTitle: {fontSize: fontSizes.body},
    titles: {flex: 1},
    title: {lineHeight: isPhone ? 23 : 28},
  });
