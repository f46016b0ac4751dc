import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    clip: {overflow: 'hidden', pointerEvents: 'none'},
  });
