import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isWide, isShort, sizes, spacing}: Theme) =>
  StyleSheet.create({
    columns: {
      flexDirection: isWide ? 'row' : 'column',
      alignItems: isWide ? 'center' : 'stretch',
      justifyContent: 'space-evenly',
      gap: isWide ? spacing.xxxl : isShort ? spacing.md : spacing.xl,
    },
    column: isWide ? {flex: 1, maxWidth: sizes.formWidth} : {},
  });
