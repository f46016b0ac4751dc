import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fontScale,
  spacing,
  radii,
  sizes,
  gutter,
  isWide,
}: Theme) =>
  StyleSheet.create({
    layout: {
      flex: 1,
      flexDirection: isWide ? 'row' : 'column',
      gap: isWide ? spacing.xl : spacing.md,
    },
    panel: {flex: 1, gap: spacing.md},
    sidebar: {
      width: sizes.sidebar * Math.min(fontScale, 1.4),
      flexGrow: 0,
      flexShrink: 0,
    },
    sidebarContent: {gap: spacing.md, paddingBottom: spacing.xl},
    sidebarTab: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selectedSidebarTab: {
      borderColor: colors.accentBorder,
      backgroundColor: colors.accentSoft,
    },
    bar: {
      flexGrow: 0,
      flexShrink: 0,
      marginHorizontal: -gutter,
      marginTop: -spacing.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    barContent: {flexGrow: 1, paddingHorizontal: gutter},
    barTabs: {flexGrow: 1, flexDirection: 'row'},
    barTab: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      borderTopLeftRadius: radii.md,
      borderTopRightRadius: radii.md,
    },
    indicator: {
      position: 'absolute',
      right: spacing.sm,
      bottom: 0,
      left: spacing.sm,
      height: 3,
      borderTopLeftRadius: 3,
      borderTopRightRadius: 3,
      backgroundColor: colors.accentText,
    },
  });
