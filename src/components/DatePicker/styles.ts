import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    calendar: {gap: spacing.md},
    label: {flex: 1},
    day: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    today: {borderColor: colors.borderControl},
    selected: {borderColor: colors.accent, backgroundColor: colors.accent},
  });
