import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({fontScale, isPhone, spacing}: Theme) =>
  StyleSheet.create({
    printButton: {flex: 1, alignItems: isPhone ? 'stretch' : 'flex-start'},
    header: {paddingBottom: spacing.md},
    credentials: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
    code: {flexGrow: 1, flexShrink: 1, flexBasis: 230 * fontScale},
    password: {
      flexGrow: 2,
      flexShrink: 1,
      flexBasis: isPhone ? '100%' : 370 * fontScale,
    },
  });
