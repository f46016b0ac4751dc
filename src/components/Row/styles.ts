import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    row: {flexDirection: 'row'},
    wrapping: {flexWrap: 'wrap', maxWidth: '100%'},
  });
