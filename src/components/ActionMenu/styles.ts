import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    list: {marginHorizontal: -spacing.sm},
    action: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.control,
      padding: spacing.sm,
      borderRadius: radii.md,
    },
  });
