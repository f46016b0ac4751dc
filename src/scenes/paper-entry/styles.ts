import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fonts,
  fontScale,
  fontSizes,
  isPhone,
  isWide,
  spacing,
}: Theme) =>
  StyleSheet.create({
    columns: {flexDirection: isWide ? 'row' : 'column', gap: spacing.xl},
    mainColumn: {flex: isWide ? 3 : undefined},
    sideColumn: {flex: isWide ? 2 : undefined},
    startNo: {width: (isPhone ? 108 : 150) * fontScale},
    gymnast: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
    field: {flexGrow: 1, flexBasis: 84 * fontScale},
    input: {fontFamily: fonts.extraBold, fontSize: fontSizes.title},
    invalidInput: {
      borderColor: colors.status.danger.text,
      color: colors.status.danger.text,
    },
    slipText: {flexGrow: 1, flexShrink: 1, flexBasis: 180},
  });
