import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing, isShort}: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.md,
      paddingVertical: isShort ? spacing.lg : spacing.xxxl,
    },
    texts: {width: '100%', maxWidth: 440},
  });
