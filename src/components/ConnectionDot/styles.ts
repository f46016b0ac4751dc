import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, spacing, radii}: Theme) =>
  StyleSheet.create({
    container: {paddingHorizontal: spacing.xs},
    halo: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    dot: {width: 10, height: 10, borderRadius: radii.pill},
    online: {backgroundColor: colors.status.success.text},
    connecting: {borderWidth: 2, borderColor: colors.status.warning.text},
    offline: {backgroundColor: colors.status.danger.solid},
  });
