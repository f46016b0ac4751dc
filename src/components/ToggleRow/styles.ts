import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: colors.transparent,
    },
    reversed: {flexDirection: 'row-reverse'},
    labels: {flexGrow: 1, flexShrink: 1},
  });
