import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, sizes}: Theme) =>
  StyleSheet.create({
    target: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      outlineOffset: sizes.focusRingOffset,
    },
    highlighted: {backgroundColor: colors.hover},
    hovered: {filter: 'brightness(1.2)'},
    pressed: {opacity: 0.65},
    disabled: {opacity: 0.45},
  });
