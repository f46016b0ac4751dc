import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fonts,
  spacing,
  radii,
  sizes,
  shadows,
}: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      maxWidth: '100%',
      minHeight: sizes.control,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      borderWidth: 1,
    },
    compact: {
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    primary: {
      backgroundColor: colors.accentGradient[0],
      borderColor: colors.accentBorder,
      boxShadow: shadows.accent,
    },
    // Brightening the gradient would take the label's contrast below 4.5.
    hoveredPrimary: {filter: 'brightness(0.9)'},
    secondary: {
      backgroundColor: colors.surfaceRaised,
      borderColor: colors.borderStrong,
    },
    ghost: {borderColor: colors.transparent},
    danger: {
      backgroundColor: colors.status.danger.fill,
      borderColor: colors.status.danger.border,
    },
    label: {flexShrink: 1, fontFamily: fonts.extraBold},
  });
