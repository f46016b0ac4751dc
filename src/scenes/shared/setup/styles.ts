import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone}: Theme) =>
  StyleSheet.create({
    card: {flexGrow: 1},
    buttons: {marginTop: 'auto'},
    button: {flexGrow: isPhone ? 1 : 0},
  });
