import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({sizes}: Theme) =>
  StyleSheet.create({
    setting: {maxWidth: sizes.formWidth},
    slotName: {flexShrink: 1},
  });
