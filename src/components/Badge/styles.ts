import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 22,
      minHeight: 22,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });
