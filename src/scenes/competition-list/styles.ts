import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone, spacing}: Theme) =>
  StyleSheet.create({
    createButton: {alignSelf: isPhone ? 'stretch' : 'flex-end'},
    name: {flexGrow: 1, flexShrink: 1},
    details: {columnGap: spacing.xl, rowGap: spacing.xs},
    detail: {flexShrink: 1},
  });
