import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  isPhone,
  fontScale,
  spacing,
  radii,
}: Theme) =>
  StyleSheet.create({
    row: {flexDirection: 'row', borderRadius: radii.lg},
    card: {
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 56,
      padding: spacing.md,
      borderRadius: radii.lg,
    },
    texts: {flex: 1},
    body: {
      justifyContent: 'flex-end',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    titles: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: isPhone ? 'auto' : 160 * fontScale,
    },
    details: {gap: spacing.xs, paddingTop: spacing.xs},
    actions: {paddingRight: spacing.sm},
  });
