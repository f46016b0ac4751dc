import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone, spacing}: Theme) =>
  StyleSheet.create({
    accountRow: {
      flexDirection: isPhone ? 'column' : 'row',
      alignItems: isPhone ? 'stretch' : 'center',
      gap: spacing.lg,
    },
    identity: isPhone ? {} : {flex: 1},
  });
