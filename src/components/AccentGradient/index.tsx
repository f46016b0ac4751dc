import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Defs, LinearGradient, Rect, Stop, Svg} from 'react-native-svg';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

/** Fills its parent with the gradient of the main action. `borderRadius` defaults to a pill. */
export function AccentGradient({
  borderRadius,
}: {
  borderRadius?: number;
}): ReactElement {
  const {colors, radii} = useTheme();
  const styles = useStyles(createStyles);
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.clip,
        {borderRadius: borderRadius ?? radii.pill},
      ]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {colors.accentGradient.map((color, index) => (
              <Stop key={color} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
