import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontScale,
  isPhone,
  radii,
  spacing,
}: Theme) =>
  StyleSheet.create({
    link: {flexGrow: isPhone ? 1 : 0},
    listTitle: {
      flexGrow: 1,
      paddingLeft: spacing.md,
      paddingVertical: spacing.sm,
    },
    item: {
      rowGap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    itemSummary: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 280,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      borderRadius: radii.sm,
    },
    apparatusCard: isPhone
      ? {width: 196 * fontScale}
      : {flexGrow: 1, flexBasis: 160 * fontScale},
    shrinking: {flexShrink: 1},
  });
