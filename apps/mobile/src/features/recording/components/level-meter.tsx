import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { Capture } from '@/shared/infra/audio/capture';
import { mergeClasses } from '@/shared/ui/merge-classes';

import { useLevels } from '../hooks/use-capture-progress';

const TRANSITION_MS = 150;

/** The newest level is in the center, and older levels shrink as they move outward. */
const BARS = [
  { age: 8, maxHeight: 30 },
  { age: 6, maxHeight: 55 },
  { age: 4, maxHeight: 85 },
  { age: 2, maxHeight: 68 },
  { age: 0, maxHeight: 100 },
  { age: 1, maxHeight: 88 },
  { age: 3, maxHeight: 58 },
  { age: 5, maxHeight: 70 },
  { age: 7, maxHeight: 34 },
];

/** How much of a level remains after each poll, so that the gaps between words stay shallow. */
const DECAY_FACTORS = [1, 0.75, 0.5, 0.25];

function getDecayedLevel(levels: number[], age: number): number {
  return Math.max(
    ...DECAY_FACTORS.map((factor, index) => factor * (levels.at(-1 - age - index) ?? 0)),
  );
}

function MeterBar({ height, className }: { height: number; className: string }): ReactNode {
  const style = useAnimatedStyle(() => ({
    height: withTiming<`${number}%`>(`${height}%`, { duration: TRANSITION_MS }),
  }));
  return <Animated.View className={mergeClasses('rounded-full', className)} style={style} />;
}

interface LevelMeterProps {
  capture: Capture;
  className: string;
  barClassName: string;
}

export function LevelMeter({ capture, className, barClassName }: LevelMeterProps): ReactNode {
  const levels = useLevels(capture);

  return (
    <View
      aria-hidden
      testID="level-meter"
      className={mergeClasses('flex-row items-center justify-center', className)}
    >
      {BARS.map(({ age, maxHeight }) => (
        <MeterBar
          key={age}
          height={Math.round(getDecayedLevel(levels, age) * maxHeight)}
          className={barClassName}
        />
      ))}
    </View>
  );
}
