import {StyleSheet} from 'react-native';

export const createStyles = () =>
  StyleSheet.create({blocking: {pointerEvents: 'box-only'}});
