import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, isPhone, isWide, spacing}: Theme) =>
  StyleSheet.create({
    columns: {flexDirection: isWide ? 'row' : 'column', gap: spacing.xl},
    mainColumn: {flex: isWide ? 3 : undefined},
    sideColumn: {flex: isWide ? 2 : undefined},
    gymnast: {flexGrow: 3, flexShrink: 1, flexBasis: isWide ? 260 : '100%'},
    figures: {
      flexGrow: 1,
      flexShrink: 1,
      columnGap: isPhone ? spacing.md : spacing.xl,
    },
    field: {
      paddingHorizontal: isPhone ? spacing.md : spacing.lg,
      paddingVertical: spacing.sm,
    },
    dividedField: {borderTopWidth: 1, borderTopColor: colors.divider},
    value: {marginRight: isPhone ? 0 : spacing.sm},
    uncountedValue: {textDecorationLine: 'line-through'},
    noticeText: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
  });
