import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({select: {flexGrow: 1, flexBasis: 150}});
