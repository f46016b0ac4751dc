import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.xxl,
    },
  });
