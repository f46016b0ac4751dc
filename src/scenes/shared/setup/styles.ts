import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    card: {flexGrow: 1},
    buttons: {marginTop: 'auto'},
  });
