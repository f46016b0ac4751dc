import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii}: Theme) =>
  StyleSheet.create({
    quietZone: {
      alignSelf: 'center',
      padding: 20,
      borderRadius: radii.lg,
      backgroundColor: colors.qrBackground,
    },
  });
