import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({isPhone}: Theme) =>
  StyleSheet.create({
    wrappingItem: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
    mainAction: {alignSelf: isPhone ? 'stretch' : 'flex-start'},
    formats: {flexDirection: isPhone ? 'column' : 'row'},
  });
