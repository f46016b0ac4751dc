import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontScale,
  fontSizes,
  isPhone,
  isWide,
  radii,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    listHeader: {paddingBottom: spacing.xs},
    search: {flexGrow: 2, flexBasis: 200},
    select: {flexGrow: 1, flexBasis: 150},
    row: {
      flexDirection: isPhone ? 'column' : 'row',
      alignItems: isPhone ? 'stretch' : 'center',
      gap: isPhone ? spacing.xs : spacing.md,
      paddingVertical: isPhone ? 6 : 2,
    },
    categoryHeader: {
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      backgroundColor: colors.background,
    },
    rowTitle: isPhone ? {} : {width: isWide ? '30%' : '34%'},
    startNo: {minWidth: isPhone ? 0 : 40},
    shrinking: {flexShrink: 1},
    cells: {
      flex: isPhone ? undefined : 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: isPhone ? 3 : spacing.xs,
    },
    column: {flex: 1, minWidth: sizes.touchTarget * fontScale},
    columnTitle: {
      letterSpacing: 0,
      textTransform: isWide ? 'uppercase' : 'none',
    },
    cell: {
      flexDirection: isWide ? 'row' : 'column',
      flexWrap: isWide ? 'wrap' : 'nowrap',
      alignContent: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: spacing.xs,
      borderRadius: radii.sm,
      borderWidth: 1,
    },
    notStartedCell: {
      borderColor: colors.divider,
      backgroundColor: colors.surfaceRaised,
    },
    cellText: {fontSize: isPhone ? fontSizes.overline + 1 : fontSizes.caption},
  });
