import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    label: {flex: 1},
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    fill: {height: '100%', borderRadius: radii.pill},
  });
