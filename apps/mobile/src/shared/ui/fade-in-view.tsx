import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

// Reanimated skips the animation when Reduce Motion is on.
const FADE_IN = FadeIn.duration(220);

export function FadeInView(props: ViewProps): ReactNode {
  return <Animated.View entering={FADE_IN} {...props} />;
}
