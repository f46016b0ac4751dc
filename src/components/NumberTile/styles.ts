import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, fonts, radii}: Theme) =>
  StyleSheet.create({
    tile: {
      minWidth: 44,
      minHeight: 40,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    value: {fontFamily: fonts.black},
  });
