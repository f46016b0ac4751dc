import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    track: {
      width: 50,
      padding: 3,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.borderControl,
      backgroundColor: colors.surfaceRaised,
    },
    checkedTrack: {
      alignItems: 'flex-end',
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radii.pill,
      backgroundColor: colors.textSecondary,
    },
    checkedThumb: {backgroundColor: colors.text},
  });
