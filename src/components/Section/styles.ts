import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({fontScale}: Theme) =>
  StyleSheet.create({
    titles: {flexGrow: 1, flexShrink: 1},
    withDescription: {flexBasis: 160 * fontScale},
  });
