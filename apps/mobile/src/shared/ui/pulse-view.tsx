import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 700;
const STAGGER_MS = 220;
const MIN_OPACITY = 0.5;

interface PulseViewProps {
  /** Offsets the pulse from that of its siblings. */
  index?: number;
  className: string;
}

export function PulseView({ index = 0, className }: PulseViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
      opacity.set(withDelay(index * STAGGER_MS, withRepeat(fade, -1, true)));
    }
  }, [index, isMotionReduced, opacity]);

  return <Animated.View className={className} style={style} />;
}
