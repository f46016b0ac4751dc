import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const ROW_PADDING = 6;

export const createStyles = ({colors, gutter, radii, sizes, spacing}: Theme) =>
  StyleSheet.create({
    frame: {
      overflow: 'hidden',
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    fill: {flex: 1, marginBottom: gutter},
    growing: {flexGrow: 1},
    header: {
      flexDirection: 'row',
      minHeight: 40,
      paddingHorizontal: ROW_PADDING,
      backgroundColor: colors.surfaceRaised,
    },
    title: {maxWidth: '100%', letterSpacing: 0.5},
    row: {
      flexDirection: 'row',
      minHeight: sizes.control,
      paddingHorizontal: ROW_PADDING,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    cell: {justifyContent: 'center', padding: 6},
    wrapping: {flexWrap: 'wrap'},
    detail: {width: '100%', paddingHorizontal: 6, paddingBottom: spacing.sm},
    sectionTitle: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      backgroundColor: colors.surfaceRaised,
    },
    footer: {
      padding: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  });
