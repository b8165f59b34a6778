import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;

/** Fades and rises into place on mount. Reanimated skips it for reduced motion. */
export default function Appear({ distance = 16, style, children }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
