import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    toggle: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
