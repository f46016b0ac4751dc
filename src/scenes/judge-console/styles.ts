import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontScale,
  gutter,
  isShort,
  radii,
  sizes,
  spacing,
}: Theme) =>
  StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row', gap: spacing.xl},
    listPane: {
      flex: 1,
      gap: spacing.sm,
      paddingBottom: isShort ? spacing.sm : gutter,
    },
    sideBySide: {flexDirection: 'row', gap: spacing.md},
    startOrder: {flex: 1, gap: spacing.sm},
    prompts: {gap: spacing.sm},
    sidePrompts: {width: '40%', justifyContent: 'flex-end'},
    keypadPane: {flex: 1.15, minWidth: 320, maxWidth: sizes.formWidth},
    flexible: {flex: 1},
    nextStep: {gap: spacing.sm, alignSelf: 'stretch'},
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    // The width is reserved, so that a name wraps alike with and without a value.
    rowValue: {minWidth: 44 * fontScale},
    highlightedRow: {
      borderColor: colors.accent,
      backgroundColor: colors.accentSoft,
    },
  });
