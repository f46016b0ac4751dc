import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    listHeader: {paddingBottom: spacing.md},
    panel: {
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    ruleSummary: {
      paddingLeft: spacing.md,
      borderLeftWidth: 2,
      borderLeftColor: colors.accent,
    },
  });
