import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({fontScale}: Theme) =>
  StyleSheet.create({
    halfField: {flexGrow: 1, flexShrink: 1, flexBasis: 140 * fontScale},
  });
