import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    circle: {
      width: 24,
      height: 24,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: colors.borderControl,
    },
    checked: {borderWidth: 7, borderColor: colors.accentText},
  });
