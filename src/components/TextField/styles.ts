import {StyleSheet} from 'react-native';
import type {Theme} from 'theme';

export const createStyles = ({
  colors,
  fonts,
  fontSizes,
  spacing,
  sizes,
}: Theme) =>
  StyleSheet.create({
    input: {
      width: '100%',
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: fontSizes.body,
    },
    multiline: {
      minHeight: 88,
      paddingTop: spacing.md,
      textAlignVertical: 'top',
    },
    afterIcon: {paddingLeft: sizes.touchTarget},
    beforeAction: {paddingRight: sizes.control},
    focused: {borderColor: colors.focusRing},
    disabled: {opacity: 0.45},
    icon: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 14,
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    action: {
      position: 'absolute',
      top: 0,
      right: 3,
      bottom: 0,
      justifyContent: 'center',
    },
  });
