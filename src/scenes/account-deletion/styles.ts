import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone, spacing}: Theme) =>
  StyleSheet.create({
    controls: {
      flexDirection: isPhone ? 'column' : 'row',
      alignItems: isPhone ? 'stretch' : 'flex-end',
      gap: spacing.md,
    },
    recipient: isPhone ? {} : {flex: 1},
  });
