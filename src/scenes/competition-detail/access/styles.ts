import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing}: Theme) =>
  StyleSheet.create({
    groupTitle: {paddingTop: spacing.lg, paddingHorizontal: spacing.xs},
  });
