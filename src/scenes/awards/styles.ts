import {StyleSheet} from 'react-native';

const MIN_RECIPIENT_WIDTH = 340;

export const createStyles = () =>
  StyleSheet.create({
    growing: {flexGrow: 1},
    card: {flexGrow: 1, justifyContent: 'center'},
    recipient: {flexGrow: 1, flexShrink: 1, flexBasis: MIN_RECIPIENT_WIDTH},
    line: {alignSelf: 'stretch'},
    nextButton: {flex: 1},
  });
