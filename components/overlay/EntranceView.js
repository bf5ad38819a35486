import { useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** Fades in on mount, rising by `distance` points. Reanimated skips this under reduced motion. */
export function EntranceView({ distance = 0, style, ...viewProps }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: interpolate(progress.get(), [0, 1], [distance, 0]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, TIMING));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
