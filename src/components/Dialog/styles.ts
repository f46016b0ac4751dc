import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  insets,
  isPhone,
  isShort,
  radii,
  shadows,
  sizes,
  spacing,
}: Theme) => {
  const padding = isPhone ? spacing.lg : spacing.xl;
  const margin = isShort ? spacing.sm : spacing.xl;
  const bottomRadius = isPhone ? 0 : radii.xl;
  return StyleSheet.create({
    backdrop: {backgroundColor: colors.backdrop, cursor: 'auto'},
    keyboardArea: {flex: 1, pointerEvents: 'box-none'},
    viewport: {
      flex: 1,
      alignItems: 'center',
      justifyContent: isPhone ? 'flex-end' : 'center',
      paddingTop: insets.top + margin,
      paddingBottom: isPhone ? 0 : insets.bottom + margin,
      paddingHorizontal: isPhone
        ? 0
        : Math.max(insets.left, insets.right, margin),
      pointerEvents: 'box-none',
    },
    panel: {
      flexShrink: 1,
      width: '100%',
      paddingBottom: isPhone ? insets.bottom : 0,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      borderBottomLeftRadius: bottomRadius,
      borderBottomRightRadius: bottomRadius,
      borderWidth: 1,
      borderBottomWidth: isPhone ? 0 : 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.overlay,
    },
    narrow: {maxWidth: isPhone ? '100%' : 440},
    form: {maxWidth: isPhone ? '100%' : sizes.formWidth},
    content: {maxWidth: sizes.contentWidth},
    fixedHeight: {height: 620},
    header: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingTop: padding - spacing.sm,
      paddingRight: padding - spacing.md,
      paddingBottom: spacing.xs,
      paddingLeft: padding,
    },
    titles: {flex: 1, paddingTop: 7},
    toolbar: {paddingHorizontal: padding, paddingVertical: spacing.xs},
    body: {
      gap: spacing.lg,
      paddingHorizontal: padding,
      paddingTop: spacing.sm,
      paddingBottom: padding,
    },
    footer: {
      gap: spacing.md,
      paddingHorizontal: padding,
      paddingVertical: isPhone || isShort ? spacing.md : spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap-reverse',
      justifyContent: 'flex-end',
      gap: spacing.sm,
    },
    button: {flexGrow: isPhone ? 1 : 0, minWidth: 120},
  });
};
