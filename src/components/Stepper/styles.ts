import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii, sizes}: Theme) =>
  StyleSheet.create({
    track: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      padding: 2,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceSunken,
    },
    value: {flexShrink: 1, minWidth: sizes.touchTarget},
  });
