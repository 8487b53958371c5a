import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './merge-classes';

interface LevelBarsProps {
  /** The height of each bar, in percent of the container's height. */
  heights: number[];
  className: string;
  barClassName: string;
}

/** The rounded bars from which the illustrations are built. */
export function LevelBars({ heights, className, barClassName }: LevelBarsProps): ReactNode {
  return (
    <View aria-hidden className={mergeClasses('flex-row items-center', className)}>
      {heights.map((height, index) => (
        <View
          key={index}
          className={mergeClasses('rounded-full', barClassName)}
          style={{ height: `${height}%` }}
        />
      ))}
    </View>
  );
}
