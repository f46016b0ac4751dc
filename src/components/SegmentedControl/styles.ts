import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, spacing, radii, sizes}: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 2,
      borderRadius: sizes.control / 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceSunken,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.xl,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selected: {
      borderColor: colors.accentText,
      backgroundColor: colors.accentMuted,
    },
    label: {flexShrink: 1},
  });
