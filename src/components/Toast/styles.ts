import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  spacing,
  radii,
  sizes,
  shadows,
  insets,
  gutter,
  isPhone,
  isShort,
}: Theme) =>
  StyleSheet.create({
    region: {
      position: 'absolute',
      top: insets.top + (isPhone || isShort ? spacing.md : spacing.xl),
      right: insets.right + gutter,
      // On a phone the toast would otherwise hide the header's back button.
      left:
        insets.left + gutter + (isPhone ? sizes.touchTarget + spacing.xl : 0),
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      maxWidth: isPhone ? '100%' : sizes.formWidth,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surfaceRaised,
      boxShadow: shadows.overlay,
    },
    message: {flexShrink: 1},
  });
