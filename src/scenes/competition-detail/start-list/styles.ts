import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    search: {flex: 1},
    heading: {
      rowGap: spacing.xs,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.xs,
    },
    categoryName: {flexGrow: 1, flexShrink: 1},
  });
