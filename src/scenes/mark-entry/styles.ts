import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontSizes,
  gutter,
  isLandscape,
  isLandscapePhone,
  isPhone,
  isShort,
  radii,
  sizes,
  spacing,
}: Theme) => {
  const gap = isPhone || isShort ? spacing.sm : spacing.md;
  const numeralSize = isShort ? fontSizes.score : fontSizes.scoreLarge;
  const compactListSize = isLandscapePhone
    ? fontSizes.headline
    : fontSizes.display;
  const shortListSize = isPhone || isShort ? compactListSize : fontSizes.score;
  const longListSize = isLandscape ? compactListSize : shortListSize;
  const column = isLandscapePhone ? {flexGrow: 1, flexBasis: 0} : {};
  return StyleSheet.create({
    panel: {flex: 1, paddingBottom: isShort ? spacing.sm : gutter},
    entry: {
      flexDirection: isLandscapePhone ? 'row' : 'column',
      gap,
      paddingBottom: 0,
    },
    summary: {flexGrow: 1, gap, ...column},
    controls: column,
    keypad: isLandscapePhone || isShort ? {} : {height: '50%'},
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: isShort ? sizes.touchTarget : sizes.control,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.borderControl,
      backgroundColor: colors.surface,
    },
    otherCell: {borderColor: colors.transparent},
    activeCell: {borderWidth: 2, borderColor: colors.text},
    cellLabel: {flexDirection: 'row', alignItems: 'center', gap: 2},
    display: {
      flexGrow: 1,
      justifyContent: 'space-between',
      paddingHorizontal: spacing.md,
      paddingTop: isShort ? spacing.sm : spacing.md,
      paddingBottom: isShort ? 0 : spacing.md,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.accentBorder,
      backgroundColor: colors.surfaceSunken,
    },
    lockedDisplay: {paddingBottom: spacing.sm},
    // Two such lines and the club are as high as the start number.
    condensedName: {lineHeight: 18},
    fieldLabel: {flex: 1, minWidth: sizes.touchTarget},
    displayHeader: {minHeight: 28},
    displayMessage: {minHeight: 38, justifyContent: 'center'},
    numerals: {fontSize: numeralSize, lineHeight: numeralSize * 1.05},
    padding: {color: colors.borderControl},
    confirmation: {flex: 1, gap},
    confirmationBody: {
      flexDirection: isLandscapePhone ? 'row' : 'column',
      gap,
      paddingBottom: 0,
    },
    confirmationHeading: {gap, ...column},
    confirmedValues: {
      justifyContent: 'center',
      paddingBottom: spacing.sm,
      ...(isLandscapePhone && {
        ...column,
        alignSelf: 'flex-start',
      }),
    },
    singleValue: {alignItems: 'center'},
    listedValue: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap,
    },
    valueGrid: {flexDirection: 'row', flexWrap: 'wrap'},
    gridValue: {alignItems: 'center', minWidth: '33%'},
    valueLabel: {flexShrink: 1},
    singleNumerals: isLandscapePhone
      ? {lineHeight: fontSizes.score * 1.15}
      : {fontSize: fontSizes.scoreLarge},
    shortListNumerals: {
      fontSize: shortListSize,
      lineHeight: shortListSize * 1.15,
    },
    longListNumerals: {fontSize: longListSize, lineHeight: longListSize * 1.15},
    confirmButton: {flexGrow: 1, minHeight: sizes.keypadKey},
  });
};
