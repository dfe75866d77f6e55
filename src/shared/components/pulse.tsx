import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const MIN_OPACITY = 0.45;
const FADE_DURATION_MS = 800;

/** Fades in and out to indicate work in progress. Reanimated disables it for reduced motion. */
export function Pulse({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }), -1, true));
  }, [opacity]);

  return <Animated.View style={[style, pulseStyle]} {...viewProps} />;
}
