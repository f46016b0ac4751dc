import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    search: {flex: 1},
    heading: {paddingTop: spacing.sm, paddingHorizontal: spacing.xs},
    categoryName: {flex: 1},
    count: {flexGrow: 1, paddingHorizontal: spacing.xs},
    link: {paddingHorizontal: spacing.sm},
  });
