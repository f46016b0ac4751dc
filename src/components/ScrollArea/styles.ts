import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({sizes, spacing}: Theme) =>
  StyleSheet.create({
    area: {flex: 1, outlineOffset: sizes.focusRingOffset},
    content: {flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.xl},
  });
