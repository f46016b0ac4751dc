import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({spacing, radii}: Theme) =>
  StyleSheet.create({
    // A row container keeps the pill at its content width inside a stretching column.
    container: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
    pill: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: 5,
      paddingVertical: 3,
      paddingLeft: spacing.sm,
      paddingRight: 10,
      borderRadius: radii.lg,
      borderWidth: 1,
    },
    label: {flexShrink: 1},
  });
