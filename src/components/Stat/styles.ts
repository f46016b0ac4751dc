import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    // A figure grows but never shrinks, because a wrapped number is unreadable.
    flexible: {flexGrow: 1},
  });
