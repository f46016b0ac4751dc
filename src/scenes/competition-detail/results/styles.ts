import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone, spacing}: Theme) =>
  StyleSheet.create({
    header: {paddingBottom: spacing.md},
    heading: {flexGrow: 1, flexShrink: 1},
    link: isPhone ? {flexGrow: 1} : {},
    mainAction: isPhone ? {width: '100%'} : {marginLeft: 'auto'},
  });
