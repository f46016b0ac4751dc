import {useState, type ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Text, type TextProps} from 'components/Text';
import {useStyles} from 'theme';
import {createTextStyles} from './styles';

/** Nunito's line height as a multiple of the font size, rounded up. */
const NATURAL_LINE_RATIO = 1.4;
const TEXT_LINE_RATIO = 1.24;
const DIGIT_LINE_RATIO = 0.94;
/** An upper bound of a glyph's width as a multiple of the font size. */
const MAX_GLYPH_RATIO = 2;

interface HallTextProps extends Pick<TextProps, 'tone' | 'headingLevel'> {
  children: string;
  fontSize: number;
  align?: 'left' | 'center' | 'right';
  color?: string;
  /** Heavy digits on a tight line. */
  isFigure?: boolean;
  style?: StyleProp<ViewStyle>;
}

const FREE_SPACE_SHARES = {left: 0, center: 0.5, right: 1};

/** One line that shrinks to its width and is never truncated. `adjustsFontSizeToFit` does not exist in a browser. */
export function HallText({
  children,
  fontSize,
  align = 'left',
  color,
  isFigure = false,
  style,
  ...textProps
}: HallTextProps): ReactElement {
  const styles = useStyles(createTextStyles);
  const [availableWidth, setAvailableWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  // Measured widths are rounded, so one pixel is spare.
  const scale = Math.min(1, availableWidth / (textWidth + 1));
  const translateX =
    (availableWidth - (textWidth + 1) * scale) * FREE_SPACE_SHARES[align];
  const height = fontSize * (isFigure ? DIGIT_LINE_RATIO : TEXT_LINE_RATIO);
  const lineHeight = fontSize * NATURAL_LINE_RATIO;
  const lineStyle = {
    top: (height - lineHeight) / 2,
    width: children.length * fontSize * MAX_GLYPH_RATIO,
    height: lineHeight,
    transform: [{translateX}, {scale}],
  };
  return (
    <View
      style={[{height}, style]}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
      <View style={[styles.line, lineStyle]}>
        <Text
          {...textProps}
          variant={isFigure ? 'score' : 'title'}
          allowFontScaling={false}
          onLayout={event => setTextWidth(event.nativeEvent.layout.width)}
          style={[{fontSize}, color ? {color} : null]}>
          {children}
        </Text>
      </View>
    </View>
  );
}
