import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, radii, shadows}: Theme) =>
  StyleSheet.create({
    card: {borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border},
    default: {backgroundColor: colors.surface},
    raised: {backgroundColor: colors.surfaceRaised},
    accent: {
      borderRadius: radii.xl,
      borderColor: colors.accentBorder,
      backgroundColor: colors.surface,
      boxShadow: shadows.header,
    },
  });
