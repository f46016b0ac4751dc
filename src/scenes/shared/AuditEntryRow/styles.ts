import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, fontScale, spacing}: Theme) =>
  StyleSheet.create({
    row: {
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    time: {width: 72 * fontScale, paddingTop: 2},
    title: {columnGap: spacing.md},
    shrinking: {flexShrink: 1},
  });
