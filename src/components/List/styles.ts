import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    container: {flex: 1},
    content: {paddingBottom: spacing.lg},
    gap: {height: spacing.sm},
  });
