import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const PHONE_RANK_WIDTH = 46;

export const createStyles = ({
  colors,
  fontScale,
  isPhone,
  isWide,
  spacing,
}: Theme) =>
  StyleSheet.create({
    rankingPicker: {flex: 1},
    apparatusPicker: {flex: isWide ? 3 : 1.5},
    status: {paddingTop: spacing.xs},
    total: isWide
      ? {flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.md}
      : {alignItems: 'flex-end'},
    breakdown: {
      paddingLeft: PHONE_RANK_WIDTH * fontScale,
      marginTop: -spacing.xs,
    },
    teamListHeader: {paddingBottom: spacing.md},
    teamName: {flexGrow: 1, flexShrink: 1, flexBasis: 110 * fontScale},
    gridRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      paddingVertical: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    gridTitle: {width: isPhone ? '100%' : '28%'},
    gridCell: {flexGrow: 1, width: 50 * fontScale},
    gridHeading: {
      letterSpacing: 0,
      textTransform: 'none',
      paddingLeft: spacing.xs,
    },
    dropped: {textDecorationLine: 'line-through'},
  });
