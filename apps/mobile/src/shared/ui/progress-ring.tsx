import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorToken, useColorToken } from './use-color-token';

interface ProgressRingProps {
  /** From 0 to 1; a larger value draws a full ring. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: ColorToken;
  trackColor: ColorToken;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
}: ProgressRingProps): ReactNode {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  return (
    <View aria-hidden className="-rotate-90">
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={useColorToken(trackColor)} />
        <Circle
          {...circleProps}
          stroke={useColorToken(color)}
          strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
        />
      </Svg>
    </View>
  );
}
