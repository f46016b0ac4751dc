import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontScale,
  radii,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    field: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: 128 * fontScale,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      padding: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.surfaceSunken,
    },
    fieldTexts: {flexShrink: 1},
    categoryFilter: {maxWidth: sizes.formWidth},
    sets: {width: '100%', maxWidth: sizes.formWidth},
  });
