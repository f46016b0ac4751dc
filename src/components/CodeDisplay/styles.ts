import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
      paddingRight: spacing.md,
      paddingLeft: spacing.lg,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.surfaceSunken,
    },
    shortCode: {letterSpacing: 4},
    longCode: {letterSpacing: 1},
  });
