import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    flexible: {flex: 1},
  });
