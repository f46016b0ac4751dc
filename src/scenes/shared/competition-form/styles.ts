import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({fontScale}: Theme) =>
  StyleSheet.create({date: {flexGrow: 1, flexBasis: 148 * fontScale}});
