import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontSizes,
  gutter,
  isLandscape,
  isPhone,
  isShort,
  isWide,
  radii,
  sizes,
  spacing,
}: Theme) => {
  const isLandscapePhone = isLandscape && isShort && !isWide;
  const gap = isPhone || isShort ? spacing.sm : spacing.md;
  const numeralSize = isShort ? fontSizes.score : fontSizes.scoreLarge;
  const listedSize =
    isPhone || isShort || isLandscape ? fontSizes.display : fontSizes.score;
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
    fieldLabel: {flex: 1, minWidth: sizes.touchTarget},
    displayHeader: {minHeight: 28},
    displayMessage: {minHeight: 38, justifyContent: 'center'},
    numerals: {fontSize: numeralSize, lineHeight: numeralSize * 1.05},
    padding: {color: colors.borderControl},
    confirmation: {flex: 1, gap},
    confirmationBody: {gap, paddingBottom: 0},
    confirmedValues: {justifyContent: 'center', paddingBottom: spacing.sm},
    singleValue: {alignItems: 'center'},
    listedValue: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap,
    },
    valueLabel: {flexShrink: 1},
    singleNumerals: {
      fontSize: isLandscapePhone ? fontSizes.display : fontSizes.scoreLarge,
    },
    listedNumerals: {fontSize: listedSize, lineHeight: listedSize * 1.15},
    confirmButton: {flex: 1, minHeight: sizes.keypadKey},
  });
};
