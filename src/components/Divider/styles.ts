import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    line: {height: 1, alignSelf: 'stretch', backgroundColor: colors.divider},
  });
