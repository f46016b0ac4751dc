import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({colors, sizes}: Theme) =>
  StyleSheet.create({
    target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
    highlighted: {backgroundColor: colors.hover, filter: 'brightness(1.2)'},
    pressed: {opacity: 0.65},
    disabled: {opacity: 0.45},
  });
