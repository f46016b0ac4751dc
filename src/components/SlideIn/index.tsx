import {useEffect, useState, type ReactElement} from 'react';
import {Animated, Easing, Platform, type ViewProps} from 'react-native';

const DURATION_MS = 160;

/** Moves its children from the vertical `offset` to their position when it mounts. */
export function SlideIn({
  offset,
  style,
  ...viewProps
}: ViewProps & {offset: number}): ReactElement {
  const [translateY] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return (
    <Animated.View
      {...viewProps}
      style={[style, {transform: [{translateY}]}]}
    />
  );
}
