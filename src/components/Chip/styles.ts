import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, isPhone, spacing, radii}: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      maxWidth: '100%',
      paddingHorizontal: isPhone ? spacing.md : spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceRaised,
    },
    selected: {
      borderColor: colors.accentText,
      backgroundColor: colors.accentMuted,
    },
    label: {flexShrink: 1},
  });
