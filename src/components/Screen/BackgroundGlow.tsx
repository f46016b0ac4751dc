import {useId, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Circle, Defs, RadialGradient, Stop, Svg} from 'react-native-svg';
import {useStyles, useTheme} from 'theme';
import {createStyles} from './styles';

export function BackgroundGlow(): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {width, height} = useWindowDimensions();
  const accentId = useId();
  const whiteId = useId();
  const radius = Math.max(width, height) * 0.6;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.glow]}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient id={accentId}>
            <Stop offset={0.25} stopColor={colors.accent} stopOpacity={0.16} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={whiteId}>
            <Stop offset={0.25} stopColor={colors.text} stopOpacity={0.035} />
            <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={width} cy={0} r={radius} fill={`url(#${accentId})`} />
        <Circle cx={0} cy={height} r={radius} fill={`url(#${whiteId})`} />
      </Svg>
    </View>
  );
}
