import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({fontScale, isPhone}: Theme) =>
  StyleSheet.create({
    mappingPane: {width: 420},
    gridField: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 160 * fontScale,
    },
    fileName: {flex: 1},
    importButton: {alignSelf: isPhone ? 'stretch' : 'flex-end'},
  });
