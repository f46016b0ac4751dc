import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fonts,
  fontSizes,
  isPhone,
  isShort,
  radii,
  sizes,
  spacing,
}: Theme) => {
  const isCompact = isPhone || isShort;
  const gap = isCompact ? 6 : spacing.sm;
  return StyleSheet.create({
    keypad: {
      flexGrow: 1,
      flexDirection: 'row',
      gap,
      minHeight: 4 * sizes.keypadKey + 3 * gap,
    },
    numberKeys: {flex: 3, gap},
    actionKeys: {flex: 1, gap},
    row: {flex: 1, flexDirection: 'row', gap},
    key: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: sizes.keypadKey,
      minHeight: sizes.keypadKey,
      overflow: 'hidden',
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    primaryKey: {
      borderColor: colors.accentBorder,
      backgroundColor: colors.accent,
    },
    hoveredPrimaryKey: {filter: 'brightness(0.9)'},
    digit: {fontSize: isCompact ? fontSizes.headline : fontSizes.display},
    actionLabel: {
      paddingHorizontal: spacing.xs,
      fontFamily: fonts.extraBold,
      fontSize: fontSizes.body,
    },
    // Safari zooms in on a focused input whose font is smaller than 16.
    hiddenInput: {
      position: 'absolute',
      width: 1,
      height: 1,
      opacity: 0,
      fontSize: fontSizes.body,
    },
  });
};
