import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    field: {gap: 6, maxWidth: '100%'},
    error: {flexDirection: 'row', alignItems: 'center', gap: 6},
    errorText: {flex: 1},
    box: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.borderControl,
      outlineOffset: sizes.focusRingOffset,
      backgroundColor: colors.surfaceSunken,
    },
    invalidBox: {borderColor: colors.status.danger.text},
    picker: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    pickerValue: {flexGrow: 1, flexShrink: 1},
  });
