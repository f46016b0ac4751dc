import {useEffect, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';

/** Returns a value that starts at `initialValue` and eases to each `targetValue`. */
export function useAnimatedTarget(
  initialValue: number,
  targetValue: number,
  durationMs: number,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: durationMs,
      easing: Easing.inOut(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, durationMs]);
  return value;
}
