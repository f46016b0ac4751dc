import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone}: Theme) =>
  StyleSheet.create({
    pasteInput: {height: 132},
    cardButton: {alignSelf: isPhone ? 'stretch' : 'flex-start'},
    footerButton: {flexGrow: isPhone ? 1 : 0},
  });
