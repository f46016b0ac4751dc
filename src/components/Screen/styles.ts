import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  spacing,
  sizes,
  insets,
  gutter,
  isPhone,
  isShort,
}: Theme) =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    glow: {overflow: 'hidden', pointerEvents: 'none'},
    keyboardArea: {flex: 1},
    safeArea: {
      flex: 1,
      paddingTop: insets.top,
      paddingRight: insets.right,
      paddingBottom: insets.bottom,
      paddingLeft: insets.left,
    },
    column: {width: '100%', alignSelf: 'center', paddingHorizontal: gutter},
    form: {maxWidth: sizes.formWidth},
    content: {maxWidth: sizes.contentWidth},
    wide: {maxWidth: sizes.wideWidth},
    full: {maxWidth: '100%'},
    header: {
      zIndex: 1,
      gap: spacing.sm,
      paddingTop: isPhone || isShort ? spacing.sm : spacing.lg,
    },
    hidden: {display: 'none'},
    body: {paddingTop: isPhone || isShort ? spacing.md : spacing.xl},
    fill: {flex: 1, gap: spacing.md},
    centered: {justifyContent: 'center'},
    footer: {gap: spacing.sm, paddingVertical: spacing.md},
  });
