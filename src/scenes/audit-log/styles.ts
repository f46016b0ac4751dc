import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({fontScale}: Theme) =>
  StyleSheet.create({select: {flexGrow: 1, flexBasis: 150 * fontScale}});
