import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({grid: {flexDirection: 'row', flexWrap: 'wrap'}});
