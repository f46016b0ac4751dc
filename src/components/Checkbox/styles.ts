import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    box: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 7,
      borderWidth: 2,
      borderColor: colors.borderControl,
    },
    checked: {borderColor: colors.accent, backgroundColor: colors.accent},
  });
