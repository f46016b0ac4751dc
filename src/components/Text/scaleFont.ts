import {StyleSheet, type StyleProp, type TextStyle} from 'react-native';

export const MAX_FONT_SCALE = 2;

/** Multiplies the font size and the line height in `style` by `scale`. */
export function scaleFont(
  style: StyleProp<TextStyle>,
  scale: number,
): StyleProp<TextStyle> {
  if (scale === 1) {
    return style;
  }
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  return [
    style,
    {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    },
  ];
}
