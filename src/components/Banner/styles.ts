import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({fontScale, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 1,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
    },
    texts: {flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale},
    dismiss: {margin: -spacing.sm},
  });
